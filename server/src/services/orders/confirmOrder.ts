import { isSameSet, type AgreedPrice } from '@lawn/domain/services/pricing';
import type { ConfirmOrder } from '@lawn/domain/types/orderRequests';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { SaleSource } from '../../types/processor.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { audit } from '../audit/audit.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { replaceBadDefault } from '../cards/savedCards.ts';
import { leadDaysFor } from '../company/companyRules.ts';
import { isRepeat, pointKeyAt, recordIdOf } from '../http/idempotency.ts';
import { beginSale } from '../payments/calls.ts';
import { readMoney } from '../payments/money.ts';
import { slotAgain } from './assignments.ts';
import {
  checkInSeason,
  checkNothingIsDue,
  checkTotal,
  datesFor,
  readBookingFacts,
  termsFor,
  termsOfWork,
  timeZoneOf,
  usableCard,
  type BookingFacts,
  type Work,
} from './booking.ts';
import { insertOrder, lockOrder, saveOrder } from './changeOrder.ts';
import { dropDeclinedTwins } from './declinedTwins.ts';
import { answerForSale } from './payOrder.ts';
import { leaseFrom, type Lease } from './settling/moneyTurn.ts';
import { settleMoney } from './settling/settleMoney.ts';

type Booking = Pick<ConfirmOrder, 'services' | 'serviceByDate' | 'expectedTotalCents'> & {
  id: string;
  byUserId: string | null;
  plan?: { id: string; source: SaleSource };
  agreed?: AgreedPrice;
  quoteId?: string;
  leadDays?: number;
  /** Booked in place of the menu's lines for `services`. */
  work?: Work;
};

/** An order saved with its pending hold. Pass it to `settleMoney` once the transaction has committed. */
export type Placed = { orderId: string; lease?: Lease };

/** Checks a booking and writes its order. The customer must be locked, and `facts` read since. */
export async function placeOrder(tx: Tx, deps: Deps, facts: BookingFacts, booking: Booking): Promise<Placed> {
  const { id, plan, serviceByDate } = booking;
  const now = deps.clock.now();
  const place = { timeZone: timeZoneOf(facts), planId: plan?.id ?? null };
  const card = usableCard(facts.card, place.timeZone, now);
  const dates = datesFor(serviceByDate, place, now, booking.leadDays);
  const terms = booking.work
    ? termsOfWork(facts, booking.work)
    : termsFor(facts, booking.services, booking.agreed);
  if (!booking.work && plan?.source !== 'recurring') checkInSeason(facts, booking.services, serviceByDate);
  checkNothingIsDue(facts);
  checkTotal(booking.expectedTotalCents, terms.totalCents);

  const order = {
    ...place,
    ...dates,
    ...terms,
    id,
    customerId: facts.yard.ownerId,
    yardId: facts.yard.id,
    quoteId: booking.quoteId ?? null,
    planDate: plan ? serviceByDate : null,
    paymentMethodId: card.id,
    createdAt: now,
  };
  // A plan's later visit is held only on the evening before its day. It is searched for first, since a plan that
  // came out of a backup books again what it had booked since.
  if (plan?.source === 'recurring') {
    await insertOrder(tx, { ...order, status: 'scheduled', moneyKnownIn: null }, booking.byUserId);
    await slotAgain(tx, deps, [id]);
    return { orderId: id };
  }

  const lease = leaseFrom(now);
  const sale = {
    orderId: id,
    kind: 'service',
    amountCents: terms.totalCents,
    source: plan?.source ?? null,
  } as const;
  await insertOrder(
    tx,
    { ...order, ...lease, status: 'pending_payment', moneyUnresolvedSince: now },
    booking.byUserId,
  );
  const call = await beginSale(tx, { payments: [], refunds: [] }, sale, card, now);
  return { orderId: id, lease: { call, until: lease.moneyLeasedUntil } };
}

/** Takes up the same booking where it still waits for its hold, so that trying again never makes a second order. */
export async function resumePending(tx: Tx, deps: Deps, facts: BookingFacts, input: ConfirmOrder) {
  const pending = facts.unpaid.find(
    (order) =>
      order.status === 'pending_payment' &&
      order.yardId === input.yardId &&
      order.serviceByDate === input.serviceByDate &&
      isSameSet(order.services, input.services),
  );
  if (!pending) return undefined;
  const order = await lockOrder(tx, pending.id);
  const card = usableCard(facts.card, order.timeZone, deps.clock.now());
  checkTotal(input.expectedTotalCents, order.totalCents);
  return order.status === 'pending_payment' ? saveOrder(tx, order, { paymentMethodId: card.id }) : order;
}

/**
 * Locks the customer, clears away an earlier try that was declined, and reads what a booking needs.
 * A repeated request gets the id of what it made instead.
 */
export async function beginBooking(tx: Tx, deps: Deps, caller: Caller, input: ConfirmOrder) {
  const { customerId } = caller;
  const { yardId, paymentMethodId, services } = input;
  if (await isRepeat(tx, caller)) return { madeId: await recordIdOf(tx, caller) };
  await lockCustomer(tx, customerId);
  const facts = await readBookingFacts(tx, { customerId, yardId, cardId: paymentMethodId });
  await dropDeclinedTwins(tx, deps, facts.declined, { services, isNewPlan: 'everyWeeks' in input });
  if (facts.card?.isDefault === false)
    await replaceBadDefault(tx, customerId, paymentMethodId, deps.clock.now());
  return { facts };
}

/** Whoever asked for a plan, got no answer and then books its first visit alone no longer wants the plan. */
async function leaveNewPlan(tx: Tx, deps: Deps, order: OrderRow) {
  const { planId } = order;
  if (!planId || (await readMoney(tx, order.id)).payments[0]?.source === 'recurring') return;
  await saveOrder(tx, order, { planId: null, planDate: null });
  await deps.jobs.enqueue(tx, { name: 'endPlan', payload: { planId } });
}

export async function confirmOrder(deps: Deps, caller: Caller, input: ConfirmOrder) {
  const { orderId, lease } = await deps.db.transaction(async (tx): Promise<Placed> => {
    const { madeId, facts } = await beginBooking(tx, deps, caller, input);
    if (!facts) return { orderId: madeId };
    const resumed = await resumePending(tx, deps, facts, input);
    if (resumed) {
      await leaveNewPlan(tx, deps, resumed);
      await pointKeyAt(tx, caller, resumed.id);
      return { orderId: resumed.id };
    }
    const placed = await placeOrder(tx, deps, facts, {
      ...input,
      id: caller.requestKey.id,
      byUserId: caller.userId,
      leadDays: await leadDaysFor(tx, caller),
    });
    const details = { totalCents: input.expectedTotalCents };
    await audit(tx, caller, deps.clock.now(), { action: 'order_booked', orderId: placed.orderId, details });
    return placed;
  });
  await settleMoney(deps, orderId, 'payingCustomer', lease);
  return answerForSale(deps, caller, orderId, 'service');
}
