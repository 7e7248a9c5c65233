import type { Distances } from './Distances.ts';
import type { Instance } from './Instance.ts';

export const unplanned = -1;

/** The margin for comparing costs, since running floating-point sums drift a little. */
export const tolerance = 1e-7;

/** A plan put aside: a copy of its routes' `next`, and its score. */
export type Snapshot = { next: Int32Array; score: number };

/** The plan under search. Each shift's route is a circular linked list through its base, and changes can be undone. */
export class Routes {
  readonly instance: Instance;
  readonly distances: Distances;
  readonly next: Int32Array;
  readonly previous: Int32Array;
  /** The distance from a node to the next. */
  readonly leg: Float64Array;
  readonly shiftOf: Int32Array;
  /** Where a job was before it was last removed. */
  readonly lastShiftOf: Int32Array;
  readonly stopCount: Int32Array;
  /** What is left of each shift's limit. Below zero it is overfull. */
  readonly room: Float64Array;

  /** Driving, plus the cost of each job's day and Mower. */
  cost = 0;
  /** The total by which shifts are overfull. */
  excess = 0;
  plannedCount = 0;
  usedShiftCount = 0;

  /** The undo log: pairs of a job and the node before it, or `unplanned` if it was in no route. */
  private readonly journal: number[] = [];
  private journalLength = 0;

  constructor(instance: Instance, distances: Distances) {
    const { jobCount, shiftCount } = instance;
    this.instance = instance;
    this.distances = distances;
    this.next = Int32Array.from({ length: jobCount + shiftCount }, (_, node) => node);
    this.previous = this.next.slice();
    this.leg = new Float64Array(jobCount + shiftCount);
    this.shiftOf = this.next.map((node) => (node < jobCount ? unplanned : node - jobCount));
    this.lastShiftOf = new Int32Array(jobCount).fill(unplanned);
    this.stopCount = new Int32Array(shiftCount);
    this.room = instance.shiftLimit.slice();
  }

  baseOf(shift: number) {
    return this.instance.jobCount + shift;
  }

  isJob(node: number) {
    return node < this.instance.jobCount;
  }

  meanLeg() {
    const driving = this.leg.reduce(
      (sum, leg, node) => (this.shiftOf[node] === unplanned ? sum : sum + leg),
      0,
    );
    return driving / (this.plannedCount + this.usedShiftCount);
  }

  /** What a job costs in a shift, apart from driving. */
  preferenceCost(job: number, shift: number) {
    const { dayCost, dayCount, shiftDay, shiftMower, jobMower, otherMowerCost } = this.instance;
    if (this.instance.jobAbleMowers[job]?.has(shiftMower[shift]!) === false) return Infinity;
    const cost = dayCost[job * dayCount + shiftDay[shift]!]!;
    return shiftMower[shift] === jobMower[job] ? cost : cost + otherMowerCost[job]!;
  }

  insert(job: number, after: number) {
    this.record(job, unplanned);
    this.link(job, after);
  }

  append(job: number, shift: number) {
    this.insert(job, this.previous[this.baseOf(shift)]!);
  }

  remove(job: number) {
    this.record(job, this.previous[job]!);
    this.lastShiftOf[job] = this.shiftOf[job]!;
    this.unlink(job);
  }

  commit() {
    this.journalLength = 0;
  }

  /** Goes back to the last commit. */
  undo() {
    while (this.journalLength > 0) {
      const after = this.journal[--this.journalLength]!;
      const job = this.journal[--this.journalLength]!;
      if (after === unplanned) this.unlink(job);
      else this.link(job, after);
    }
  }

  /** Each shift's jobs in order, from these routes or from a copy of their `next`. */
  stops(next = this.next): number[][] {
    const { jobCount, shiftCount } = this.instance;
    return Array.from({ length: shiftCount }, (_, shift) => {
      const jobs = [];
      for (let node = next[jobCount + shift]!; node < jobCount; node = next[node]!) jobs.push(node);
      return jobs;
    });
  }

  /** Replaces the routes with those saved in a copy of `next`. */
  restore(next: Int32Array) {
    const { jobCount, shiftCount, shiftLimit } = this.instance;
    this.shiftOf.fill(unplanned, 0, jobCount);
    this.stopCount.fill(0);
    this.leg.fill(0);
    this.room.set(shiftLimit);
    this.cost = this.excess = this.plannedCount = this.usedShiftCount = 0;
    for (let base = jobCount; base < jobCount + shiftCount; base++) {
      this.next[base] = this.previous[base] = base;
      for (let last = base; next[last] !== base; last = next[last]!) this.link(next[last]!, last);
    }
    this.commit();
  }

  private record(job: number, after: number) {
    this.journal[this.journalLength++] = job;
    this.journal[this.journalLength++] = after;
  }

  private link(job: number, after: number) {
    const { next, previous, leg } = this;
    const before = next[after]!;
    const shift = this.shiftOf[after]!;
    const direct = leg[after]!;
    leg[after] = this.distances.between(after, job);
    leg[job] = this.distances.between(job, before);
    next[after] = previous[before] = job;
    next[job] = before;
    previous[job] = after;
    this.shiftOf[job] = shift;
    if (this.stopCount[shift]!++ === 0) this.usedShiftCount++;
    this.account(job, shift, leg[after] + leg[job] - direct, 1);
  }

  private unlink(job: number) {
    const { next, previous, leg } = this;
    const after = previous[job]!;
    const before = next[job]!;
    const shift = this.shiftOf[job]!;
    const around = leg[after]! + leg[job]!;
    leg[after] = this.distances.between(after, before);
    next[after] = before;
    previous[before] = after;
    this.shiftOf[job] = unplanned;
    if (--this.stopCount[shift]! === 0) this.usedShiftCount--;
    this.account(job, shift, around - leg[after], -1);
  }

  private account(job: number, shift: number, detour: number, sign: 1 | -1) {
    const roomBefore = this.room[shift]!;
    const room = roomBefore - sign * (this.instance.jobSize[job]! + detour * this.instance.drivingWeight);
    this.room[shift] = room;
    this.excess += (room < 0 ? -room : 0) - (roomBefore < 0 ? -roomBefore : 0);
    this.cost += sign * (detour + this.preferenceCost(job, shift));
    this.plannedCount += sign;
  }
}
