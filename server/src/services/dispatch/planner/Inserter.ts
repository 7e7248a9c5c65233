import type { EligibleShifts } from './EligibleShifts.ts';
import { tolerance, type Routes } from './Routes.ts';
import { pick, type Random } from './seededRandom.ts';

/** About one candidate position in this many is skipped at random (a "blink"), so that repeated insertions vary. */
const blinkPeriod = 100;
/** When more shifts than this could take a job, usually only those near it are tried. */
const manyShifts = 80;
const nearbyJobCount = 40;

/** Cheapest insertion: puts each job at the position that adds the least cost. */
export class Inserter {
  /** What each unit over a shift's limit costs. Infinity forbids going over. */
  overfillCost = Infinity;

  private readonly routes: Routes;
  private readonly eligible: EligibleShifts;
  private readonly random: Random;
  private readonly offeredAt: Int32Array;
  private offerCount = 0;
  private untilBlink = 0;
  private bestCost = Infinity;
  private bestNode = -1;

  constructor(routes: Routes, eligible: EligibleShifts, random: Random) {
    this.routes = routes;
    this.eligible = eligible;
    this.random = random;
    this.offeredAt = new Int32Array(routes.instance.shiftCount);
  }

  /** Tries every position, with no random skips. False if there is no room. */
  insertAtBest(job: number) {
    this.untilBlink = 2 ** 30;
    const inserted = this.insert(job, Infinity, true);
    this.untilBlink = 0;
    return inserted;
  }

  /** False if no place was found that costs less than `allowance`. */
  insert(job: number, allowance: number, lookEverywhere: boolean) {
    const { eligible } = this;
    this.bestCost = allowance;
    this.bestNode = -1;
    if (lookEverywhere || eligible.shiftCount[job]! <= manyShifts) {
      // The job's previous shift goes first. It is often still the best, and a low cost lets most others be
      // skipped.
      const lastShift = this.routes.lastShiftOf[job]!;
      if (lastShift >= 0) this.offer(job, lastShift);
      for (let shift = eligible.firstShift[job]!, end = eligible.endShift[job]!; shift < end; shift++) {
        if (shift !== lastShift) this.offer(job, shift);
      }
    } else {
      this.offerNearby(job);
    }
    return this.takeBest(job);
  }

  insertInto(job: number, shift: number) {
    this.bestCost = Infinity;
    this.bestNode = -1;
    this.offer(job, shift);
    return this.takeBest(job);
  }

  /** Any shift on one of the job's days. */
  randomShiftFor(job: number) {
    const first = this.eligible.firstShift[job]!;
    return first + pick(this.random, this.eligible.endShift[job]! - first);
  }

  private takeBest(job: number) {
    if (this.bestNode < 0) return false;
    this.routes.insert(job, this.bestNode);
    return true;
  }

  private offerNearby(job: number) {
    const { shiftOf, lastShiftOf, distances } = this.routes;
    const nearest = distances.nearest(job);
    const cheapestShifts = this.eligible.cheapestShifts(job);
    this.offerCount++;
    this.offerOnce(job, lastShiftOf[job]!);
    for (let rank = 1; rank < Math.min(nearbyJobCount, nearest.length); rank++) {
      this.offerOnce(job, shiftOf[nearest[rank]!]!);
    }
    // Trying one of its cheapest shifts is enough, since the job is removed and inserted many times.
    if (cheapestShifts.length > 0)
      this.offerOnce(job, cheapestShifts[pick(this.random, cheapestShifts.length)]!);
    this.offerOnce(job, this.randomShiftFor(job));
  }

  private offerOnce(job: number, shift: number) {
    if (shift < 0 || this.offeredAt[shift] === this.offerCount) return;
    this.offeredAt[shift] = this.offerCount;
    this.offer(job, shift);
  }

  private offer(job: number, shift: number) {
    const { routes, overfillCost } = this;
    const spare = Math.max(0, routes.room[shift]!) - routes.instance.jobSize[job]!;
    let fixedCost = spare < -tolerance ? -spare * overfillCost : 0;
    if (fixedCost >= this.bestCost) return;
    fixedCost += routes.preferenceCost(job, shift);
    if (fixedCost < this.bestCost) this.tryPositions(job, shift, fixedCost, Math.max(0, spare));
  }

  /** Walks one route for the shortest detour. Most of the planner's time is spent here. */
  private tryPositions(job: number, shift: number, fixedCost: number, spare: number) {
    const { next, leg, distances, instance } = this.routes;
    const base = instance.jobCount + shift;
    let shortest = this.bestCost - fixedCost;
    let after = -1;
    let node = base;
    do {
      const following = next[node]!;
      const detour = distances.through(node, job, following) - leg[node]!;
      if (detour < shortest && !this.blinks()) {
        shortest = detour;
        after = node;
      }
      node = following;
    } while (node !== base);
    if (after < 0) return;

    const over = shortest * instance.drivingWeight - spare;
    const cost = fixedCost + shortest + (over > tolerance ? over * this.overfillCost : 0);
    if (cost >= this.bestCost) return;
    this.bestCost = cost;
    this.bestNode = after;
  }

  private blinks() {
    if (this.untilBlink-- > 0) return false;
    this.untilBlink = pick(this.random, 2 * blinkPeriod);
    return true;
  }
}
