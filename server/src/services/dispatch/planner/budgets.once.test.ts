import { afterEach, expect, test, vi } from 'vitest';
import { replanBudget } from './budgets.ts';

afterEach(() => vi.useRealTimers());

test.each([
  [60, 1],
  [150, 1.3],
  [300, 6.9],
  [5000, 19.9],
])('a replan of %i jobs is still searching after %f seconds, and over after 20', (jobCount, seconds) => {
  vi.useFakeTimers();
  const spent = replanBudget(jobCount);
  vi.advanceTimersByTime(seconds * 1000 - 1);
  // Half a million steps a second is a very fast core.
  expect(spent(seconds * 500_000)).toBeLessThan(1);
  vi.advanceTimersByTime(20_001 - seconds * 1000);
  expect(spent(0)).toBeGreaterThanOrEqual(1);
});
