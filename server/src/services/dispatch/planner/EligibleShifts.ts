import type { Routes } from './Routes.ts';

const cheapestShiftCount = 12;

/** Which shifts can take each job. */
export class EligibleShifts {
  /** The shifts from `firstShift` up to `endShift` include all that a job may go in. */
  readonly firstShift: Int32Array;
  readonly endShift: Int32Array;
  /** Zero for a job that no shift could hold even alone. */
  readonly shiftCount: Int32Array;
  readonly distanceToBase: Float64Array;
  private readonly routes: Routes;
  private readonly cheapestByJob: (Int32Array | undefined)[];

  constructor(routes: Routes) {
    const { jobCount } = routes.instance;
    this.routes = routes;
    this.firstShift = new Int32Array(jobCount);
    this.endShift = new Int32Array(jobCount);
    this.shiftCount = new Int32Array(jobCount);
    this.distanceToBase = new Float64Array(jobCount).fill(Infinity);
    this.cheapestByJob = Array.from({ length: jobCount });
  }

  /** Must be called for a job before anything is read about it. */
  survey(job: number) {
    const { instance, distances } = this.routes;
    let count = 0;
    for (let shift = 0; shift < instance.shiftCount; shift++) {
      if (this.routes.preferenceCost(job, shift) === Infinity) continue;
      const distance = distances.roundTrip(job, instance.jobCount + shift);
      if (instance.jobSize[job]! + distance * instance.drivingWeight > instance.shiftLimit[shift]!) continue;
      if (count++ === 0) this.firstShift[job] = shift;
      this.endShift[job] = shift + 1;
      this.distanceToBase[job] = Math.min(this.distanceToBase[job]!, distance);
    }
    this.shiftCount[job] = count;
  }

  /** The few shifts in which a job would cost least by itself. */
  cheapestShifts(job: number) {
    return (this.cheapestByJob[job] ??= this.findCheapestShifts(job));
  }

  private findCheapestShifts(job: number) {
    const { instance, distances } = this.routes;
    const options = [];
    for (let shift = this.firstShift[job]!; shift < this.endShift[job]!; shift++) {
      const cost = this.routes.preferenceCost(job, shift);
      if (cost === Infinity) continue;
      options.push({ shift, cost: cost + distances.roundTrip(job, instance.jobCount + shift) });
    }
    const cheapest = options.sort((a, b) => a.cost - b.cost).slice(0, cheapestShiftCount);
    return Int32Array.from(cheapest, (option) => option.shift);
  }
}
