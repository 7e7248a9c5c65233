import type { Day } from '../types/fields.ts';
import { addDays, dayAt, daysFrom, laterDay } from './days.ts';

export type ServiceWindow = { today: Day; first: Day; last: Day };

/** How many days ahead the earliest service-by date is. */
export const usualLeadDays = 2;
export const redoLeadDays = 1;

/** The service-by dates on offer, counted from the yard's own today. */
export function serviceWindow(now: Date, timeZone: string, leadDays = usualLeadDays): ServiceWindow {
  const today = dayAt(now, timeZone);
  return { today, first: addDays(today, leadDays), last: addDays(today, 30) };
}

export const isInWindow = (day: Day, window: ServiceWindow) => day >= window.first && day <= window.last;

/** The first day on which a Mower may be planned to come. */
export const earliestDay = (serviceByDate: Day, today: Day, isPlanVisit: boolean) =>
  serviceByDate === today
    ? today
    : laterDay(addDays(today, 1), addDays(serviceByDate, isPlanVisit ? -2 : -7));

/** Percent chance of rain by day. A day with no forecast is absent. */
export type RainChances = Record<Day, number>;

export const isWet = (rainChance: number | null | undefined) => (rainChance ?? 0) >= 60;

/** Lower chances would fill a calendar with figures that change nobody's plans. */
export const isRainNotable = (rainChance: number | null | undefined) => (rainChance ?? 0) >= 30;

/** The service-by date after a delay: the first dry worked day of the next three. */
export function dayAfterDelay(delay: {
  serviceByDate: Day;
  today: Day;
  isWorked: (day: Day) => boolean;
  rainChances: RainChances;
}): Day {
  const { serviceByDate, today } = delay;
  // A job so late that those three days have gone counts from today, since a promise cannot lie in the past.
  const last = addDays(addDays(serviceByDate, 3) > today ? serviceByDate : today, 3);
  const working = daysFrom(addDays(laterDay(serviceByDate, today), 1), last).filter(delay.isWorked);
  return working.find((day) => !isWet(delay.rainChances[day])) ?? working[0] ?? last;
}
