import type { Day } from '../types/fields.ts';
import type { Closures, Obstacle, Schedule } from '../types/workdays.ts';
import { addDays, daysFrom, weekdayOf } from './days.ts';

export const isAway = ({ timeOff }: Schedule, day: Day) =>
  timeOff.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

/** The one answer to "can this Mower come that day?": null if so, and otherwise the firmest reason why not. */
export function obstacleOn(mower: Schedule, day: Day, closures: Closures = {}): Obstacle | null {
  if (closures.rainedOut?.includes(day)) return 'rained_out';
  if (isAway(mower, day)) return 'time_off';
  const weekday = weekdayOf(day);
  if (!mower.weekdays.includes(weekday)) return 'day_off';
  return closures.avoidWeekdays?.includes(weekday) ? 'avoided' : null;
}

/** An agent may arrange a visit on an unusual weekday, but not in time off or on a rained-out day. */
export const isFirm = (obstacle: Obstacle | null) => obstacle === 'rained_out' || obstacle === 'time_off';

export const canCome = (mower: Schedule, day: Day, closures?: Closures) =>
  obstacleOn(mower, day, closures) === null;

export const anyoneCanCome = (crew: Schedule[], day: Day, closures?: Closures) =>
  crew.some((mower) => canCome(mower, day, closures));

/** The first day, from `from` on, when one of the crew can come. Null if there never is one. */
export function firstWorkedDay(crew: Schedule[], from: Day, closures: Closures = {}): Day | null {
  // Weeks repeat, so that day lies within a week of the start or of the end of some absence.
  const absenceEnds = [
    ...crew.flatMap(({ timeOff }) => timeOff.map(({ lastDay }) => lastDay)),
    ...(closures.rainedOut ?? []),
  ];
  const candidates = [from, ...new Set(absenceEnds)].flatMap((day) => daysFrom(day, addDays(day, 7)));
  return candidates.sort().find((day) => day >= from && anyoneCanCome(crew, day, closures)) ?? null;
}

/** What keeps the crew away on these days. */
export const obstaclesOn = (crew: Schedule[], days: Day[], closures?: Closures): Obstacle[] =>
  [...new Set(days.flatMap((day) => crew.flatMap((mower) => obstacleOn(mower, day, closures) ?? [])))].sort();

/** Whether a job's day breaks the promise of its service-by date. */
export const isPlannedLate = (job: { plannedDate: Day | null; serviceByDate: Day }) =>
  job.plannedDate !== null && job.plannedDate > job.serviceByDate;
