import { Annealer } from './Annealer.ts';
import type { Budget } from './budgets.ts';
import { graftRoutes } from './graftRoutes.ts';
import { Population } from './Population.ts';
import type { EligibleShifts } from './EligibleShifts.ts';
import type { Routes, Snapshot } from './Routes.ts';
import type { Random } from './seededRandom.ts';

/** Starting temperatures, as multiples of the first plan's mean leg. Moving jobs between days needs a higher one. */
const heatForOneDay = 0.8;
const heatForManyDays = 1.7;
/** The final temperature, as a fraction of the starting one. */
const cooling = 0.05;

/** A population's first plans, its founders, are each annealed for this many steps a job. */
const founderStepsPerJob = 50;
/** A population needs several plans, so it is only started if one takes less than this share of the budget. */
const mostBudgetPerFounder = 0.2;
const budgetForFounders = 0.4;
const mostFounders = 30;

/**
 * After a crossover, the child is repaired by a short, cool annealing: this many steps for each job in a changed
 * route.
 */
const repairStepsPerJob = 7;
/** Its first and last temperatures, as fractions of the starting one. */
const repairHeat = { first: 0.09, last: 0.03 };
/** Plans count as similar within this share of the founders' mean difference. It falls to 0 as the budget is spent. */
const leastDifferenceShare = 0.5;

type Search = {
  routes: Routes;
  annealer: Annealer;
  /** The jobs that some shift could hold. */
  jobs: number[];
  random: Random;
  hottest: number;
  /** The share of the budget that is spent, from 0 to 1. */
  progress: () => number;
};

/**
 * Spends the budget on the routes, and returns the best plan found. One long annealing often sticks in a local
 * optimum. So where the budget allows, several plans are annealed briefly and then crossed (a memetic algorithm).
 */
export function improve(
  routes: Routes,
  eligible: EligibleShifts,
  jobs: number[],
  random: Random,
  budget: Budget,
) {
  const meanLeg = Math.max(0.01, routes.meanLeg());
  const hottest = meanLeg * (routes.instance.dayCount > 1 ? heatForManyDays : heatForOneDay);
  const annealer = new Annealer(routes, eligible, jobs, meanLeg, random);
  const spentBefore = budget(0);
  const progress = () => {
    const spent = budget(annealer.stepCount);
    return spent >= 1 ? 1 : (spent - spentBefore) / (1 - spentBefore);
  };
  const search: Search = { routes, annealer, jobs, random, hottest, progress };

  for (let done = progress(); done < 1; done = progress()) {
    if (done < mostBudgetPerFounder && annealer.stepCount >= founderStepsPerJob * jobs.length) {
      return polish(search, evolve(search, annealer.best()));
    }
    annealer.round(hottest * cooling ** done);
  }
  return polish(search, annealer.best());
}

/** Anneals the founders, and then keeps crossing two plans and offering the child to the population. */
function evolve(search: Search, start: Snapshot) {
  const { progress, random, routes } = search;
  const founders = [start];
  while (founders.length < 2 || (founders.length < mostFounders && progress() < budgetForFounders)) {
    founders.push(annealBriefly(search, start));
  }
  const population = new Population(founders, routes.instance.jobCount);
  const leastDifference = leastDifferenceShare * population.meanDifference();
  for (let done = progress(); done < 1; done = progress()) {
    const child = cross(search, ...population.pickParents(random));
    population.offer(child, (leastDifference * (1 - done)) / (1 - budgetForFounders));
  }
  return population.best();
}

function annealBriefly({ annealer, jobs, hottest, progress }: Search, start: Snapshot) {
  annealer.startFrom(start);
  const firstStep = annealer.stepCount;
  const share = () => (annealer.stepCount - firstStep) / (founderStepsPerJob * jobs.length);
  while (share() < 1 && progress() < 1) annealer.round(hottest * cooling ** share());
  return annealer.best();
}

/** Crossover: copies some of the donor's routes into the host's plan, and repairs the routes that this changed. */
function cross(
  { routes, annealer, jobs, random, hottest, progress }: Search,
  host: Snapshot,
  donor: Snapshot,
) {
  routes.restore(host.next);
  const { displaced, thinnedShifts } = graftRoutes(routes, routes.stops(donor.next), random);
  annealer.startWith(displaced);

  const changed = new Set([...thinnedShifts, ...displaced.map((job) => routes.shiftOf[job]!)]);
  const inChanged = jobs.filter((job) => changed.has(routes.shiftOf[job]!));
  const roundCount = Math.max(1, Math.ceil((inChanged.length * repairStepsPerJob) / Annealer.stepsPerRound));
  for (let round = 1; round <= roundCount && progress() < 1; round++) {
    const heat = repairHeat.first * (repairHeat.last / repairHeat.first) ** (round / roundCount);
    annealer.round(hottest * heat, inChanged.length > 0 ? inChanged : jobs);
  }
  return annealer.best();
}

/** A last round that accepts nothing worse. */
function polish({ annealer }: Search, plan: Snapshot) {
  annealer.startFrom(plan);
  annealer.round(0);
  return annealer.best();
}
