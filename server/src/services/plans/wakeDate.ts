import { addDays, daysFrom, weekdayOf } from '@lawn/domain/services/days';
import { canCome } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import type { Season } from '@lawn/domain/types/season';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { isActiveMower, readCrew } from '../workdays/readCrew.ts';
import { readPlanLoad, readVisitMinutes } from './planLoad.ts';
import { dateAfter } from './rhythm.ts';

/** A day counts as full at this share of the crew's minutes, which leaves room for single bookings. */
const fullShare = 0.85;

/** By then every rhythm has come round again. */
const daysWeighedAfter = 28;

type Choice = { days: Day[]; today: Day; season: Season; formerWeekday: number | null };
type Option = { day: Day; rank: number[] };

const byRank = (a: Option, b: Option) =>
  a.rank.map((value, index) => value - b.rank[index]!).find((difference) => difference !== 0) ?? 0;

/**
 * A resting plan's first date, among these days. It keeps the weekday that it had, and so its neighbours, unless that
 * would fill a day. Otherwise first visits are shared evenly. A weekday that the customer chose is always kept.
 */
export async function chooseWakeDate(
  db: Queryable,
  plan: PlanRow,
  { days, today, season, formerWeekday }: Choice,
) {
  const lastDay = addDays(days.at(-1)!, daysWeighedAfter);
  const catalog = await readCatalog(db);
  const loads = await readPlanLoad(db, { catalog, season, today, lastDay, exceptPlanId: plan.id });
  const ownMinutes = await readVisitMinutes(db, catalog, plan.id, days[0]!);
  const crew = await readCrew(db, today, isActiveMower);
  const [yard] = await db
    .select({ avoids: yards.avoidWeekdays })
    .from(yards)
    .where(eq(yards.id, plan.yardId));

  function shareTaken(day: Day, working: typeof crew) {
    const minutes = working.reduce((sum, mower) => sum + mower.minutesPerDay, 0);
    return ((loads.get(day)?.minutes ?? 0) + ownMinutes) / Math.max(1, minutes);
  }

  function rank(first: Day) {
    const weekday = weekdayOf(first);
    const onFirstDay = crew.filter((mower) => canCome(mower, first));
    // Time off counts against the first date alone, since it is no reason to give up a weekday for a whole season.
    const onWeekday = crew.filter((mower) => mower.weekdays.includes(weekday));
    const shares = [shareTaken(first, onFirstDay)];
    for (let day = dateAfter(first, plan); day <= lastDay; day = dateAfter(day, plan))
      shares.push(shareTaken(day, onWeekday));
    return [
      Number(plan.preferredWeekday !== null && weekday !== plan.preferredWeekday),
      Number(yard?.avoids.includes(weekday) === true || onWeekday.length === 0),
      Math.max(...shares, fullShare),
      Number(weekday !== formerWeekday),
      loads.get(first)?.firstVisitCount ?? 0,
    ];
  }
  return days.map((day) => ({ day, rank: rank(day) })).sort(byRank)[0]!.day;
}

/** A longer rhythm is spread over all of its weeks, or some weeks would stay fuller than others all season. */
export const wakeDays = (from: Day, { wakeWeeks }: Season, { everyWeeks }: PlanRow) =>
  daysFrom(from, addDays(from, 7 * Math.max(wakeWeeks, everyWeeks) - 1));
