import type { Budget } from './budgets.ts';
import { Distances } from './Distances.ts';
import { improve } from './improve.ts';
import { Inserter } from './Inserter.ts';
import type { Instance } from './Instance.ts';
import { EligibleShifts } from './EligibleShifts.ts';
import { Routes, tolerance, unplanned } from './Routes.ts';
import { seededRandom } from './seededRandom.ts';

export type SearchOptions = {
  seed: number;
  /** Without one, jobs are only added to the routes as they stand. */
  budget?: Budget;
};

/** Each shift's jobs in order. As many jobs as possible are planned, and then at the least cost. */
export function search(instance: Instance, start: number[][], { seed, budget }: SearchOptions): number[][] {
  const random = seededRandom(seed);
  const distances = new Distances(instance);
  if (budget) distances.tabulate();
  const routes = new Routes(instance, distances);
  const eligible = new EligibleShifts(routes);
  keepWhatFits(routes, start);

  const allJobs = Array.from({ length: instance.jobCount }, (_, job) => job);
  const missing = allJobs.filter((job) => routes.shiftOf[job] === unplanned);
  for (const job of budget ? allJobs : missing) eligible.survey(job);
  const inserter = new Inserter(routes, eligible, random);
  missing.sort((a, b) => eligible.shiftCount[a]! - eligible.shiftCount[b]!);
  for (const job of missing) inserter.insertAtBest(job);
  routes.commit();
  if (!budget || routes.plannedCount === 0) return routes.stops();

  const possible = allJobs.filter(
    (job) => eligible.shiftCount[job]! > 0 || routes.shiftOf[job] !== unplanned,
  );
  return routes.stops(improve(routes, eligible, possible, random, budget).next);
}

function keepWhatFits(routes: Routes, start: number[][]) {
  start.forEach((jobs, shift) => {
    const allowed = jobs.filter((job) => routes.preferenceCost(job, shift) < Infinity);
    for (const job of allowed) routes.append(job, shift);
    for (const job of allowed.reverse()) {
      if (routes.room[shift]! < -tolerance && routes.instance.jobPinned[job] === 0) routes.remove(job);
    }
  });
}
