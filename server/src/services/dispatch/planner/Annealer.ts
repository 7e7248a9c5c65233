import { Inserter } from './Inserter.ts';
import { LooseJobs } from './LooseJobs.ts';
import type { Reach } from './Reach.ts';
import { tolerance, unplanned, type Routes } from './Routes.ts';
import { pick, type Random } from './seededRandom.ts';
import { Shaker } from './Shaker.ts';

const stepsPerRound = 100;
/** More than any driving that leaving a job out could save. */
const unplannedCost = 1e6;
/** Overfull shifts are a way between good plans. Their cost is steered so that this share of steps has none. */
const feasibleShare = 0.55;
/** In a larger plan some shift would nearly always be overfull, and no plan could be kept. */
const mostJobsToOverfill = 500;

/** Changes a plan a few jobs at a time, accepting a worse one now and then, and remembers the best. */
export class Annealer {
  /** A copy of the best plan's `next`. */
  readonly best: Int32Array;
  stepCount = 0;

  private readonly routes: Routes;
  private readonly random: Random;
  private readonly inserter: Inserter;
  private readonly loose: LooseJobs;
  private readonly shaker: Shaker;
  /** The jobs that some shift could hold. */
  private readonly jobs: number[];
  /** Those of them that the plan has no room for. Each step tries one again. */
  private leftOut: number[] = [];
  private bestScore: number;
  private overfillCost: number;

  /** `routes` must have no overfull shift. */
  constructor(routes: Routes, reach: Reach, jobs: number[], meanLeg: number, random: Random) {
    const { jobSize } = routes.instance;
    this.routes = routes;
    this.random = random;
    this.jobs = jobs;
    this.inserter = new Inserter(routes, reach, random);
    this.loose = new LooseJobs(jobSize, reach, random);
    this.shaker = new Shaker(routes, this.inserter, this.loose, random);
    this.best = routes.next.slice();
    this.bestScore = this.score();
    this.overfillCost = (10 * meanLeg * jobSize.length) / (1 + jobSize.reduce((sum, size) => sum + size, 0));
  }

  /** Lower is better. */
  score() {
    const { cost, excess, plannedCount } = this.routes;
    const overfill = excess > tolerance ? excess * this.inserter.overfillCost : 0;
    return cost + overfill + (this.jobs.length - plannedCount) * unplannedCost;
  }

  round(temperature: number) {
    const { routes, jobs } = this;
    const mayOverfill = routes.plannedCount === jobs.length && jobs.length <= mostJobsToOverfill;
    this.inserter.overfillCost = mayOverfill ? this.overfillCost : Infinity;
    this.leftOut =
      routes.plannedCount < jobs.length ? jobs.filter((job) => routes.shiftOf[job] === unplanned) : [];

    let feasibleCount = 0;
    for (let step = 0; step < stepsPerRound; step++) {
      this.step(temperature);
      if (routes.excess <= tolerance) feasibleCount++;
    }
    this.stepCount += stepsPerRound;
    if (!mayOverfill) return;
    const change = Math.exp(0.1 * (feasibleShare - feasibleCount / stepsPerRound));
    this.overfillCost = Math.min(unplannedCost, Math.max(tolerance, this.overfillCost * change));
  }

  private step(temperature: number) {
    const { routes, random, loose, leftOut } = this;
    // Drawn first, so that a change can be dropped as soon as it has cost too much.
    const acceptable = this.score() - temperature * Math.log(1 - random());
    const retriedAt = pick(random, leftOut.length);
    const retried = leftOut.length > 0 ? leftOut[retriedAt]! : -1;

    loose.count = 0;
    this.shaker.shake(retried >= 0 && random() < 0.3 ? retried : this.jobs[pick(random, this.jobs.length)]!);
    if (retried >= 0) loose.add(retried);
    loose.shuffle();
    if (!this.reinsert(acceptable, retried) || this.score() > acceptable) return routes.undo();

    routes.commit();
    if (retried >= 0) {
      leftOut.splice(retriedAt, 1);
      leftOut.push(...loose.jobs.subarray(0, loose.count).filter((job) => routes.shiftOf[job] === unplanned));
    }
    if (routes.excess <= tolerance && this.score() < this.bestScore - tolerance) {
      this.bestScore = this.score();
      this.best.set(routes.next);
    }
  }

  private reinsert(acceptable: number, retried: number) {
    const { loose, inserter } = this;
    for (let index = 0; index < loose.count; index++) {
      const job = loose.jobs[index]!;
      const allowance = acceptable - this.score() + (loose.count - index) * unplannedCost;
      // Infinity less Infinity, when a swap has overfilled a shift that may not be.
      if (!(allowance > 0)) return false;
      if (inserter.insert(job, allowance, job === retried && this.random() < 0.1)) continue;
      if (allowance < unplannedCost / 2 || this.routes.instance.jobPinned[job] === 1) return false;
    }
    return true;
  }
}
