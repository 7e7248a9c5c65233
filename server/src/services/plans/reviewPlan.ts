import { isCardExpired } from '@lawn/domain/services/paymentRules';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { PauseReason } from '@lawn/domain/types/plan';
import { randomUUID } from 'node:crypto';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import {
  orderWithPaymentDue,
  readBookingFacts,
  totalIfOffered,
  type BookingFacts,
} from '../orders/booking.ts';
import { noticeJob } from '../orders/changeOrder.ts';
import { placeOrder, type Placed } from '../orders/confirmOrder.ts';
import { settleMoney } from '../orders/settleMoney.ts';
import { readMoney } from '../payments/money.ts';
import { lockPlan, recentVisits, savePlan } from './lockPlan.ts';
import { bookingTime, crowdedVisits, dateAfter, nextVisitDate, type Visit } from './rhythm.ts';
import { cancelVisits } from './visits.ts';

const whileBlockedMs = 3_600_000;

export const factsOf = (tx: Tx, { customerId, yardId, paymentMethodId }: PlanRow) =>
  readBookingFacts(tx, { customerId, yardId, cardId: paymentMethodId });

export const paused = (pauseReason: PauseReason) => ({ status: 'paused' as const, pauseReason, dueAt: null });
export const active = { status: 'active', pauseReason: null, declinedOrderId: null } as const;

type PlanNotice = 'planPriceRise' | 'planCardDeclined' | 'planUnavailable';

async function saveAndTell(tx: Tx, deps: Deps, plan: PlanRow, set: Partial<PlanRow>, kind: PlanNotice) {
  await deps.jobs.enqueue(tx, {
    name: 'notify',
    payload: { userId: plan.customerId, notice: { kind, planId: plan.id } },
  });
  return savePlan(tx, plan, set);
}

/** A declined visit pauses the plan, and paying for that visit resumes it on the card that worked. */
async function followCard(tx: Tx, deps: Deps, plan: PlanRow, visits: Visit[]) {
  const declined = visits.findLast((visit) => visit.status === 'payment_failed');
  if (declined && plan.status === 'active') {
    const pause = { ...paused('card_declined'), declinedOrderId: declined.id };
    const [sale] = (await readMoney(tx, declined.id)).payments;
    if (sale?.source === 'recurring') return saveAndTell(tx, deps, plan, pause, 'planCardDeclined');
    // To its customer, a plan whose first visit was declined is a booking that did not go through.
    await deps.jobs.enqueue(tx, noticeJob({ id: declined.id, customerId: plan.customerId }, 'paymentFailed'));
    return savePlan(tx, plan, pause);
  }
  const retried = visits.find((visit) => visit.id === plan.declinedOrderId);
  if (!retried || retried.status === 'payment_failed' || retried.status === 'pending_payment') return plan;
  return savePlan(tx, plan, { ...active, paymentMethodId: retried.paymentMethodId });
}

/** A lower total applies at once. A higher one is announced, and waits for the customer's yes. */
async function followPrice(tx: Tx, deps: Deps, plan: PlanRow, facts: BookingFacts) {
  const totalCents = totalIfOffered(facts, plan.services);
  if (totalCents === null) {
    return plan.status === 'active'
      ? saveAndTell(tx, deps, plan, paused('unavailable'), 'planUnavailable')
      : plan;
  }
  if (totalCents === (plan.proposedTotalCents ?? plan.totalCents)) return plan;
  // An imported plan has no agreed total until the customer starts it.
  if (totalCents <= plan.totalCents || plan.pauseReason === 'imported') {
    return savePlan(tx, plan, { totalCents, proposedTotalCents: null });
  }
  return saveAndTell(tx, deps, plan, { proposedTotalCents: totalCents }, 'planPriceRise');
}

async function bookIfDue(tx: Tx, deps: Deps, plan: PlanRow, facts: BookingFacts, visits: Visit[]) {
  const now = deps.clock.now();
  const { timeZone } = facts.yard;
  if (plan.status !== 'active' || !timeZone) {
    await savePlan(tx, plan, { dueAt: null });
    return undefined;
  }
  const window = serviceWindow(now, timeZone);
  const nextDate = nextVisitDate(plan, visits, window.first);
  const dueAt = bookingTime(nextDate, timeZone);

  if (dueAt > now) {
    await savePlan(tx, plan, { nextDate, dueAt });
  } else if (plan.proposedTotalCents !== null || orderWithPaymentDue(facts)) {
    await savePlan(tx, plan, { nextDate, dueAt: new Date(now.getTime() + whileBlockedMs) });
  } else if (!facts.card || isCardExpired(facts.card, window.today)) {
    await saveAndTell(tx, deps, plan, { nextDate, ...paused('card_declined') }, 'planCardDeclined');
  } else {
    const following = dateAfter(nextDate, plan);
    await savePlan(tx, plan, { nextDate: following, dueAt: bookingTime(following, timeZone) });
    return placeOrder(tx, deps, facts, {
      id: randomUUID(),
      byUserId: null,
      plan: { id: plan.id, source: 'recurring' },
      services: plan.services,
      serviceByDate: nextDate,
      expectedTotalCents: plan.totalCents,
    });
  }
  return undefined;
}

async function review(tx: Tx, deps: Deps, planId: string): Promise<Placed[]> {
  const locked = await lockPlan(tx, planId);
  if (!locked || locked.status === 'ended') return [];
  const recent = await recentVisits(tx, planId);
  const dropped = await cancelVisits(tx, deps, crowdedVisits(recent), 'system');
  const visits = recent.filter((visit) => !dropped.includes(visit));

  const withCard = await followCard(tx, deps, locked, visits);
  const facts = await factsOf(tx, withCard);
  const placed = await bookIfDue(tx, deps, await followPrice(tx, deps, withCard, facts), facts, visits);
  return [...(placed ? [placed] : []), ...dropped.map(({ id }) => ({ orderId: id }))];
}

/** Brings a plan up to date with its visits, its card, today's prices and the clock. Running it twice does no harm. */
export async function reviewPlan(deps: Deps, planId: string) {
  for (const { orderId, lease } of await deps.db.transaction((tx) => review(tx, deps, planId))) {
    await settleMoney(deps, orderId, 'request', lease);
  }
}
