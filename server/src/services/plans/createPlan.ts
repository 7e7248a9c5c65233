import type { CreatePlan } from '@lawn/domain/types/plan';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { plans } from '../../types/tables/plans.ts';
import { audit } from '../http/audit.ts';
import { found } from '../http/failures.ts';
import { pointIntentAt } from '../http/intents.ts';
import { timeZoneOf } from '../orders/booking.ts';
import { saveOrder } from '../orders/changeOrder.ts';
import { beginBooking, placeOrder, resumePending } from '../orders/confirmOrder.ts';
import type { Lease } from '../orders/moneyTurn.ts';
import { answerForSale } from '../orders/payOrder.ts';
import { settleMoney } from '../orders/settleMoney.ts';
import { endPlans } from './endPlans.ts';
import { readPlan } from './planViews.ts';
import { reviewPlan } from './reviewPlan.ts';
import { bookingTime, dateAfter } from './rhythm.ts';

const neverHadAVisit = sql`not exists (
  select from orders where orders.plan_id = plans.id and orders.status not in ('payment_failed', 'cancelled')
)`;

type Written = { planId: string; lease?: Lease };

async function writePlan(tx: Tx, deps: Deps, caller: Caller, input: CreatePlan): Promise<Written> {
  const { yardId, services, everyWeeks, paymentMethodId, serviceByDate } = input;
  const totalCents = input.expectedTotalCents;
  const now = deps.clock.now();
  const { madeId, facts } = await beginBooking(tx, deps, caller, input);
  if (!facts) return { planId: madeId };
  const resumed = await resumePending(tx, deps, facts, input);
  const nextDate = dateAfter(serviceByDate, input);
  const choices = { paymentMethodId, everyWeeks, nextDate, dueAt: bookingTime(nextDate, timeZoneOf(facts)) };
  if (resumed?.planId) {
    await tx.update(plans).set(choices).where(eq(plans.id, resumed.planId));
    await pointIntentAt(tx, caller, resumed.planId);
    return { planId: resumed.planId };
  }

  // Trying again with another card replaces the plan whose first visit was declined.
  await endPlans(
    tx,
    deps,
    and(eq(plans.yardId, yardId), eq(plans.pauseReason, 'card_declined'), neverHadAVisit),
    'system',
  );
  const planId = caller.intent.id;
  await tx.insert(plans).values({
    id: planId,
    customerId: caller.customerId,
    status: 'active',
    yardId,
    services,
    totalCents,
    ...choices,
    createdAt: now,
  });
  await audit(tx, caller, now, { action: 'plan_created', details: { totalCents, everyWeeks } });
  if (resumed) {
    await saveOrder(tx, resumed, { planId, planDate: serviceByDate });
    return { planId };
  }
  const plan = { id: planId, source: 'recurring_first' } as const;
  const { lease } = await placeOrder(tx, deps, facts, {
    ...input,
    id: randomUUID(),
    byUserId: caller.userId,
    plan,
  });
  return { planId, lease };
}

/** Makes a plan with its first visit, and fails as a confirm does where that visit's card cannot be held. */
export async function createPlan(deps: Deps, caller: Caller, input: CreatePlan) {
  const { db } = deps;
  const { planId, lease } = await db.transaction((tx) => writePlan(tx, deps, caller, input));
  const [firstVisit] = await db
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.planId, planId))
    .orderBy(orders.number)
    .limit(1);
  const orderId = found(firstVisit).id;
  await settleMoney(deps, orderId, 'payingCustomer', lease);
  await reviewPlan(deps, planId);
  const plan = await readPlan(deps, caller, planId);
  await answerForSale(deps, caller, orderId, 'service', { plan });
  return plan;
}
