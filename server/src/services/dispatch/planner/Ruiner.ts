import type { Inserter } from './Inserter.ts';
import type { LooseJobs } from './LooseJobs.ts';
import { unplanned, type Routes } from './Routes.ts';
import { pick, type Random } from './seededRandom.ts';

const meanJobsRemoved = 9;
const longestString = 10;
const routeSwapShare = 0.06;
const tailSwapShare = 0.1;
const newRouteShare = 0.05;
const tailSwapNeighbourCount = 15;

/**
 * The "ruin" half of a search step: rearranges the routes near one job, and puts the jobs that it removes in
 * `loose`.
 */
export class Ruiner {
  private readonly routes: Routes;
  private readonly inserter: Inserter;
  private readonly loose: LooseJobs;
  private readonly random: Random;
  private readonly cutAt: Int32Array;
  /** The shifts with jobs that keep their order. */
  private readonly orderedShifts: Set<number>;
  private ruinCount = 0;

  constructor(routes: Routes, inserter: Inserter, loose: LooseJobs, random: Random) {
    this.routes = routes;
    this.inserter = inserter;
    this.loose = loose;
    this.random = random;
    this.cutAt = new Int32Array(routes.instance.shiftCount);
    this.orderedShifts = new Set(
      routes.shiftOf.filter((_, node) => routes.instance.jobKeepsOrder[node] === 1),
    );
  }

  ruin(job: number) {
    const move = this.routes.shiftOf[job] === unplanned ? 1 : this.random();
    if (move < routeSwapShare) return this.swapRoutes(job);
    if (move < routeSwapShare + tailSwapShare) return this.swapTails(job);
    this.removeStrings(job);
    if (this.random() < newRouteShare) this.openRoute();
  }

  /**
   * Removes a run of consecutive stops from each of a few routes near the job (Christiaens and Vanden Berghe's
   * string removal).
   */
  private removeStrings(job: number) {
    const { routes, random } = this;
    const longest = Math.min(longestString, routes.plannedCount / routes.usedShiftCount);
    let stringsLeft = 1 + pick(random, (4 * meanJobsRemoved) / (1 + longest) - 1);
    const nearest = routes.distances.nearest(job);
    this.ruinCount++;
    for (let rank = 0; rank < nearest.length && stringsLeft > 0; rank++) {
      const shift = routes.shiftOf[nearest[rank]!]!;
      if (shift === unplanned || this.cutAt[shift] === this.ruinCount) continue;
      this.cutAt[shift] = this.ruinCount;
      this.removeString(nearest[rank]!, routes.stopCount[shift]!, longest);
      stringsLeft--;
    }
  }

  private removeString(around: number, stopCount: number, longest: number) {
    const { routes, random } = this;
    const length = 1 + pick(random, Math.min(stopCount, longest));
    // Half of the time, some stops in the middle of the run stay in the route.
    let spared = 0;
    if (length > 1 && length < stopCount && random() < 0.5) {
      for (spared = 1; length + spared < stopCount && random() < 0.9;) spared++;
    }
    const sparedFrom = spared > 0 ? 1 + pick(random, length - 1) : length;

    let job = around;
    for (let back = pick(random, length + spared); back > 0; back--) job = this.step(routes.previous, job);
    for (let index = 0; index < length + spared; index++) {
      const following = this.step(routes.next, job);
      if (index < sparedFrom || index >= sparedFrom + spared) this.takeOut(job);
      job = following;
    }
  }

  /** Cheapest insertion seldom starts an empty route, because the first trip from a base costs more than any detour. */
  private openRoute() {
    const { loose, inserter } = this;
    if (loose.count === 0) return;
    const job = loose.jobs[loose.count - 1]!;
    const shift = inserter.randomShiftFor(job);
    if (this.routes.stopCount[shift] === 0 && inserter.insertInto(job, shift)) loose.count--;
  }

  /** Gives the job's route to another Mower or day, in exchange for the one there. */
  private swapRoutes(job: number) {
    const { routes, loose, inserter } = this;
    const { shiftDay, shiftMower } = routes.instance;
    const here = routes.shiftOf[job]!;
    const there = inserter.randomShiftFor(job);
    const areAlike = shiftDay[here] === shiftDay[there] && shiftMower[here] === shiftMower[there];
    if (areAlike || this.eitherKeepsOrder(here, there)) return this.removeStrings(job);
    this.takeOutRest(routes.next, routes.baseOf(here));
    const fromHere = loose.count;
    this.takeOutRest(routes.next, routes.baseOf(there));
    this.keepLoose((moved, index) => !inserter.insertInto(moved, index < fromHere ? there : here));
  }

  /** A 2-opt* move: exchanges parts of two routes, so that the job is followed by a near one from the other. */
  private swapTails(job: number) {
    const { routes, loose, random } = this;
    const nearest = routes.distances.nearest(job);
    const other = nearest[pick(random, Math.min(tailSwapNeighbourCount, nearest.length))]!;
    const here = routes.shiftOf[job]!;
    const there = routes.shiftOf[other]!;
    if (there === unplanned || this.eitherKeepsOrder(here, there)) return this.removeStrings(job);
    if (there === here) return this.reverseAfter(job, other);

    const forwards = random() < 0.5;
    this.takeOutRest(routes.next, job);
    const fromHere = loose.count;
    if (forwards) this.takeOutRest(routes.next, routes.previous[other]!);
    else this.takeOutRest(routes.previous, routes.next[other]!);
    this.keepLoose((moved, index) => {
      const shift = index < fromHere ? there : here;
      if (routes.preferenceCost(moved, shift) === Infinity) return true;
      if (shift === there && !forwards) routes.insert(moved, routes.baseOf(shift));
      else routes.append(moved, shift);
      return false;
    });
  }

  /** Turns round the stops after the job as far as `last`. If that is not among them, turns round the whole route. */
  private reverseAfter(job: number, last: number) {
    const { routes } = this;
    let end = routes.next[job]!;
    while (end !== last && routes.isJob(end)) end = routes.next[end]!;
    const start = end === last ? job : end;
    const stop = end === last ? routes.next[last]! : end;
    const first = routes.next[start]!;
    for (let moved = routes.next[first]!; moved !== stop; moved = routes.next[first]!) {
      routes.remove(moved);
      routes.insert(moved, start);
    }
  }

  private eitherKeepsOrder(here: number, there: number) {
    return this.orderedShifts.has(here) || this.orderedShifts.has(there);
  }

  private keepLoose(staysLoose: (job: number, index: number) => boolean) {
    const { loose } = this;
    const { count } = loose;
    loose.count = 0;
    for (let index = 0; index < count; index++) {
      if (staysLoose(loose.jobs[index]!, index)) loose.add(loose.jobs[index]!);
    }
  }

  /** Every stop between a node and the base, in the direction of `links`. */
  private takeOutRest(links: Int32Array, node: number) {
    while (this.routes.isJob(links[node]!)) this.takeOut(links[node]!);
  }

  private takeOut(job: number) {
    if (this.routes.instance.jobKeepsOrder[job] === 1) return;
    this.routes.remove(job);
    this.loose.add(job);
  }

  /** The next stop in the direction of `links`, passing through the base. */
  private step(links: Int32Array, job: number) {
    const node = links[job]!;
    return this.routes.isJob(node) ? node : links[node]!;
  }
}
