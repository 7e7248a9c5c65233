import { Inserter } from './Inserter.ts';
import { LooseJobs } from './LooseJobs.ts';
import type { EligibleShifts } from './EligibleShifts.ts';
import { tolerance, unplanned, type Routes, type Snapshot } from './Routes.ts';
import { pick, type Random } from './seededRandom.ts';
import { Ruiner } from './Ruiner.ts';

/** The penalty for each job left out of the plan. It exceeds any driving that leaving the job out could save. */
const unplannedCost = 1e6;
/**
 * The search may overfill a shift, at a penalty, on its way from one valid plan to a better one. The penalty is
 * tuned after each round so that about this share of steps ends with no shift overfilled.
 */
const feasibleShare = 0.68;
/**
 * Above this many jobs overfilling is forbidden: some shift would nearly always be overfull, so no plan would be
 * valid.
 */
const mostJobsToOverfill = 500;

/**
 * Simulated annealing by ruin and recreate. Each step removes a few jobs and inserts them again. A worse plan is
 * sometimes accepted, more often at a high temperature, so that the search can leave a local optimum.
 */
export class Annealer {
  static readonly stepsPerRound = 100;
  stepCount = 0;

  private readonly routes: Routes;
  private readonly random: Random;
  private readonly inserter: Inserter;
  private readonly loose: LooseJobs;
  private readonly ruiner: Ruiner;
  /** The jobs that some shift could hold. */
  private readonly jobs: number[];
  /** The jobs that the current plan has no room for. Each step tries to insert one of them. */
  private leftOut: number[] = [];
  private readonly bestNext: Int32Array;
  private bestScore: number;
  private overfillCost: number;

  /** `routes` must have no overfull shift. */
  constructor(routes: Routes, eligible: EligibleShifts, jobs: number[], meanLeg: number, random: Random) {
    const { jobSize } = routes.instance;
    this.routes = routes;
    this.random = random;
    this.jobs = jobs;
    this.inserter = new Inserter(routes, eligible, random);
    this.loose = new LooseJobs(jobSize, eligible, random);
    this.ruiner = new Ruiner(routes, this.inserter, this.loose, random);
    this.bestNext = routes.next.slice();
    this.bestScore = this.score();
    this.overfillCost = (10 * meanLeg * jobSize.length) / (1 + jobSize.reduce((sum, size) => sum + size, 0));
  }

  /** The best plan with no overfull shift since the last start. Its score is Infinity if there was none. */
  best(): Snapshot {
    return { next: this.bestNext.slice(), score: this.bestScore };
  }

  startFrom(plan: Snapshot) {
    this.routes.restore(plan.next);
    this.startWith([]);
  }

  /** Starts from the routes as they now stand, once these jobs have been put into them. */
  startWith(jobs: number[]) {
    const { routes, loose, inserter } = this;
    inserter.overfillCost = this.mayOverfill(routes.plannedCount + jobs.length)
      ? this.overfillCost
      : Infinity;
    loose.count = 0;
    for (const job of jobs) loose.add(job);
    loose.shuffle();
    for (const job of loose.jobs.subarray(0, loose.count)) inserter.insertAtBest(job);
    routes.commit();
    this.bestScore = Infinity;
    this.keepIfBest();
  }

  /** Lower is better. */
  private score() {
    const { cost, excess, plannedCount } = this.routes;
    const overfill = excess > tolerance ? excess * this.inserter.overfillCost : 0;
    return cost + overfill + (this.jobs.length - plannedCount) * unplannedCost;
  }

  /** Each step is centred on one of the jobs in `focus`. The higher the temperature, the worse a plan it may accept. */
  round(temperature: number, focus = this.jobs) {
    const { routes, jobs } = this;
    const { stepsPerRound } = Annealer;
    const mayOverfill = this.mayOverfill(routes.plannedCount);
    this.inserter.overfillCost = mayOverfill ? this.overfillCost : Infinity;
    this.leftOut =
      routes.plannedCount < jobs.length ? jobs.filter((job) => routes.shiftOf[job] === unplanned) : [];

    let feasibleCount = 0;
    for (let step = 0; step < stepsPerRound; step++) {
      this.step(temperature, focus);
      if (routes.excess <= tolerance) feasibleCount++;
    }
    this.stepCount += stepsPerRound;
    if (!mayOverfill) return;
    const change = Math.exp(0.1 * (feasibleShare - feasibleCount / stepsPerRound));
    this.overfillCost = Math.min(unplannedCost, Math.max(tolerance, this.overfillCost * change));
  }

  /** Overfilling would hide a job that has no room, so it waits until every job has a place. */
  private mayOverfill(plannedCount: number) {
    return plannedCount === this.jobs.length && plannedCount <= mostJobsToOverfill;
  }

  private step(temperature: number, focus: number[]) {
    const { routes, random, loose, leftOut } = this;
    // The worst score that this step will accept. Knowing it first lets the step stop as soon as it costs more.
    const acceptable = this.score() - temperature * Math.log(1 - random());
    const retriedAt = pick(random, leftOut.length);
    const retried = leftOut.length > 0 ? leftOut[retriedAt]! : -1;

    loose.count = 0;
    this.ruiner.ruin(retried >= 0 && random() < 0.3 ? retried : focus[pick(random, focus.length)]!);
    if (retried >= 0) loose.add(retried);
    loose.shuffle();
    if (!this.reinsert(acceptable, retried) || this.score() > acceptable) return routes.undo();

    routes.commit();
    if (retried >= 0) {
      leftOut.splice(retriedAt, 1);
      leftOut.push(...loose.jobs.subarray(0, loose.count).filter((job) => routes.shiftOf[job] === unplanned));
    }
    this.keepIfBest();
  }

  private keepIfBest() {
    if (this.routes.excess > tolerance || this.score() >= this.bestScore - tolerance) return;
    this.bestScore = this.score();
    this.bestNext.set(this.routes.next);
  }

  private reinsert(acceptable: number, retried: number) {
    const { loose, inserter } = this;
    for (let index = 0; index < loose.count; index++) {
      const job = loose.jobs[index]!;
      const allowance = acceptable - this.score() + (loose.count - index) * unplannedCost;
      // Also catches NaN, which arises when a swap overfills a shift while the penalty for that is Infinity.
      if (!(allowance > 0)) return false;
      if (inserter.insert(job, allowance, job === retried && this.random() < 0.1)) continue;
      if (allowance < unplannedCost / 2 || this.routes.instance.jobPinned[job] === 1) return false;
    }
    return true;
  }
}
