import type { PageQuery } from '@lawn/domain/types/fields';
import type { WaitingPlan, WaitReason } from '@lawn/domain/types/waitingPlan';
import { and, count, countDistinct, eq, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { plans } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { owingOrderId } from '../plans/planViews.ts';
import { columnsOf } from '../sql/sqlJson.ts';

const isImported = eq(plans.pauseReason, 'imported');

/** An imported plan books nothing until its customer gives a card and a yes, so the office has to find them. */
export const hasWaitingPlan = sql`${users.id} in (select ${plans.customerId} from ${plans} where ${isImported})`;

const since = sql`coalesce(${plans.waitingSince}, ${plans.proposedAt})`.mapWith(plans.proposedAt);
const reason = sql<WaitReason>`case
  when ${plans.pauseReason} is not null then ${plans.pauseReason}
  when ${owingOrderId} is not null then 'payment_due'
  when ${plans.proposedAt} is not null then 'price_rise'
end`;
const isWaiting = and(isNotNull(since), isNotNull(reason));

/** These come last, since they need nothing of the office and are often the oldest. */
const isRequested = sql`(${plans.pauseReason} is not distinct from 'requested')`;

const positionSchema = z.tuple([z.boolean(), z.iso.datetime(), z.uuid()]);

export async function listWaitingPlans(db: Queryable, query: PageQuery & { reason?: WaitReason }) {
  const after = readCursor(query, positionSchema);
  const rows = await db
    .select({
      ...columnsOf(
        plans,
        'id',
        'services',
        'everyWeeks',
        'totalCents',
        'proposedTotalCents',
        'askedCount',
        'pausedUntil',
      ),
      customer: columnsOf(users, 'id', 'name', 'phone'),
      street: yards.line1,
      owingOrderId,
      reason,
      since,
    })
    .from(plans)
    .innerJoin(users, eq(users.id, plans.customerId))
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .where(
      and(
        isWaiting,
        query.reason && eq(reason, query.reason),
        after && sql`(${isRequested}, ${since}, ${plans.id}) > (${after[0]}, ${after[1]}, ${after[2]})`,
      ),
    )
    .orderBy(isRequested, since, plans.id)
    .limit(query.limit + 1);
  const items = rows.map((row): WaitingPlan => ({ ...row, since: row.since.toISOString() }));
  return toPage(items, query, (plan) => [plan.reason === 'requested', plan.since, plan.id]);
}

export async function countWaitingPlans(db: Queryable) {
  const [imported] = await db
    .select({ customers: countDistinct(plans.customerId) })
    .from(plans)
    .where(isImported);
  const each = await db
    .select({ reason, plans: count() })
    .from(plans)
    .where(isWaiting)
    .groupBy(sql`1`);
  return {
    waitingCustomers: imported?.customers ?? 0,
    plansByReason: Object.fromEntries(each.map((row) => [row.reason, row.plans])),
  };
}
