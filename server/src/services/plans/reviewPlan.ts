import { isCardExpired } from '@lawn/domain/services/paymentRules';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import {
  orderWithPaymentDue,
  readBookingFacts,
  termsFor,
  timeZoneOf,
  totalIfOffered,
  type BookingFacts,
} from '../orders/booking.ts';
import { noticeJob } from '../orders/changeOrder.ts';
import { placeOrder, type Placed } from '../orders/confirmOrder.ts';
import { settleMoney } from '../orders/settling/settleMoney.ts';
import { lockPlan, recentVisits, savePlan } from './lockPlan.ts';
import { active, agreedAt, paused } from './planStates.ts';
import { askIfDue, followPrice, nextAskAt } from './priceChanges.ts';
import { bookingTime, crowdedVisits, dateAfter, nextVisitDate, type Visit } from './rhythm.ts';
import { skipCancelledDates } from './skips.ts';
import { saveAndTell } from './tellCustomer.ts';
import { visitId } from './visitId.ts';
import { hasWorkOn, visitInSeason } from './visitInSeason.ts';
import { cancelVisits } from './visits.ts';

const whileBlockedMs = 3_600_000;

export const factsOf = (tx: Tx, { customerId, yardId, paymentMethodId }: PlanRow) =>
  readBookingFacts(tx, { customerId, yardId, cardId: paymentMethodId });

const isDeclined = (visit: Visit) => visit.status === 'payment_failed' || visit.payBy !== null;

/** A declined visit pauses the plan, and paying for that visit resumes it on the card that worked. */
async function followCard(tx: Tx, deps: Deps, plan: PlanRow, visits: Visit[]) {
  const declined = visits.findLast(isDeclined);
  if (declined && plan.status === 'active') {
    const pause = { ...paused('card_declined', deps.clock.now()), declinedOrderId: declined.id };
    // The notice of an evening decline speaks for the plan too.
    if (declined.payBy) return savePlan(tx, plan, pause);
    // To its customer, a plan whose first visit was declined is a booking that did not go through.
    await deps.jobs.enqueue(tx, noticeJob({ id: declined.id, customerId: plan.customerId }, 'paymentFailed'));
    return savePlan(tx, plan, pause);
  }
  const retried = visits.find((visit) => visit.id === plan.declinedOrderId);
  if (!retried || isDeclined(retried) || retried.status === 'pending_payment') return plan;
  return savePlan(tx, plan, { ...active, paymentMethodId: retried.paymentMethodId });
}

/** A plan pauses while its yard or one of its services is not on offer, and restarts when they are again. */
async function followOffer(tx: Tx, deps: Deps, plan: PlanRow, facts: BookingFacts, visits: Visit[]) {
  const totalCents = totalIfOffered(facts, plan.services);
  if (totalCents === null) {
    return plan.status === 'active'
      ? saveAndTell(tx, deps, plan, paused('unavailable', deps.clock.now()), 'planUnavailable')
      : plan;
  }
  const offered =
    plan.pauseReason === 'unavailable'
      ? await followCard(tx, deps, await saveAndTell(tx, deps, plan, active, 'planRestarted'), visits)
      : plan;
  return askIfDue(tx, deps, await followPrice(tx, deps, offered, totalCents));
}

/** The plan's next review is at that time, unless a reminder is due first. */
function reviewAt(plan: PlanRow, time: Date, now: Date) {
  const askAt = nextAskAt(plan, now);
  return { dueAt: askAt && askAt < time ? askAt : time };
}

async function bookVisit(tx: Tx, deps: Deps, plan: PlanRow, facts: BookingFacts, serviceByDate: Day) {
  const nextDate = dateAfter(serviceByDate, plan);
  await savePlan(tx, plan, {
    ...(plan.proposedTotalCents === null && agreedAt(termsFor(facts, plan.services))),
    ...reviewAt(plan, bookingTime(nextDate, timeZoneOf(facts)), deps.clock.now()),
    nextDate,
    waitingSince: null,
  });
  return placeOrder(tx, deps, facts, {
    id: await visitId(tx, plan.id, serviceByDate),
    byUserId: null,
    plan: { id: plan.id, source: 'recurring' },
    serviceByDate,
    ...visitInSeason(facts, plan, serviceByDate),
  });
}

async function bookIfDue(tx: Tx, deps: Deps, plan: PlanRow, facts: BookingFacts, visits: Visit[]) {
  const now = deps.clock.now();
  const { timeZone } = facts.yard;
  if (plan.status !== 'active' || !timeZone) {
    await savePlan(tx, plan, { dueAt: null });
    return undefined;
  }
  const window = serviceWindow(now, timeZone);
  const serviceByDate = nextVisitDate(plan, visits, window.first);
  const bookAt = bookingTime(serviceByDate, timeZone);
  // Only time moves this on. A new rhythm counts from it, and a visit that is in its way now may be moved again.
  const nextDate = nextVisitDate({ ...plan, skippedDates: [] }, [], window.first);

  if (orderWithPaymentDue(facts) && (bookAt <= now || plan.waitingSince)) {
    const blocked = { nextDate, dueAt: new Date(now.getTime() + whileBlockedMs) };
    if (plan.waitingSince) await savePlan(tx, plan, blocked);
    else await saveAndTell(tx, deps, plan, { ...blocked, waitingSince: now }, 'planPaymentDue');
  } else if (bookAt > now) {
    await savePlan(tx, plan, { nextDate, waitingSince: null, ...reviewAt(plan, bookAt, now) });
  } else if (!hasWorkOn(facts.catalog, plan, serviceByDate)) {
    const after = dateAfter(serviceByDate, plan);
    await savePlan(tx, plan, { nextDate: after, ...reviewAt(plan, bookingTime(after, timeZone), now) });
  } else if (!facts.card || isCardExpired(facts.card, window.today)) {
    await saveAndTell(tx, deps, plan, { nextDate, ...paused('card_declined', now) }, 'planCardDeclined');
  } else {
    return bookVisit(tx, deps, plan, facts, serviceByDate);
  }
  return undefined;
}

/** The date of a visit that made way for another stays due, in case that other moves away again. */
function keepDatesOf(tx: Tx, plan: PlanRow, dropped: Visit[]) {
  const first = dropped.find(({ planDate, serviceByDate }) => planDate === serviceByDate);
  return first && first.serviceByDate < plan.nextDate
    ? savePlan(tx, plan, { nextDate: first.serviceByDate })
    : plan;
}

async function review(tx: Tx, deps: Deps, planId: string): Promise<Placed[]> {
  const locked = await lockPlan(tx, planId);
  if (!locked || locked.status === 'ended') return [];
  const recent = await recentVisits(tx, planId);
  const dropped = await cancelVisits(tx, deps, crowdedVisits(recent), 'system', 'visitTooNear');
  const visits = recent.filter((visit) => !dropped.includes(visit));

  const withDates = await skipCancelledDates(tx, await keepDatesOf(tx, locked, dropped), deps.clock.now());
  const withCard = await followCard(tx, deps, withDates, visits);
  const facts = await factsOf(tx, withCard);
  const placed = await bookIfDue(
    tx,
    deps,
    await followOffer(tx, deps, withCard, facts, visits),
    facts,
    visits,
  );
  return [...(placed ? [placed] : []), ...dropped.map(({ id }) => ({ orderId: id }))];
}

/** Brings a plan up to date with its visits, its card, today's prices and the clock. Running it twice does no harm. */
export async function reviewPlan(deps: Deps, planId: string) {
  for (const { orderId, lease } of await deps.db.transaction((tx) => review(tx, deps, planId))) {
    await settleMoney(deps, orderId, 'request', lease);
  }
}
