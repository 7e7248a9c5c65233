import { addDays, dayAt, instantOf } from '@lawn/domain/services/days';
import { checkFields } from '@lawn/domain/services/fieldErrors';
import { reportPeriods, reportRangeSchema, type DayRange } from '@lawn/domain/services/reportPeriods';
import type { Day } from '@lawn/domain/types/fields';
import type { ReportQuery } from '@lawn/domain/types/reports';
import { and, gte, lt } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { readCompany } from '../company/readCompany.ts';
import { badInput } from '../http/failures.ts';
import type { When } from './movements.ts';

export type Span = DayRange & { timeZone: string };

const last30Days = (day: Day) => reportPeriods(day).last30Days;

/** The days that a request asks for, in the company's time zone. `usual` gives those that it leaves out. */
export async function readSpan(
  { db, clock }: Deps,
  query: ReportQuery,
  usual: (day: Day) => DayRange = last30Days,
) {
  const { timeZone } = await readCompany(db);
  const today = dayAt(clock.now(), timeZone);
  const range = checkFields(reportRangeSchema, { ...usual(query.to ?? today), ...query });
  if (range.problems) throw badInput(range.problems);
  return { ...range.value, timeZone, today };
}

export const during =
  ({ from, to, timeZone }: Span): When =>
  (at) =>
    and(gte(at, instantOf(from, timeZone)), lt(at, instantOf(addDays(to, 1), timeZone)));
