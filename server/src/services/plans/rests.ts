import { addDays, daysFrom, instantOf, laterDay, weekdayOf } from '@lawn/domain/services/days';
import { isInSeason, nextClosing, nextOpening } from '@lawn/domain/services/season';
import type { ServiceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import type { Season } from '@lawn/domain/types/season';
import type { Catalog } from '@lawn/domain/types/service';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { WakeNoticeKind } from '../../types/notices.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import { savePlan } from './lockPlan.ts';
import { awake } from './planStates.ts';
import { dateAfter, firstOpenDate, nextVisitDate, type Visit } from './rhythm.ts';
import { tellCustomer } from './tellCustomer.ts';
import { hasWorkOn } from './visitInSeason.ts';
import { chooseWakeDate, wakeDays } from './wakeDate.ts';

// A resting plan is still active. Its `nextDate` is its first date of spring, and `restsFrom` is the date that its
// rhythm had reached, to which it goes back if the rest is called off.

const noticeDaysAhead = 14;
const noticeHour = 9;

type Calendar = { season: Season | null; window: ServiceWindow; catalog: Catalog; visits: Visit[] };

/** The first day of the next season on which any of the plan's services is offered. */
function earliestWake(plan: PlanRow, restsFrom: Day, season: Season, catalog: Catalog) {
  const opening = nextOpening(season, restsFrom);
  const days = daysFrom(opening, nextClosing(season, opening));
  return days.find((day) => hasWorkOn(catalog, plan, day)) ?? opening;
}

/** The dates on which a plan may wake, if it is to rest from that date. */
function wakeSpan(plan: PlanRow, restsFrom: Day, { season, window, catalog }: Calendar) {
  if (!season || !plan.restsInWinter || isInSeason(season, restsFrom)) return null;
  const earliest = earliestWake(plan, restsFrom, season, catalog);
  const days = wakeDays(laterDay(earliest, window.first), season, plan).filter((day) =>
    isInSeason(season, day),
  );
  return days.length > 0 ? { season, earliest, days } : null;
}

/** The date from which a plan would rest, which a change to the season or its rhythm may have put in season. */
function restStart(plan: PlanRow, { season, window }: Calendar) {
  let day = plan.restsFrom ?? firstOpenDate(plan, window.first);
  if (!plan.restsFrom || !isInSeason(season, day)) return day;
  if (day > window.first && !isInSeason(season, window.first)) return window.first;
  while (day < window.first && isInSeason(season, day)) day = dateAfter(day, plan);
  return day;
}

/** Puts a plan to rest once its rhythm leaves the season, and mends its rest when the season or the plan changes. */
export async function followSeason(tx: Tx, deps: Deps, plan: PlanRow, calendar: Calendar): Promise<PlanRow> {
  const { window, visits } = calendar;
  const { restsFrom, nextDate } = plan;
  // Its first date has passed unbooked, or a visit of the old season has come back.
  if (restsFrom && (nextDate < window.first || nextDate < restsFrom))
    return followSeason(tx, deps, await savePlan(tx, plan, awake), calendar);
  if (!restsFrom && plan.status !== 'active') return plan;

  const from = restStart(plan, calendar);
  const span = wakeSpan(plan, from, calendar);
  if (!span) {
    if (!restsFrom) return plan;
    const isNews = plan.restsInWinter && (!calendar.season || plan.toldWakeDate !== null);
    if (isNews && plan.status === 'active') await tellCustomer(tx, deps, plan, 'planRestarted');
    return followSeason(tx, deps, await savePlan(tx, plan, { ...awake, nextDate: restsFrom }), calendar);
  }

  const isOnWeekday = plan.preferredWeekday === null || weekdayOf(nextDate) === plan.preferredWeekday;
  if (restsFrom && isOnWeekday && nextDate >= span.earliest && nextDate <= span.days.at(-1)!)
    return from === restsFrom ? plan : savePlan(tx, plan, { restsFrom: from });
  const formerWeekday = visits.length > 0 ? weekdayOf(from) : null;
  const wakesOn = await chooseWakeDate(tx, plan, { ...span, today: window.today, formerWeekday });
  return savePlan(tx, plan, { restsFrom: from, nextDate: wakesOn });
}

/** When the customer is to hear of her first date: two weeks before, and at once if it has changed since. */
export function wakeNoticeAt(plan: PlanRow, timeZone: string, now: Date) {
  if (plan.status !== 'active' || !plan.restsFrom || plan.toldWakeDate === plan.nextDate) return null;
  return plan.toldWakeDate ? now : instantOf(addDays(plan.nextDate, -noticeDaysAhead), timeZone, noticeHour);
}

export function tellFirstDate(tx: Tx, { jobs }: Deps, plan: PlanRow, kind: WakeNoticeKind, visits: Visit[]) {
  const notice = { kind, planId: plan.id, firstDate: nextVisitDate(plan, visits, plan.nextDate) };
  return jobs.enqueue(tx, { name: 'notify', payload: { userId: plan.customerId, notice } });
}

export async function tellOfWakingIfDue(
  tx: Tx,
  deps: Deps,
  plan: PlanRow,
  timeZone: string,
  visits: Visit[],
) {
  const now = deps.clock.now();
  const tellAt = wakeNoticeAt(plan, timeZone, now);
  if (!tellAt || tellAt > now) return plan;
  await tellFirstDate(tx, deps, plan, 'planWaking', visits);
  return savePlan(tx, plan, { toldWakeDate: plan.nextDate });
}
