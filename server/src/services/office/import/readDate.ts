import { addDays, daysBetween } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import { daySchema, type Day } from '@lawn/domain/types/fields';
import type { Reading } from '../../../types/customerImport.ts';
import { lookUpBySpelling } from './plainText.ts';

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

/** True for a date such as 25/05/2027, which shows that its file may not put the month first. */
export function isDayFirst(cell: string) {
  const [, first, , second] = yearLast.exec(bare(cell)) ?? [];
  return Number(first) > 12 && Number(second) <= 12;
}

/** The month comes first, as in the US, unless dots or the file's other dates put that in doubt. */
export function readDate(cell: string, file: { today: Day; hasDayFirstDates: boolean }): Reading<Day> {
  const typed = bare(cell);
  const { today } = file;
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
  if (monthFirst.value === dayFirst.value || !(separator === '.' || file.hasDayFirstDates)) return monthFirst;
  return {
    fix: {
      en: `The month or the day could be first. Write ${monthFirst.value} or ${dayFirst.value}`,
      es: `Puede ir primero el mes o el día. Escribe ${monthFirst.value} o ${dayFirst.value}`,
    },
  };
}
