import type { CreatePlan } from '@lawn/domain/types/plan';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { plans } from '../../types/tables/plans.ts';
import { audit } from '../audit/audit.ts';
import { found } from '../http/failures.ts';
import { pointKeyAt } from '../http/idempotency.ts';
import { termsFor } from '../orders/booking.ts';
import { saveOrder } from '../orders/changeOrder.ts';
import { beginBooking, placeOrder, resumePending, type Placed } from '../orders/confirmOrder.ts';
import { answerForSale } from '../orders/payOrder.ts';
import { settleMoney } from '../orders/settling/settleMoney.ts';
import { recentVisits } from './lockPlan.ts';
import { active, agreedAt, awake } from './planStates.ts';
import { readPlan } from './planViews.ts';
import { checkWeekday } from './preferredWeekday.ts';
import { reviewPlan } from './reviewPlan.ts';
import { dateAfter } from './rhythm.ts';
import { cancelVisits } from './visits.ts';

const neverHadAVisit = sql`not exists (
  select from orders where orders.plan_id = plans.id and orders.status not in ('payment_failed', 'cancelled')
)`;

/** Trying again after a decline takes up the plan that never began, so that no ended one is left beside it. */
async function startPlan(tx: Tx, deps: Deps, terms: Omit<typeof plans.$inferInsert, 'status'>) {
  const [declined] = await tx
    .select({ id: plans.id })
    .from(plans)
    .where(and(eq(plans.yardId, terms.yardId), eq(plans.pauseReason, 'card_declined'), neverHadAVisit));
  const id = declined?.id ?? randomUUID();
  const plan = { ...terms, ...active, ...awake, skippedDates: [] };
  await tx
    .insert(plans)
    .values({ id, ...plan })
    .onConflictDoUpdate({ target: plans.id, set: plan });
  if (declined) await cancelVisits(tx, deps, await recentVisits(tx, id), 'system');
  return id;
}

/** Gives the visit that this request booked or took up, which is also what its repeats answer for. */
async function writePlan(tx: Tx, deps: Deps, caller: Caller, input: CreatePlan): Promise<Placed> {
  const {
    yardId,
    services,
    everyWeeks,
    paymentMethodId,
    serviceByDate,
    preferredWeekday = null,
    restsInWinter = true,
  } = input;
  const totalCents = input.expectedTotalCents;
  const now = deps.clock.now();
  const { madeId, facts } = await beginBooking(tx, deps, caller, input);
  if (!facts) return { orderId: madeId };
  await checkWeekday(tx, yardId, preferredWeekday);
  const resumed = await resumePending(tx, deps, facts, input);
  if (resumed) await pointKeyAt(tx, caller, resumed.id);
  const nextDate = dateAfter(serviceByDate, input);
  const choices = { paymentMethodId, everyWeeks, preferredWeekday, restsInWinter, nextDate, dueAt: now };
  if (resumed?.planId) {
    await tx.update(plans).set(choices).where(eq(plans.id, resumed.planId));
    return { orderId: resumed.id };
  }

  const terms = resumed ?? termsFor(facts, services);
  const planId = await startPlan(tx, deps, {
    customerId: caller.customerId,
    yardId,
    services: terms.services,
    ...agreedAt({ totalCents, lines: terms.lines }),
    ...choices,
    createdAt: now,
  });
  await audit(tx, caller, now, { action: 'plan_created', details: { totalCents, everyWeeks } });
  if (resumed) {
    await saveOrder(tx, resumed, { planId, planDate: serviceByDate });
    return { orderId: resumed.id };
  }
  const plan = { id: planId, source: 'recurring_first' } as const;
  return placeOrder(tx, deps, facts, { ...input, id: caller.requestKey.id, byUserId: caller.userId, plan });
}

/** Makes a plan with its first visit, and fails as a confirm does where that visit's card cannot be held. */
export async function createPlan(deps: Deps, caller: Caller, input: CreatePlan) {
  const { db } = deps;
  const { orderId, lease } = await db.transaction((tx) => writePlan(tx, deps, caller, input));
  const [visit] = await db.select({ planId: orders.planId }).from(orders).where(eq(orders.id, orderId));
  const planId = found(visit?.planId ?? undefined);
  await settleMoney(deps, orderId, 'payingCustomer', lease);
  await reviewPlan(deps, planId);
  const plan = await readPlan(deps, caller, planId);
  await answerForSale(deps, caller, orderId, 'service', { plan });
  return plan;
}
