import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { isSameSet } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { plans } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { prepared } from '../sql/prepared.ts';
import { jsonListOf, jsonOf } from '../sql/sqlJson.ts';
import { cancelOrder } from './cancelOrder.ts';
import { lockOrder } from './changeOrder.ts';
import { isUnfinishedJob } from './openOrders.ts';

type Twin = { id: string; services: ServiceCode[] };
type PlanTwin = Twin & { hasBegun: boolean };
type Declined = { orders: Twin[]; plans: PlanTwin[] };

const yardId = sql.placeholder('yardId');

const selectDeclined = prepared('select_declined_at_yard', (db) =>
  db
    .select({
      orders: jsonListOf(jsonOf<Twin>({ id: sql`orders.id`, services: sql`orders.services` }), {
        from: orders,
        // This condition must match the partial indexes on `orders.yard_id`.
        where: sql`orders.yard_id = yards.id and (
          orders.status = 'payment_failed'
          or (${isUnfinishedJob} and orders.pay_by is not null)
        )`,
        orderBy: sql`orders.number`,
      }),
      plans: jsonListOf(
        jsonOf<PlanTwin>({
          id: sql`plans.id`,
          services: sql`plans.services`,
          hasBegun: sql`exists (
            select from orders where orders.plan_id = plans.id and orders.status not in ('payment_failed', 'cancelled')
          )`,
        }),
        {
          from: plans,
          where: sql`plans.yard_id = yards.id and plans.pause_reason = 'card_declined'`,
          orderBy: sql`plans.created_at`,
        },
      ),
    })
    .from(yards)
    .where(and(eq(yards.id, yardId), eq(yards.ownerId, sql.placeholder('customerId')))),
);

/** What a declined card has left waiting at a yard. */
export const readDeclined = async (tx: Tx, at: Pick<OrderRow, 'customerId' | 'yardId'>): Promise<Declined> =>
  (await selectDeclined(tx, at))[0] ?? { orders: [], plans: [] };

type Job = { services: ServiceCode[]; isNewPlan?: boolean; paying?: Pick<OrderRow, 'id' | 'planId'> };

/**
 * Whoever books or pays for a job again has given up on the try that was declined. That one could still be paid,
 * and the job would be done twice. The customer must be locked.
 */
export async function dropDeclinedTwins(tx: Tx, deps: Deps, declined: Declined, job: Job) {
  const { paying, isNewPlan = false } = job;
  const isTwin = ({ id, services }: Twin) =>
    id !== paying?.id && id !== paying?.planId && isSameSet(services, job.services);

  for (const { id } of declined.orders.filter(isTwin)) {
    const order = await lockOrder(tx, id);
    const isUnpaidJob = order.payBy !== null && unstartedStatuses.includes(order.status);
    if (order.status === 'payment_failed' || isUnpaidJob)
      await cancelOrder(tx, deps, order, { by: 'system' });
  }
  for (const { id, hasBegun } of declined.plans.filter(isTwin)) {
    // A new plan reuses a declined plan that never began, and ends one that did. A single booking ends only a plan
    // that never began.
    const isReplaced = isNewPlan ? hasBegun : !hasBegun;
    if (isReplaced) await deps.jobs.enqueue(tx, { name: 'endPlan', payload: { planId: id } });
  }
}
