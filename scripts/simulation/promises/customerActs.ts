import { addDays } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import type { Plan } from '@lawn/domain/types/plan';
import type { Dice } from '../Dice.ts';
import { isOver, isUnstarted, type Company } from './Company.ts';
import type { Home, Order } from './types.ts';

export function someWeekdays(dice: Dice, least: number, most: number) {
  const week = [0, 1, 2, 3, 4, 5, 6];
  return Array.from({ length: dice.between(least, most) }, () => dice.take(week)).sort();
}

const post = (company: Company, home: Home, what: string, path: string, body: Record<string, unknown> = {}) =>
  company.act(home, what, String(body.serviceByDate ?? ''), { method: 'POST', path, body });

/** Null where nothing can be booked for her now. */
function bookingFor(company: Company, home: Home, mostDaysAhead: number) {
  const expectedTotalCents = company.offer.totalFor(home);
  if (expectedTotalCents === null || company.world.bank.declining.has(home.id)) return null;
  const serviceByDate = company.day(company.dice.between(2, mostDaysAhead));
  return {
    yardId: home.yardId,
    services: home.services,
    paymentMethodId: home.cardId,
    serviceByDate,
    expectedTotalCents,
  };
}

export async function bookOnce(company: Company, home: Home) {
  const booking = bookingFor(company, home, company.dice.pick([3, 5, 14]));
  if (booking) await post(company, home, 'book', '/orders/confirm', booking);
}

export async function startPlan(company: Company, home: Home) {
  const booking = home.plan ? null : bookingFor(company, home, 8);
  const { dice, winter } = company;
  const everyWeeks = dice.pick([1, 1, 1, 1, 1, 2, 2, 3, 4]);
  if (!booking) return;
  const isWinter = winter !== null && company.day(2) >= winter.firstDay && company.day(2) < winter.opensOn;
  const waitsForSpring = isWinter && dice.chance(0.7);
  const restsInWinter = waitsForSpring || dice.chance(0.85);
  const { serviceByDate, ...choices } = { ...booking, everyWeeks };
  const plan = waitsForSpring
    ? await post(company, home, 'sign up for spring', '/plans/spring', choices)
    : await post(company, home, 'start plan', '/plans', { ...choices, serviceByDate, restsInWinter });
  if (!plan) return;
  home.plan = {
    id: plan.id,
    everyWeeks,
    nextDue: waitsForSpring ? addDays(winter.opensOn, -1) : serviceByDate,
    startedOn: company.today,
    isPaused: false,
    pause: null,
    restsInWinter,
    firstDate: waitsForSpring ? null : serviceByDate,
    toldWakeDate: null,
    wasInterrupted: false,
    skipped: new Map(),
    mostAgreedCents: booking.expectedTotalCents,
    askedCents: null,
    heardItStopped: false,
  };
}

async function openOrdersOf(company: Company, home: Home) {
  const hers = () => company.open().filter((order) => order.customerId === home.id);
  await company.readOrders(hers().map(({ number }) => number));
  return hers().filter((order) => !isOver(order) || order.paymentDueCents > 0);
}

const planVisitsOf = async (company: Company, home: Home) =>
  (await openOrdersOf(company, home)).filter((order) => order.planId === home.plan?.id && !isOver(order));

function giveUp(company: Company, home: Home, order: Order, nextNumber = company.nextNumber) {
  company.doingsOf(order.number).isCancelWanted = true;
  if (order.planId !== home.plan?.id) return;
  home.plan.skipped.set(order.serviceByDate, nextNumber).set(order.planDate!, nextNumber);
}

/** The date is the one on her screen, which may no longer be true. */
export async function skip(company: Company, home: Home, serviceByDate: Day) {
  const { plan } = home;
  if (!plan) return;
  const before = await planVisitsOf(company, home);
  const numberAtSkip = company.nextNumber;
  if (!(await post(company, home, 'skip', `/plans/${plan.id}/skip`, { serviceByDate }))) return;
  if (plan.skipped.has(serviceByDate) && !before.some((order) => order.serviceByDate === serviceByDate))
    return;

  const left = await planVisitsOf(company, home);
  const gone = before.filter(({ id }) => !left.some((order) => order.id === id));
  const named = before.find((order) => order.serviceByDate === serviceByDate);
  if (named && !gone.includes(named))
    company.fail(home, `skipped ${serviceByDate}, but order ${named.number} stands`);
  if (named) giveUp(company, home, named, numberAtSkip);
  else plan.skipped.set(serviceByDate, numberAtSkip);
}

/** She opens her plan, and skips one of its next visits at once or some hours later. */
export async function skipAVisit(company: Company, home: Home) {
  const { dice } = company;
  if (!home.plan || home.plan.isPaused) return;
  const plan = await company.send<Plan>({ method: 'GET', token: home.token, path: `/plans/${home.plan.id}` });
  const visit = plan?.visits[dice.pick([0, 0, 0, 1, 2])];
  if (!visit) return;
  const send = () => skip(company, home, visit.serviceByDate);
  if (dice.chance(0.3)) return company.later(dice.between(0, 1), send);
  await send();
  if (dice.chance(0.2)) await pause(company, home);
}

export async function pause(company: Company, home: Home) {
  const { plan } = home;
  if (!plan || plan.isPaused) return;
  const visits = await planVisitsOf(company, home);
  if (!(await post(company, home, 'pause', `/plans/${plan.id}/pause`))) return;
  Object.assign(plan, { isPaused: true, pause: null, wasInterrupted: true });
  for (const { number } of visits) company.doingsOf(number).isCancelWanted = true;

  async function resume() {
    if (home.plan !== plan) return;
    if (await post(company, home, 'resume', `/plans/${plan!.id}/resume`)) plan!.isPaused = false;
    else company.later(2, resume);
  }
  company.later(company.dice.pick([0, 0, 1, 3, 10]), resume);
}

/** Nobody resumes it. */
export async function pauseUntil(company: Company, home: Home) {
  const { plan } = home;
  if (!plan || plan.isPaused || (plan.pause && plan.pause.until > company.today)) return;
  const visits = await planVisitsOf(company, home);
  const pause = { until: company.day(company.dice.pick([1, 3, 6, 10, 20])), fromNumber: company.nextNumber };
  const request = { method: 'POST', path: `/plans/${plan.id}/pause`, body: { until: pause.until } } as const;
  if (!(await company.act(home, 'pause until', pause.until, request))) return;
  Object.assign(plan, { pause, wasInterrupted: true });
  for (const order of visits)
    if (order.serviceByDate < pause.until) company.doingsOf(order.number).isCancelWanted = true;
}

export async function endPlan(company: Company, home: Home) {
  if (!home.plan) return;
  const visits = await planVisitsOf(company, home);
  if (!(await post(company, home, 'end plan', `/plans/${home.plan.id}/end`))) return;
  for (const { number } of visits) company.doingsOf(number).isCancelWanted = true;
  home.plan = null;
  company.later(company.dice.between(0, 7), () => startPlan(company, home));
}

export async function changeDate(company: Company, home: Home) {
  const { dice } = company;
  const order = (await openOrdersOf(company, home)).find(isUnstarted);
  if (!order) return;
  const serviceByDate = company.day(dice.between(2, dice.pick([5, 14])));
  if (!(await post(company, home, 'change date', `/orders/${order.id}/reschedule`, { serviceByDate })))
    return;
  if (serviceByDate !== order.serviceByDate) company.doingsOf(order.number).delayedFrom = undefined;
  if (order.planId && dice.chance(0.3))
    await skip(company, home, dice.pick([serviceByDate, order.serviceByDate]));
  else if (dice.chance(0.2)) company.later(dice.between(0, 2), () => changeDate(company, home));
}

export async function cancel(company: Company, home: Home) {
  const order = (await openOrdersOf(company, home)).find(isUnstarted);
  if (order && (await post(company, home, 'cancel', `/orders/${order.id}/cancel`)))
    giveUp(company, home, order);
}

export async function agreeToPrice(company: Company, home: Home) {
  const { plan } = home;
  const expectedTotalCents = plan?.askedCents;
  if (!plan || !expectedTotalCents) return;
  const request = { method: 'PATCH', path: `/plans/${plan.id}`, body: { expectedTotalCents } } as const;
  if (!(await company.act(home, 'agree to price', String(expectedTotalCents), request))) return;
  plan.mostAgreedCents = Math.max(plan.mostAgreedCents, expectedTotalCents);
  plan.askedCents = null;
}

export async function avoidWeekdays(company: Company, home: Home) {
  const body = { avoidWeekdays: someWeekdays(company.dice, 0, 4) };
  const request = { method: 'PATCH', path: `/yards/${home.yardId}`, body } as const;
  if (await company.act(home, 'avoid weekdays', body.avoidWeekdays.join(), request))
    Object.assign(home, body);
}

async function payWithNewCard(company: Company, home: Home) {
  company.world.bank.declining.delete(home.id);
  home.cardId = (await post(company, home, 'add card', '/payment-methods', {
    nonce: 'fake-valid-nonce',
  }))!.id;
  const paymentMethodId = home.cardId;
  for (const { id, status, payBy, paymentDueCents, totalCents } of await openOrdersOf(company, home)) {
    if (!payBy && paymentDueCents === 0 && status !== 'payment_failed') continue;
    await post(company, home, 'pay', `/orders/${id}/pay`, {
      paymentMethodId,
      expectedTotalCents: paymentDueCents || totalCents,
    });
  }
  if (!home.plan) return;
  await company.act(home, 'new card for plan', '', {
    method: 'PATCH',
    path: `/plans/${home.plan.id}`,
    body: { paymentMethodId },
  });
}

/** Her bank declines everything until she adds another card. */
export async function loseCard(company: Company, home: Home) {
  const { declining } = company.world.bank;
  if (declining.has(home.id)) return;
  declining.add(home.id);
  company.story.add(home, 'her card stops working');
  company.later(company.dice.between(2, 12), () => payWithNewCard(company, home));
}
