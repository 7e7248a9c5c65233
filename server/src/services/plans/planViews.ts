import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { PageQuery } from '@lawn/domain/types/fields';
import type { Plan } from '@lawn/domain/types/plan';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { readSeason } from '../company/season.ts';
import { found } from '../http/failures.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { recentVisits } from './lockPlan.ts';
import { comingVisits } from './rhythm.ts';
import { hasWorkOn } from './visitInSeason.ts';

/** To select beside `plans`: the order that must be paid before an active plan books again. */
export const owingOrderId = sql<string | null>`(
  select orders.id from orders
  where plans.status = 'active' and plans.waiting_since is not null
    and orders.customer_id = plans.customer_id and orders.payment_due_cents > 0
  order by orders.created_at limit 1
)`;

async function datesOf({ db, clock }: Deps, plan: PlanRow, timeZone: string | null) {
  const window = timeZone === null ? null : serviceWindow(clock.now(), timeZone);
  const willBook = plan.status === 'active' || plan.pauseReason === 'imported' || plan.pausedUntil !== null;
  const catalog = await readCatalog(db);
  const coming = comingVisits(
    plan,
    await recentVisits(db, plan.id),
    willBook ? window : null,
    await readSeason(db),
  );
  const visits = coming.filter(
    ({ orderId, serviceByDate }) => orderId !== null || hasWorkOn(catalog, plan, serviceByDate),
  );
  const isResting = plan.status === 'active' && plan.restsFrom !== null;
  return {
    visits,
    wakesOn: isResting ? (visits.find(({ orderId }) => orderId === null)?.serviceByDate ?? null) : null,
    skippedDates:
      window && plan.status !== 'ended' ? plan.skippedDates.filter((day) => day >= window.today) : [],
  };
}

async function selectPlans(deps: Deps, { customerId }: Caller, which: SQL | undefined, limit: number) {
  const rows = await deps.db
    .select({ plan: plans, timeZone: yards.timeZone, owingId: owingOrderId })
    .from(plans)
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .where(and(eq(plans.customerId, customerId), which))
    .orderBy(desc(plans.createdAt), desc(plans.id))
    .limit(limit);
  const views: Plan[] = [];
  for (const { plan, timeZone, owingId } of rows) {
    views.push({
      ...plan,
      ...(await datesOf(deps, plan, timeZone)),
      owingOrderId: owingId,
      createdAt: plan.createdAt.toISOString(),
    });
  }
  return views;
}

export const readPlan = async (deps: Deps, caller: Caller, id: string) =>
  found((await selectPlans(deps, caller, eq(plans.id, id), 1))[0]);

const positionSchema = z.tuple([z.iso.datetime(), z.uuid()]);

export async function listPlans(deps: Deps, caller: Caller, query: PageQuery) {
  const before = readCursor(query, positionSchema);
  const older = before && sql`(${plans.createdAt}, ${plans.id}) < (${before[0]}, ${before[1]})`;
  return toPage(await selectPlans(deps, caller, older, query.limit + 1), query, (plan) => [
    plan.createdAt,
    plan.id,
  ]);
}
