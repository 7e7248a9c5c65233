/** Waits for work that goes on by itself once the time is up. */
export async function waitAtMost(ms: number, work: Promise<unknown>) {
  const timeUp = Promise.withResolvers<void>();
  const timer = setTimeout(timeUp.resolve, ms);
  await Promise.race([work, timeUp.promise]).finally(() => clearTimeout(timer));
}
