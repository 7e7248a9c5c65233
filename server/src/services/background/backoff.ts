const firstWaitMs = 5000;
const longestWaitMs = 3_600_000;

/** Exponential backoff: the wait equals the time that the work has been pending, up to an hour. */
export function nextTryAt(now: Date, owedSince: Date) {
  const waitMs = Math.min(Math.max(now.getTime() - owedSince.getTime(), firstWaitMs), longestWaitMs);
  return new Date(now.getTime() + waitMs);
}
