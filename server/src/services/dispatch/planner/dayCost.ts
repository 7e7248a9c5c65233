import type { Day } from '@lawn/domain/types/fields';
import type { PlanJob } from './problem.ts';

// Penalties, in minutes of driving: the planner will drive up to that much further to avoid one.
const wetDayMinutes = 240;
const urgentMinutesPerDay = 60;
const unpreferredDayMinutes = 45;
const changedDayMinutes = 0.1;
export const unusualMowerMinutes = 3;

/** What doing a job on one of its days costs beyond the driving. `daysWaited` counts from its first. */
export function dayCost(job: PlanJob, day: Day, daysWaited: number, plannedDay: Day | undefined) {
  if (job.avoidDays?.includes(day)) return Infinity;
  return (
    (job.wetDays?.includes(day) ? wetDayMinutes : 0) +
    (job.urgent ? daysWaited * urgentMinutesPerDay : 0) +
    (job.preferredDay && job.preferredDay !== day ? unpreferredDayMinutes : 0) +
    (plannedDay && plannedDay !== day ? changedDayMinutes : 0)
  );
}
