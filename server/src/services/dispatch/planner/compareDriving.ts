import { driveMinutesOf } from './planRoutes.ts';
import type { Plan, Problem, Route } from './problem.ts';

export type ComparedPlan = Plan & { driveMinutesBefore: number; driveMinutesAfter: number };

/** Adds the driving of the old routes and the new. Only jobs that have a place in both are counted. */
export function compareDriving(problem: Problem, plan: Plan): ComparedPlan {
  const before = problem.routes ?? [];
  const hadPlace = new Set(before.flatMap((route) => route.jobIds));
  for (const id of plan.unplanned) hadPlace.delete(id);
  const drivingOf = (routes: Route[]) =>
    Math.round(
      driveMinutesOf(
        problem,
        routes.map((route) => ({ ...route, jobIds: route.jobIds.filter((id) => hadPlace.has(id)) })),
      ),
    );
  return { ...plan, driveMinutesBefore: drivingOf(before), driveMinutesAfter: drivingOf(plan.routes) };
}
