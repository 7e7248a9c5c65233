import { addDays, daysBetween } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import { daySchema, type Day } from '@lawn/domain/types/fields';
import type { Reading } from '../../../types/customerImport.ts';
import { lookUpBySpelling } from './lookUpBySpelling.ts';

const monthOf = lookUpBySpelling(
  [
    'jan, january, ene, enero',
    'feb, february, febrero',
    'mar, march, marzo',
    'apr, april, abr, abril',
    'may, mayo',
    'jun, june, junio',
    'jul, july, julio',
    'aug, august, ago, agosto',
    'sep, sept, september, septiembre',
    'oct, october, octubre',
    'nov, november, noviembre',
    'dec, december, dic, diciembre',
  ].map((spellings, index): [number, string] => [index + 1, spellings]),
);

const weekdayBefore = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? */i;
const timeAfter = /(,? |T| at )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]\.?m\.?)? ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const yearFirst = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))$/;
const yearLast = /^(\d{1,2})([-/.]) ?(\d{1,2})(?:\2 ?(\d{4}|\d\d))?$/;
const monthNamedFirst =
  /^(?<month>[a-z]+)\.?[ /-]?(?<day>\d{1,2})(?:st|nd|rd|th)?(?:[, /-]+'?(?<year>\d{4}|\d\d))?$/i;
const monthNamedSecond =
  /^(?<day>\d{1,2})(?:st|nd|rd|th|\.)?(?: de | of |[ /-])?(?<month>[a-z]+)\.?(?:(?: de |[, /-]+)(?<year>\d{4}|\d\d))?$/i;

/** What a spreadsheet writes for a date in a cell that is formatted as a number. */
const serialNumber = /^[45]\d{4}(\.\d+)?$/;
const serialDayZero = '1899-12-30';

const notADate = {
  fix: { en: 'Write a date like 5/7/2027 or 2027-05-07', es: 'Escribe una fecha como 2027-05-07' },
};

const bare = (cell: string) => cell.replace(weekdayBefore, '').replace(timeAfter, '');

const readAs = (day: Day): Reading<Day> => ({
  value: day,
  note: {
    en: `Read as ${formatDay(day, 'en', 'withYear')}`,
    es: `Se leyó como ${formatDay(day, 'es', 'withYear')}`,
  },
});

function dayOf(year: number, month: number, date: number) {
  const day = [year < 100 ? 2000 + year : year, month, date]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return daySchema.safeParse(day).data;
}

/** With no year, the date that is nearest to today is meant. */
function fromParts(year: string | undefined, month: number, date: number, today: Day): Reading<Day> {
  const thisYear = Number(today.slice(0, 4));
  const [day] = (year ? [Number(year)] : [thisYear - 1, thisYear, thisYear + 1])
    .flatMap((candidate) => dayOf(candidate, month, date) ?? [])
    .sort((a, b) => Math.abs(daysBetween(today, a)) - Math.abs(daysBetween(today, b)));
  if (!day) return notADate;
  return year ? { value: day } : readAs(day);
}

export type DateOrder = 'monthFirst' | 'dayFirst' | 'mixed' | 'unknown';

/** Whether a file writes the day or the month first, judged from dates such as 25/05/2027 that read only one way. */
export function dateOrderOf(cells: string[]): DateOrder {
  const pairs = cells.map((cell) => {
    const [, first, , second] = yearLast.exec(bare(cell)) ?? [];
    return { first: Number(first), second: Number(second) };
  });
  const hasDayFirst = pairs.some(({ first, second }) => first > 12 && first <= 31 && second <= 12);
  const hasMonthFirst = pairs.some(({ first, second }) => second > 12 && second <= 31 && first <= 12);
  if (hasDayFirst) return hasMonthFirst ? 'mixed' : 'dayFirst';
  return hasMonthFirst ? 'monthFirst' : 'unknown';
}

/** A date that reads both ways follows the file's others. With no such sign the month is first, unless dots put that in doubt. */
export function readDate(
  cell: string,
  { today, dateOrder }: { today: Day; dateOrder: DateOrder },
): Reading<Day> {
  const typed = bare(cell);
  if (serialNumber.test(typed)) return readAs(addDays(serialDayZero, Math.floor(Number(typed))));

  const iso = yearFirst.exec(typed);
  if (iso) return fromParts(iso[1], Number(iso[2] ?? iso[4]), Number(iso[3] ?? iso[5]), today);

  const named = (monthNamedFirst.exec(typed) ?? monthNamedSecond.exec(typed))?.groups;
  if (named) return fromParts(named.year, monthOf(named.month ?? '') ?? 0, Number(named.day), today);

  const [, first, separator, second, year] = yearLast.exec(typed) ?? [];
  const monthFirst = fromParts(year, Number(first), Number(second), today);
  const dayFirst = fromParts(year, Number(second), Number(first), today);
  if (dayFirst.fix) return monthFirst;
  if (monthFirst.fix) return readAs(dayFirst.value);
  if (monthFirst.value === dayFirst.value || dateOrder === 'monthFirst') return monthFirst;
  if (dateOrder === 'dayFirst') return readAs(dayFirst.value);
  if (dateOrder === 'unknown' && separator !== '.') return readAs(monthFirst.value);
  return {
    fix: {
      en: `The month or the day could be first. Write ${monthFirst.value} or ${dayFirst.value}`,
      es: `Puede ir primero el mes o el día. Escribe ${monthFirst.value} o ${dayFirst.value}`,
    },
  };
}
