import type { EligibleShifts } from './EligibleShifts.ts';
import type { Random } from './seededRandom.ts';

/** Jobs waiting to be put into routes. */
export class LooseJobs {
  readonly jobs: Int32Array;
  count = 0;
  private readonly keys: Float64Array;
  private readonly sizes: Float64Array;
  private readonly eligible: EligibleShifts;
  private readonly random: Random;

  constructor(sizes: Float64Array, eligible: EligibleShifts, random: Random) {
    this.jobs = new Int32Array(sizes.length);
    this.keys = new Float64Array(sizes.length);
    this.sizes = sizes;
    this.eligible = eligible;
    this.random = random;
  }

  add(job: number) {
    this.jobs[this.count++] = job;
  }

  /** Sorts the jobs for insertion by a rule picked at random, since no single order suits every problem. */
  shuffle() {
    const { jobs, keys } = this;
    const rule = this.random();
    for (let index = 0; index < this.count; index++) {
      const job = jobs[index]!;
      const key = this.keyOf(job, rule);
      let place = index;
      for (; place > 0 && keys[place - 1]! > key; place--) {
        keys[place] = keys[place - 1]!;
        jobs[place] = jobs[place - 1]!;
      }
      keys[place] = key;
      jobs[place] = job;
    }
  }

  private keyOf(job: number, rule: number) {
    if (rule < 0.25) return this.random();
    if (rule < 0.4) return this.eligible.shiftCount[job]! + this.random();
    if (rule < 0.72) return -this.sizes[job]!;
    return rule < 0.92 ? -this.eligible.distanceToBase[job]! : this.eligible.distanceToBase[job]!;
  }
}
