import type { Day } from '@lawn/domain/types/fields';
import type { PlanJob } from './problem.ts';

// Each is the driving, in minutes, that avoiding it is worth.
const wetDayMinutes = 240;
const urgentMinutesPerDay = 60;
const changedDayMinutes = 0.1;
export const unusualMowerMinutes = 3;
/** A job that can wait may yet get a new neighbour. The hope is worth less with each further day. */
const patienceMinutes = 4;
const patienceDays = 4;

type Choice = {
  day: Day;
  /** How many of the job's days come before this one, and after it. */
  daysBefore: number;
  daysAfter: number;
  plannedDay: Day | undefined;
  moreToCome: boolean;
};

/** What doing a job on one of its days costs beyond the driving. */
export function dayCost(job: PlanJob, { day, daysBefore, daysAfter, plannedDay, moreToCome }: Choice) {
  if (job.avoidDays?.includes(day)) return Infinity;
  let minutes = job.wetDays?.includes(day) ? wetDayMinutes : 0;
  if (job.urgent) minutes += daysBefore * urgentMinutesPerDay;
  else if (moreToCome) minutes += patienceMinutes * (1 - Math.exp(-daysAfter / patienceDays));
  return plannedDay && plannedDay !== day ? minutes + changedDayMinutes : minutes;
}
