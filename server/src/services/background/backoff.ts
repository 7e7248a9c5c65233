const firstWaitMs = 5000;
const longestWaitMs = 3_600_000;

/** Waits as long again as the work has already been owed, so tries thin out until they are hourly. */
export function nextTryAt(now: Date, owedSince: Date) {
  const waitMs = Math.min(Math.max(now.getTime() - owedSince.getTime(), firstWaitMs), longestWaitMs);
  return new Date(now.getTime() + waitMs);
}
