import { addDays, daysBetween } from '@lawn/domain/services/days';
import type { Day, Page } from '@lawn/domain/types/fields';
import type { Company } from './Company.ts';
import { findWakeDate, restsOn } from './seasons.ts';
import type { Home, Order, PlanWish } from './types.ts';

/** Why the office's list says that each plan waits, by its id. */
type Listed = Map<string, string>;

export async function readListed(company: Company): Promise<Listed> {
  const listed: Listed = new Map();
  for (let cursor: string | null = ''; cursor !== null;) {
    const path: string = `/office/plans?limit=100${cursor && `&cursor=${cursor}`}`;
    const page = await company.send<Page<{ id: string; reason: string }>>({
      method: 'GET',
      token: company.agentToken,
      path,
    });
    for (const { id, reason } of page?.items ?? []) listed.set(id, reason);
    cursor = page?.nextCursor ?? null;
  }
  return listed;
}

/** Being listed excuses a missing visit only for a cause that is real and that stops visits. A price rise does not. */
function isStopped(company: Company, home: Home, reason: string | undefined) {
  if (reason === 'unavailable') return company.offer.totalFor(home) === null;
  return (
    (reason === 'card_declined' || reason === 'payment_due') && company.world.bank.declining.has(home.id)
  );
}

/** What became of a visit that was due on that date, or undefined if it was dropped. */
function fateOf(company: Company, home: Home, plan: PlanWish, due: Day, listed: Listed) {
  const visits = [...company.orders.values()].filter(
    (order) => order.planId === plan.id && order.status !== 'cancelled',
  );
  const isNear = (day: Day | null | undefined) => !!day && Math.abs(daysBetween(day, due)) <= 3;
  if (visits.some((order) => order.planDate === due && order.status !== 'payment_failed')) return 'booked';
  if (plan.skipped.has(due)) return 'skipped';
  if (plan.isPaused) return 'paused by its customer';
  if (plan.pause && due < plan.pause.until) return 'paused until later';
  if (restsOn(company, plan, due)) return 'resting';
  if (isStopped(company, home, listed.get(plan.id))) return 'listed for the office';
  const daysOf = (order: Order) => [
    order.serviceByDate,
    order.plannedDate,
    company.doingsOf(order.number).doneOn,
  ];
  if (visits.flatMap(daysOf).some(isNear)) return 'replaced by a visit within three days';
  return [...plan.skipped.keys()].some(isNear) ? 'skipped' : undefined;
}

const isPaused = ({ today }: Company, plan: PlanWish) => plan.isPaused || today < (plan.pause?.until ?? '');

function checkToldOf(company: Company, home: Home, plan: PlanWish, listed: Listed) {
  const reason = listed.get(plan.id);
  const totalCents = company.offer.totalFor(home);
  if (!isStopped(company, home, reason)) plan.heardItStopped = false;
  else if (!plan.heardItStopped && !isPaused(company, plan))
    company.fail(home, `her plan stopped (${reason}), and she has not heard`);

  if (totalCents === null || totalCents <= plan.mostAgreedCents || isPaused(company, plan)) return;
  if (!reason) company.fail(home, 'her price has risen, and her plan is not listed');
  else if (reason === 'price_rise' && plan.askedCents !== totalCents)
    company.fail(home, `her price has risen to ${totalCents}, and she was not asked`);
}

/** At the end of the last day on which a date can be booked, its visit must be accounted for. */
export async function checkDueVisits(company: Company, listed: Listed) {
  for (const home of company.homes.values()) {
    const { plan } = home;
    if (!plan) continue;
    checkToldOf(company, home, plan, listed);
    const isHeldUp = isPaused(company, plan) || isStopped(company, home, listed.get(plan.id));
    plan.wasInterrupted ||= isHeldUp;
    const isResting = restsOn(company, plan, plan.nextDue) && plan.nextDue !== plan.firstDate;
    if (isResting && !(await findWakeDate(company, home, plan, isHeldUp))) continue;
    if (plan.nextDue > company.day(2)) continue;
    const fate = fateOf(company, home, plan, plan.nextDue, listed);
    if (fate) company.count(`due visits ${fate}`);
    else
      company.fail(
        home,
        `the visit due ${plan.nextDue} is not booked, skipped or rightly listed (${listed.get(plan.id) ?? 'unlisted'})`,
      );
    plan.nextDue = addDays(plan.nextDue, 7 * plan.everyWeeks);
  }
}

/** An overdue visit could come today at the soonest, so it is not wanted if another of its plan has just been done. */
function wasOvertaken(company: Company, dropped: Order) {
  const wasJustDone = ({ planId, number }: Order) =>
    planId === dropped.planId && (company.doingsOf(number).doneOn ?? '') >= company.day(-3);
  return dropped.serviceByDate < company.today && [...company.orders.values()].some(wasJustDone);
}

/** No skipped visit returns, none costs more than she agreed, and none is cancelled unasked without cause. */
export async function checkPlanVisits(company: Company) {
  for (const order of company.open()) {
    const home = company.homeOf(order);
    const { plan } = home;
    const fail = (problem: string) => company.fail(home, `order ${order.number} ${problem}`);
    const { isCancelWanted, wasDeclined } = company.doingsOf(order.number);
    const isDropped = order.status === 'cancelled' && !isCancelWanted && !wasDeclined;
    if (isDropped) company.count('visits cancelled unasked');
    if (isDropped && !order.planId) fail('was cancelled unasked');
    if (!plan || order.planId !== plan.id) continue;

    if (order.status !== 'cancelled' && order.number >= (plan.skipped.get(order.planDate!) ?? Infinity))
      fail(`brings back ${order.planDate}, which she skipped`);
    const { planDate } = order;
    if (planDate && planDate !== plan.firstDate && restsOn(company, plan, planDate))
      fail(`is for ${planDate}, when her plan rests`);
    if (planDate && plan.pause && planDate < plan.pause.until && order.number >= plan.pause.fromNumber)
      fail(`is for ${planDate}, within her pause`);
    if (order.totalCents > Math.max(plan.mostAgreedCents, company.doingsOf(order.number).agreedCents ?? 0))
      fail(`costs ${order.totalCents}, which she never agreed to`);
    if (
      isDropped &&
      !wasOvertaken(company, order) &&
      !fateOf(company, home, plan, order.serviceByDate, await readListed(company))
    )
      fail('was cancelled unasked');
  }
}
