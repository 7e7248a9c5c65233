import { addDays, dayAt } from '@lawn/domain/services/days';
import type { ServiceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, gt, gte, lt, ne, sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import { readSeason } from '../company/season.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { lockOrder } from '../orders/changeOrder.ts';
import { prepared } from '../sql/prepared.ts';
import { visitChanged, visitStarted } from './failures.ts';
import { savePlan } from './lockPlan.ts';
import { areTooNear, comingVisits, isUnstarted, type Visit } from './rhythm.ts';

type Skip = { by: Caller; visits: Visit[]; window: ServiceWindow; serviceByDate?: Day };

/** Skips the visit that is due by that date, or with none named the soonest that has not started. */
export async function skipVisit(
  tx: Tx,
  deps: Deps,
  plan: PlanRow,
  { by, visits, window, serviceByDate }: Skip,
) {
  const visit = comingVisits(plan, visits, window, await readSeason(tx)).find((coming) =>
    serviceByDate ? coming.serviceByDate === serviceByDate : coming.status !== 'in_progress',
  );
  if (!visit) {
    if (serviceByDate && plan.skippedDates.includes(serviceByDate)) return;
    throw visits.some((done) => done.serviceByDate === serviceByDate) ? visitStarted() : visitChanged();
  }
  if (visit.orderId) {
    // Starting or moving a job does not lock its plan.
    const order = await lockOrder(tx, visit.orderId);
    if (order.serviceByDate !== visit.serviceByDate) throw visitChanged();
    if (isUnstarted(order)) await cancelOrder(tx, deps, order, { by });
    else if (order.status !== 'cancelled') throw visitStarted();
  }
  const stillMatter = plan.skippedDates.filter((day) => day > addDays(window.today, -7));
  await savePlan(tx, plan, { skippedDates: [...new Set([...stillMatter, visit.serviceByDate])].sort() });
}

const selectCancelledMoves = prepared('select_cancelled_moves', (db) =>
  db
    .select({ day: orders.serviceByDate })
    .from(orders)
    .where(
      and(
        eq(orders.planId, sql.placeholder('planId')),
        eq(orders.status, 'cancelled'),
        ne(orders.planDate, orders.serviceByDate),
        gte(orders.serviceByDate, sql.placeholder('from')),
      ),
    ),
);

/** Cancelling a visit that had been moved skips the date that it was moved to, which the rhythm would otherwise fill. */
export async function skipCancelledDates(tx: Tx, plan: PlanRow, now: Date) {
  const cancelled = await selectCancelledMoves(tx, { planId: plan.id, from: addDays(dayAt(now, 'UTC'), -2) });
  const days = new Set([...plan.skippedDates, ...cancelled.map(({ day }) => day)]);
  return days.size === plan.skippedDates.length
    ? plan
    : savePlan(tx, plan, { skippedDates: [...days].sort() });
}

/**
 * Rewinds the plan's next date to the first visit just cancelled, so that resuming in time books those visits again. A
 * later visit that had been cancelled separately counts as skipped.
 */
export async function rewind(tx: Tx, plan: PlanRow, cancelled: Visit[]) {
  const nextDate = cancelled.reduce(
    (day, { planDate }) => (planDate && planDate < day ? planDate : day),
    plan.nextDate,
  );
  const passed = await tx
    .select({ planDate: orders.planDate })
    .from(orders)
    .where(
      and(
        eq(orders.planId, plan.id),
        eq(orders.status, 'cancelled'),
        gt(orders.planDate, nextDate),
        lt(orders.planDate, plan.nextDate),
      ),
    );
  // A visit cancelled because another was moved close to it is not a skip.
  const isUnwanted = (day: Day) =>
    !cancelled.some((visit) => visit.planDate === day || areTooNear(visit.serviceByDate, day));
  const unwanted = passed.flatMap(({ planDate }) => planDate ?? []).filter(isUnwanted);
  return { nextDate, skippedDates: [...new Set([...plan.skippedDates, ...unwanted])].sort() };
}
