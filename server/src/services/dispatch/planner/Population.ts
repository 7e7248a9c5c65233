import { tolerance, type Snapshot } from './Routes.ts';
import { pick, type Random } from './seededRandom.ts';

/** The best plans found, kept diverse so that crossing two of them can give something new. */
export class Population {
  /** The best comes first. */
  private readonly plans: Snapshot[];
  private readonly jobCount: number;

  constructor(plans: Snapshot[], jobCount: number) {
    this.plans = plans.sort((a, b) => a.score - b.score);
    this.jobCount = jobCount;
  }

  best() {
    return this.plans[0]!;
  }

  /** Two different plans, more often good ones. */
  pickParents(random: Random) {
    const { plans } = this;
    const first = Math.min(pick(random, plans.length), pick(random, plans.length));
    const second = Math.min(pick(random, plans.length - 1), pick(random, plans.length - 1));
    return [plans[first]!, plans[second < first ? second : second + 1]!] as const;
  }

  /**
   * Adds a plan in place of the worst similar one, or the worst of all if none is similar. It is dropped if a
   * similar plan is as good.
   */
  offer(plan: Snapshot, leastDifference: number) {
    const { plans } = this;
    if (plan.score >= plans.at(-1)!.score) return;
    const alike = plans.filter((other) => this.difference(plan, other) <= leastDifference);
    if (alike.some((other) => other.score <= plan.score + tolerance)) return;
    plans[plans.indexOf(alike.at(-1) ?? plans.at(-1)!)] = plan;
    plans.sort((a, b) => a.score - b.score);
  }

  /** The mean `difference` between the best plan and each other. */
  meanDifference() {
    const [best, ...others] = this.plans;
    return others.reduce((sum, other) => sum + this.difference(best!, other), 0) / others.length;
  }

  /** How many legs between jobs one plan drives that the other does not, either way. */
  private difference({ next: a }: Snapshot, { next: b }: Snapshot) {
    let count = 0;
    for (let job = 0; job < this.jobCount; job++) {
      const following = a[job]!;
      if (following < this.jobCount && b[job] !== following && b[following] !== job) count++;
    }
    return count;
  }
}
