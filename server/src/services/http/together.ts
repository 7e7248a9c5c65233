/**
 * Waits for statements that were issued at once on one transaction, and so share a trip to the database, which
 * runs them in order. Unlike `Promise.all` it lets all end before it throws, so that none outlives the transaction.
 */
export async function together<const Work extends readonly unknown[]>(...work: Work) {
  for (const outcome of await Promise.allSettled(work)) {
    if (outcome.status === 'rejected') throw outcome.reason;
  }
  return Promise.all(work);
}
