import moment from 'moment-timezone';
import { z } from 'zod';
import { daySchema, typedSchema, type Day } from '../types/fields.ts';
import { maxReportDays } from '../types/reports.ts';
import { problem } from '../types/wording.ts';
import { addDays, daysBetween } from './days.ts';
import { monthStartOf, weekStartOf } from './reportFigures.ts';

export type DayRange = { from: Day; to: Day };

const startOf = {
  week: weekStartOf,
  month: monthStartOf,
  quarter(day: Day) {
    const month = Number(day.slice(5, 7));
    return `${day.slice(0, 4)}-${String(month - ((month - 1) % 3)).padStart(2, '0')}-01`;
  },
  year: (day: Day) => `${day.slice(0, 4)}-01-01`,
};

/** The ranges that an office asks for most. A week runs from Monday. */
export function reportPeriods(today: Day) {
  type Unit = keyof typeof startOf;
  const upTo = (to: Day, unit: Unit): DayRange => ({ from: startOf[unit](to), to });
  const last = (unit: Unit) => upTo(addDays(upTo(today, unit).from, -1), unit);
  return {
    last30Days: { from: addDays(today, -29), to: today },
    thisWeek: upTo(today, 'week'),
    lastWeek: last('week'),
    thisMonth: upTo(today, 'month'),
    lastMonth: last('month'),
    thisQuarter: upTo(today, 'quarter'),
    lastQuarter: last('quarter'),
    thisYear: upTo(today, 'year'),
    lastYear: last('year'),
  };
}
export type PeriodName = keyof ReturnType<typeof reportPeriods>;

const endsBeforeStart = problem({
  en: "The last day can't be before the first",
  es: 'El último día no puede ser anterior al primero',
});
const tooLong = problem({
  en: `A report covers ${maxReportDays} days at most`,
  es: `Un informe abarca ${maxReportDays} días como máximo`,
});
const notADate = problem({ en: 'Enter a date like 5/31/2027', es: 'Escribe una fecha como 5/31/2027' });

const typedFormats = ['M-D', 'MM-D', 'M-DD', 'MM-DD'].flatMap((monthDay) => [
  `YYYY-${monthDay}`,
  `${monthDay}-YYYY`,
  `${monthDay}-YY`,
]);

/** A date as Americans type it, or year first. */
const typedDaySchema = typedSchema
  .transform((typed) => moment.utc(typed.replace(/[/.]/g, '-'), typedFormats, true).format('YYYY-MM-DD'))
  .refine((day) => daySchema.safeParse(day).success, { message: notADate, abort: true });

export const reportRangeSchema = z
  .object({ from: typedDaySchema, to: typedDaySchema })
  .superRefine(({ from, to }, context) => {
    if (to < from) context.addIssue({ code: 'custom', path: ['to'], message: endsBeforeStart });
    if (daysBetween(from, to) >= maxReportDays)
      context.addIssue({ code: 'custom', path: ['to'], message: tooLong });
  });
