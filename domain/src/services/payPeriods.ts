import type { Day } from '../types/fields.ts';
import { addDays, daysBetween } from './days.ts';
import { monthStartOf } from './reportFigures.ts';
import type { DayRange } from './reportPeriods.ts';

const monthOf = (day: Day): DayRange => {
  const from = monthStartOf(day);
  return { from, to: addDays(monthStartOf(addDays(from, 31)), -1) };
};

function halfMonthOf(day: Day): DayRange {
  const { from, to } = monthOf(day);
  const middle = addDays(from, 14);
  return day <= middle ? { from, to: middle } : { from: addDays(middle, 1), to };
}

/** The pay period before or after one: a month, a half month, or as many days. */
export function adjoiningPeriod({ from, to }: DayRange, step: 1 | -1): DayRange {
  const byCalendar = [monthOf, halfMonthOf].find(
    (periodOf) => periodOf(from).from === from && periodOf(from).to === to,
  );
  if (byCalendar) return byCalendar(step > 0 ? addDays(to, 1) : addDays(from, -1));
  const shift = step * (daysBetween(from, to) + 1);
  return { from: addDays(from, shift), to: addDays(to, shift) };
}
