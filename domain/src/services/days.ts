import moment from 'moment-timezone';
import type { Day } from '../types/fields.ts';

const dayMs = 86_400_000;

// Days are counted in UTC, where none is longer or shorter than another.
export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * dayMs).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / dayMs;

/** Every day from `first` to `last`, both included. */
export const daysFrom = (first: Day, last: Day): Day[] =>
  Array.from({ length: Math.max(0, daysBetween(first, last) + 1) }, (_, index) => addDays(first, index));

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export const laterDay = (a: Day, b: Day) => (a > b ? a : b);

export function dayAt(instant: Date, timeZone: string): Day {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`There is no time zone named ${timeZone}`);
  // A list asks this for every row, and formatting a moment costs many times as much.
  const minutesBehindUtc = zone.utcOffset(instant.getTime());
  return new Date(instant.getTime() - minutesBehindUtc * 60_000).toISOString().slice(0, 10);
}

/** The moment when clocks in that zone show `hour` o'clock on that day. */
export const instantOf = (day: Day, timeZone: string, hour = 0) =>
  moment.tz(day, timeZone).hour(hour).toDate();
