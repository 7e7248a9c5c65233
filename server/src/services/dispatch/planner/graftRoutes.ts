import { unplanned, type Routes } from './Routes.ts';
import { pick, type Random } from './seededRandom.ts';

const largestShareGrafted = 0.5;

/**
 * Replaces the routes of one district with those of a donor plan, given as each shift's stops (after Nagata and
 * Kobayashi's selective route exchange). Returns the jobs that this leaves without a route, and the shifts that
 * lost only some of theirs.
 */
export function graftRoutes(routes: Routes, donor: number[][], random: Random) {
  const own = routes.stops();
  const shifts = [...own.keys()];
  const grafted = pickDistrict(routes, donor, random);
  for (const job of grafted.flatMap((shift) => donor[shift]!)) {
    if (routes.shiftOf[job] !== unplanned) routes.remove(job);
  }

  const displaced: number[] = [];
  const clear = (shift: number) => {
    for (const job of own[shift]!) {
      if (routes.shiftOf[job] !== shift || routes.instance.jobPinned[job] === 1) continue;
      routes.remove(job);
      displaced.push(job);
    }
  };
  // Makes room for the donor's routes by emptying as many of our own: those that lost the largest share of their jobs.
  const shareLeft = (shift: number) => routes.stopCount[shift]! / own[shift]!.length;
  const thinned = shifts.filter((shift) => shareLeft(shift) < 1).sort((a, b) => shareLeft(a) - shareLeft(b));
  thinned.slice(0, grafted.length).forEach(clear);

  // Each donor route keeps its shift if that is free, or takes an equally good free one, or else empties its shift.
  const isFree = (shift: number) => routes.stopCount[shift] === 0;
  for (const shift of [...grafted.filter(isFree), ...grafted.filter((each) => !isFree(each))]) {
    const jobs = donor[shift]!;
    const target = [shift, ...shifts].find(
      (other) => isFree(other) && suitsAsWell(routes, jobs, shift, other),
    );
    if (target === undefined) clear(shift);
    for (const job of jobs) routes.append(job, target ?? shift);
  }
  return { displaced, thinnedShifts: thinned.slice(grafted.length) };
}

/** A random number of the donor's shifts: those whose stops lie nearest to a random job. */
function pickDistrict({ distances, instance }: Routes, donor: number[][], random: Random) {
  const centre = pick(random, instance.jobCount);
  const used = donor.flatMap((jobs, shift) => {
    const total = jobs.reduce((sum, job) => sum + distances.between(centre, job), 0);
    return jobs.length > 0 ? { shift, distance: total / jobs.length } : [];
  });
  const count = 1 + pick(random, used.length * largestShareGrafted);
  return used
    .sort((a, b) => a.distance - b.distance)
    .slice(0, count)
    .map(({ shift }) => shift);
}

/** Whether the other shift is the same Mower's, on a day that costs none of these jobs more than a minute extra. */
function suitsAsWell(routes: Routes, jobs: number[], shift: number, other: number) {
  const { shiftMower } = routes.instance;
  return (
    shiftMower[other] === shiftMower[shift] &&
    jobs.every((job) => routes.preferenceCost(job, other) <= routes.preferenceCost(job, shift) + 1)
  );
}
