/**
 * Like `Promise.all`, but lets all the work end before it throws, so that no statement outlives its transaction.
 * The work may run in any order: await a lock before the reads that rely on it.
 */
export async function together<const Work extends readonly unknown[]>(...work: Work) {
  for (const outcome of await Promise.allSettled(work)) {
    if (outcome.status === 'rejected') throw outcome.reason;
  }
  return Promise.all(work);
}
