import { legsOfRound } from './driving.ts';
import { drivingIn } from './drivingIn.ts';
import type { Plan, Problem, Route } from './problem.ts';
import { search, type SearchOptions } from './search.ts';
import { isPinned, toInstance } from './toInstance.ts';

const keyOf = (mowerId: string, day: string) => `${day} ${mowerId}`;

/** Chooses each job's day, Mower and place in the route. The same problem, seed and steps give the same plan. */
export function planRoutes(problem: Problem, options: SearchOptions): Plan {
  const { jobById, driving, drivingOf } = lookUp(problem);
  const current = problem.routes ?? [];
  const open = new Map(
    [...new Set(problem.days)]
      .sort()
      .flatMap((day) => problem.mowers.map((mower) => ({ mower, day })))
      .filter(({ mower, day }) => !mower.daysOff?.includes(day))
      .map((shift) => [keyOf(shift.mower.id, shift.day), shift]),
  );

  // A day that its pinned jobs alone overfill is left as it is, and takes no other.
  const closed: Route[] = [];
  for (const route of current) {
    const pinned = { ...route, jobIds: route.jobIds.filter((id) => isPinned(jobById.get(id)!)) };
    if (pinned.jobIds.length === 0) continue;
    const key = keyOf(route.mowerId, route.day);
    const minutes = pinned.jobIds.reduce((sum, id) => sum + jobById.get(id)!.minutes, drivingOf(pinned));
    if (minutes <= (open.get(key)?.mower.minutesPerDay ?? -1)) continue;
    open.delete(key);
    closed.push(pinned);
  }

  const inClosed = new Set(closed.flatMap((route) => route.jobIds));
  const jobs = problem.jobs.filter((job) => !inClosed.has(job.id));
  const jobIndex = new Map(jobs.map((job, index) => [job.id, index]));
  const currentIds = new Map(current.map((route) => [keyOf(route.mowerId, route.day), route.jobIds]));
  const start = [...open.keys()].map((key) => (currentIds.get(key) ?? []).map((id) => jobIndex.get(id)!));
  const shifts = [...open.values()];

  const routes = search(toInstance(problem, jobs, shifts, driving), start, options)
    .map((stops, index) => ({
      mowerId: shifts[index]!.mower.id,
      day: shifts[index]!.day,
      jobIds: stops.map((job) => jobs[job]!.id),
    }))
    .filter((route) => route.jobIds.length > 0)
    .concat(closed)
    .sort((a, b) => a.day.localeCompare(b.day));
  const planned = new Set(routes.flatMap((route) => route.jobIds));
  return {
    routes,
    unplanned: problem.jobs.map((job) => job.id).filter((id) => !planned.has(id)),
    driveMinutes: routes.reduce((minutes, route) => minutes + drivingOf(route), 0),
  };
}

export function driveMinutesOf(problem: Problem, routes: Route[]) {
  const { drivingOf } = lookUp(problem);
  return routes.reduce((minutes, route) => minutes + drivingOf(route), 0);
}

function lookUp(problem: Problem) {
  const jobById = new Map(problem.jobs.map((job) => [job.id, job]));
  const mowerById = new Map(problem.mowers.map((mower) => [mower.id, mower]));
  const driving = drivingIn(problem);
  const drivingOf = ({ mowerId, jobIds }: Route) => {
    // A pinned job may still be with a Mower who has left, and whose base is not known.
    const mower = mowerById.get(mowerId) ?? { id: mowerId, minutesPerDay: 0 };
    const measure = driving([mower, ...jobIds.map((id) => jobById.get(id)!)]);
    return legsOfRound(measure, jobIds.length).reduce((sum, minutes) => sum + minutes, 0);
  };
  return { jobById, driving, drivingOf };
}
