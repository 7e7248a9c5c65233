import { Annealer } from './Annealer.ts';
import { Distances } from './Distances.ts';
import { Inserter } from './Inserter.ts';
import type { Instance } from './Instance.ts';
import { Reach } from './Reach.ts';
import { Routes, tolerance, unplanned } from './Routes.ts';
import { seededRandom, type Random } from './seededRandom.ts';

/** How much of the effort is spent after so many steps, from 0 to 1. The planner reads no clock itself. */
export type Budget = (stepCount: number) => number;

export type SearchOptions = {
  seed: number;
  /** Without one, jobs are only added to the routes as they stand. */
  budget?: Budget;
};

/** First temperatures, as multiples of the first plan's mean leg. Moving work between days takes more heat. */
const heatForOneDay = 0.5;
const heatForManyDays = 1.1;
/** The last temperature's share of the first. */
const cooling = 0.07;
const stageCount = 20;

/** Each shift's jobs in order. As many jobs as possible are planned, and then at the least cost. */
export function search(instance: Instance, start: number[][], { seed, budget }: SearchOptions): number[][] {
  const random = seededRandom(seed);
  const distances = new Distances(instance);
  if (budget) distances.tabulate();
  const routes = new Routes(instance, distances);
  const reach = new Reach(routes);
  keepWhatFits(routes, start);

  const allJobs = Array.from({ length: instance.jobCount }, (_, job) => job);
  const missing = allJobs.filter((job) => routes.shiftOf[job] === unplanned);
  for (const job of budget ? allJobs : missing) reach.survey(job);
  const inserter = new Inserter(routes, reach, random);
  missing.sort((a, b) => reach.shiftCount[a]! - reach.shiftCount[b]!);
  for (const job of missing) inserter.insertAtBest(job);
  routes.commit();
  if (!budget || routes.plannedCount === 0) return routes.stops();

  const possible = allJobs.filter((job) => reach.shiftCount[job]! > 0 || routes.shiftOf[job] !== unplanned);
  return routes.stops(race(routes, reach, possible, random, budget));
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

/**
 * A small problem settles early into one shape of plan, not always the best. So several plans cool side by
 * side, and after each stage the worst gives way to a copy of the best, until one is left.
 */
function race(routes: Routes, reach: Reach, jobs: number[], random: Random, budget: Budget) {
  const driving = routes.leg.reduce(
    (sum, leg, node) => (routes.shiftOf[node] === unplanned ? sum : sum + leg),
    0,
  );
  const meanLeg = Math.max(0.01, driving / (routes.plannedCount + routes.usedShiftCount));
  const hottest = meanLeg * (routes.instance.dayCount > 1 ? heatForManyDays : heatForOneDay);
  const annealer = new Annealer(routes, reach, jobs, meanLeg, random);
  const firstRivalCount = Math.min(8, Math.max(1, Math.round(360 / jobs.length)));
  const rivals = Array.from({ length: firstRivalCount }, () => ({ next: routes.next.slice(), score: 0 }));

  const spentBefore = budget(0);
  const progress = () => {
    const spent = budget(annealer.stepCount);
    return spent >= 1 ? 1 : (spent - spentBefore) / (1 - spentBefore);
  };

  for (let stage = 0; stage < stageCount && progress() < 1; stage++) {
    rivals.sort((a, b) => a.score - b.score);
    rivals.length = Math.max(1, Math.round(firstRivalCount ** (1 - stage / (0.9 * stageCount))));
    rivals.at(-1)!.next.set(rivals[0]!.next);

    rivals.forEach((rival, index) => {
      routes.restore(rival.next);
      // From 0 to 1 over this rival's turn.
      const turn = () => (progress() * stageCount - stage) * rivals.length - index;
      for (let done = turn(); done < 1 - tolerance; done = turn()) {
        annealer.round(hottest * cooling ** ((stage + Math.max(0, done)) / stageCount));
        // Smoothed, since a warm plan's score jumps about.
        rival.score = rival.score === 0 ? annealer.score() : 0.7 * rival.score + 0.3 * annealer.score();
      }
      rival.next.set(routes.next);
    });
  }
  routes.restore(annealer.best);
  annealer.round(0);
  return annealer.best;
}
