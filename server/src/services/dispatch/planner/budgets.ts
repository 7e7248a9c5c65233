/** The share of the search's budget that is used after so many steps, from 0 to 1. It may count steps or time. */
export type Budget = (stepCount: number) => number;

/** A budget counted in steps, which gives the same plan on any machine. */
export const stepBudget =
  (steps: number): Budget =>
  (stepCount) =>
    stepCount / steps;

/** A budget counted in time, from this call on. */
export function timeBudget(seconds: number): Budget {
  const startedMs = performance.now();
  return () => (performance.now() - startedMs) / (seconds * 1000);
}

/**
 * A replan gets at least the time that the benchmark gives a town of its size: 1 second up to 114 jobs, 7 for 300,
 * and 20 from 510 on. A handful of jobs has few plans to try, and runs out of steps sooner.
 */
export function replanBudget(jobCount: number): Budget {
  const time = timeBudget(Math.min(20, Math.max(1, jobCount ** 2 / 13_000)));
  const steps = stepBudget(2000 + 150 * jobCount ** 2);
  return (stepCount) => Math.max(steps(stepCount), time(stepCount));
}
