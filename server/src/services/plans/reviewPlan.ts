import { isCardExpired } from '@lawn/domain/services/paymentRules';
import { isInSeason } from '@lawn/domain/services/season';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import type { Season } from '@lawn/domain/types/season';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import { readSeason } from '../company/season.ts';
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
import { followPause, resumeTime } from './pauses.ts';
import { active, agreedAt, awake, paused } from './planStates.ts';
import { followWeekday } from './preferredWeekday.ts';
import { askIfDue, followPrice, nextAskAt } from './priceChanges.ts';
import { followSeason, tellOfWakingIfDue, wakeNoticeAt } from './rests.ts';
import { bookingTime, crowdedVisits, dateAfter, firstOpenDate, nextVisitDate, type Visit } from './rhythm.ts';
import { skipCancelledDates } from './skips.ts';
import { saveAndTell } from './tellCustomer.ts';
import { visitId } from './visitId.ts';
import { hasWorkOn, visitInSeason } from './visitInSeason.ts';
import { cancelVisits } from './visits.ts';

const whileBlockedMs = 3_600_000;

type Known = { visits: Visit[]; season: Season | null };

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

/** Follows the plan's weekday and the company's season. */
async function followCalendar(
  tx: Tx,
  deps: Deps,
  plan: PlanRow,
  facts: BookingFacts,
  { visits, season }: Known,
) {
  const {
    yard: { timeZone },
    catalog,
  } = facts;
  if (!timeZone) return plan;
  const window = serviceWindow(deps.clock.now(), timeZone);
  const calendar = { season, window, catalog, visits };
  const rested = await followSeason(tx, deps, await followWeekday(tx, plan, window.first), calendar);
  // A rest that was called off goes back to a date from before any change of weekday.
  return tellOfWakingIfDue(tx, deps, await followWeekday(tx, rested, window.first), timeZone, visits);
}

/** The plan's next review is when that date is to be booked, unless a notice is due first. */
function reviewFor(plan: PlanRow, date: Day, timeZone: string, now: Date) {
  const times = [bookingTime(date, timeZone), nextAskAt(plan, now), wakeNoticeAt(plan, timeZone, now)];
  return { dueAt: new Date(Math.min(...times.flatMap((time) => time?.getTime() ?? []))) };
}

/** Moves the plan past a date that is booked or has no work. If that takes it out of season, it is to rest at once. */
function movedPast(plan: PlanRow, date: Day, timeZone: string, { season }: Known, now: Date) {
  const moved = { nextDate: dateAfter(date, plan), ...awake };
  const willRest = plan.restsInWinter && !isInSeason(season, moved.nextDate);
  return {
    ...moved,
    ...(willRest ? { dueAt: now } : reviewFor({ ...plan, ...moved }, moved.nextDate, timeZone, now)),
  };
}

async function bookVisit(
  tx: Tx,
  deps: Deps,
  plan: PlanRow,
  facts: BookingFacts,
  known: Known,
  serviceByDate: Day,
) {
  await savePlan(tx, plan, {
    ...(plan.proposedTotalCents === null && agreedAt(termsFor(facts, plan.services))),
    ...movedPast(plan, serviceByDate, timeZoneOf(facts), known, deps.clock.now()),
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

async function bookIfDue(tx: Tx, deps: Deps, plan: PlanRow, facts: BookingFacts, known: Known) {
  const now = deps.clock.now();
  const { timeZone } = facts.yard;
  if (plan.status !== 'active' || !timeZone) {
    await savePlan(tx, plan, { dueAt: timeZone ? resumeTime(plan, timeZone) : null });
    return undefined;
  }
  const window = serviceWindow(now, timeZone);
  const serviceByDate = nextVisitDate(plan, known.visits, window.first);
  const bookAt = bookingTime(serviceByDate, timeZone);
  // Only time moves this on. A new rhythm counts from it, and a visit that is in its way now may be moved again.
  const nextDate = firstOpenDate(plan, window.first);

  if (orderWithPaymentDue(facts) && (bookAt <= now || plan.waitingSince)) {
    const blocked = { nextDate, dueAt: new Date(now.getTime() + whileBlockedMs) };
    if (plan.waitingSince) await savePlan(tx, plan, blocked);
    else await saveAndTell(tx, deps, plan, { ...blocked, waitingSince: now }, 'planPaymentDue');
  } else if (bookAt > now) {
    await savePlan(tx, plan, {
      nextDate,
      waitingSince: null,
      ...reviewFor(plan, serviceByDate, timeZone, now),
    });
  } else if (!hasWorkOn(facts.catalog, plan, serviceByDate)) {
    await savePlan(tx, plan, movedPast(plan, serviceByDate, timeZone, known, now));
  } else if (!facts.card || isCardExpired(facts.card, window.today)) {
    await saveAndTell(tx, deps, plan, { nextDate, ...paused('card_declined', now) }, 'planCardDeclined');
  } else {
    return bookVisit(tx, deps, plan, facts, known, serviceByDate);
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
  const resumed = await followPause(tx, withDates, deps.clock.now());
  const withCard = await followCard(tx, deps, resumed, visits);
  const facts = await factsOf(tx, withCard);
  const known = { visits, season: await readSeason(tx) };
  const offered = await followOffer(tx, deps, withCard, facts, visits);
  const placed = await bookIfDue(
    tx,
    deps,
    await followCalendar(tx, deps, offered, facts, known),
    facts,
    known,
  );
  return [...(placed ? [placed] : []), ...dropped.map(({ id }) => ({ orderId: id }))];
}

/** Brings a plan up to date with its visits, its card, today's prices and the clock. Running it twice does no harm. */
export async function reviewPlan(deps: Deps, planId: string) {
  for (const { orderId, lease } of await deps.db.transaction((tx) => review(tx, deps, planId))) {
    await settleMoney(deps, orderId, 'request', lease);
  }
}
