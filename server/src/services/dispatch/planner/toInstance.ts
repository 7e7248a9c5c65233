import type { Day } from '@lawn/domain/types/fields';
import { dayCost, unusualMowerMinutes } from './dayCost.ts';
import { estimateAmong } from './driving.ts';
import type { ProblemDriving } from './drivingIn.ts';
import type { Instance } from './Instance.ts';
import type { PlanJob, PlanMower, Problem } from './problem.ts';

export type Shift = { mower: PlanMower; day: Day };

export const isPinned = (job: PlanJob) => job.pinned === true || job.keepsOrder === true;

/** `shifts` are in order of day. */
export function toInstance(
  problem: Problem,
  jobs: PlanJob[],
  shifts: Shift[],
  driving: ProblemDriving,
): Instance {
  const days = [...new Set(shifts.map((shift) => shift.day))];
  const dayIndex = new Map(days.map((day, index) => [day, index]));
  const mowerIndex = new Map(problem.mowers.map((mower, index) => [mower.id, index]));
  const routeOf = new Map(problem.routes?.flatMap((route) => route.jobIds.map((id) => [id, route])));
  const distance = driving([...jobs, ...shifts.map((shift) => shift.mower)]);

  const instance: Instance = {
    jobCount: jobs.length,
    shiftCount: shifts.length,
    dayCount: days.length,
    distance,
    roughDistance: problem.driveSeconds ? distance : estimateAmong(jobs, 0),
    jobSize: Float64Array.from(jobs, (job) => job.minutes),
    drivingWeight: 1,
    shiftLimit: Float64Array.from(shifts, (shift) => shift.mower.minutesPerDay),
    shiftDay: Int32Array.from(shifts, (shift) => dayIndex.get(shift.day)!),
    shiftMower: Int32Array.from(shifts, (shift) => mowerIndex.get(shift.mower.id)!),
    dayCost: new Float32Array(jobs.length * days.length).fill(Infinity),
    jobMower: new Int32Array(jobs.length).fill(-1),
    otherMowerCost: new Float32Array(jobs.length),
    jobAbleMowers: jobs.map(() => null),
    jobPinned: new Uint8Array(jobs.length),
    jobKeepsOrder: new Uint8Array(jobs.length),
  };

  jobs.forEach((job, index) => {
    const route = routeOf.get(job.id);
    const pinnedTo = isPinned(job) ? route : undefined;
    const onlyMowerId = pinnedTo?.mowerId ?? job.onlyMowerId;
    const mower = mowerIndex.get(onlyMowerId ?? job.usualMowerId ?? '');
    instance.jobMower[index] = mower ?? -1;
    if (onlyMowerId !== undefined) instance.otherMowerCost[index] = Infinity;
    else if (mower !== undefined) instance.otherMowerCost[index] = unusualMowerMinutes;

    const costs = instance.dayCost.subarray(index * days.length);
    if (pinnedTo) {
      instance.jobPinned[index] = 1;
      instance.jobKeepsOrder[index] = job.keepsOrder ? 1 : 0;
      costs[dayIndex.get(pinnedTo.day)!] = 0;
      return;
    }
    if (job.ableMowerIds) {
      instance.jobAbleMowers[index] = new Set(job.ableMowerIds.flatMap((id) => mowerIndex.get(id) ?? []));
    }
    const span = days.filter((day) => day >= job.earliest && day <= job.serviceBy);
    span.forEach(
      (day, daysWaited) => (costs[dayIndex.get(day)!] = dayCost(job, day, daysWaited, route?.day)),
    );
  });
  return instance;
}
