import type { Budget } from './search.ts';

/** Gives the same plan on any machine. */
export const stepBudget =
  (steps: number): Budget =>
  (stepCount) =>
    stepCount / steps;

/** Starts now. */
export function timeBudget(seconds: number): Budget {
  const startedMs = performance.now();
  return () => (performance.now() - startedMs) / (seconds * 1000);
}

/** What a replan spends: a small company's is over in a blink, and the largest takes 20 seconds. */
export function replanBudget(jobCount: number): Budget {
  const steps = stepBudget(2000 + 3 * jobCount ** 2);
  const time = timeBudget(20);
  return (stepCount) => Math.max(steps(stepCount), time(stepCount));
}
