import { addDays } from '@lawn/domain/services/days';
import { isSameSet } from '@lawn/domain/services/pricing';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { AuditAction } from '@lawn/domain/types/audit';
import type { ChangePlan, PausePlan, SkipVisit } from '@lawn/domain/types/plan';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { PlanNoticeKind } from '../../types/notices.ts';
import { orders } from '../../types/tables/orders.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { audit } from '../audit/audit.ts';
import { notFound } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { checkTotal, termsFor, timeZoneOf, usableCard } from '../orders/booking.ts';
import { settleMoney } from '../orders/settling/settleMoney.ts';
import { endPlans } from './endPlans.ts';
import { cardNeeded, planEnded, planPaused } from './failures.ts';
import { lockPlan, recentVisits, savePlan } from './lockPlan.ts';
import { checkUntil } from './pauses.ts';
import { active, agreedAt, paused } from './planStates.ts';
import { readPlan } from './planViews.ts';
import { checkWeekday } from './preferredWeekday.ts';
import { factsOf, reviewPlan } from './reviewPlan.ts';
import type { Visit } from './rhythm.ts';
import { rewind, skipVisit } from './skips.ts';
import { tellCustomer } from './tellCustomer.ts';
import { cancelVisits, putVisitsOnCard } from './visits.ts';

type Turn = { tx: Tx; deps: Deps; caller: Caller; plan: PlanRow; visits: Visit[] };
type PlanInput = ChangePlan & SkipVisit & PausePlan;
export type PlanAction = { audit: AuditAction; run(turn: Turn, input: PlanInput): Promise<unknown> };

/** What the office does for a customer is confirmed to them, since it may cancel no visit and so send nothing else. */
async function confirmIfByOffice({ tx, deps, caller, plan }: Turn, kind: PlanNoticeKind) {
  if (caller.role === 'agent') await tellCustomer(tx, deps, plan, kind);
}

async function recordYes(turn: Turn, totalCents: number) {
  const { tx, deps, caller, plan } = turn;
  const details = { totalCents, previousTotalCents: plan.totalCents };
  await audit(tx, caller, deps.clock.now(), { action: 'plan_price_agreed', details });
  await confirmIfByOffice(turn, 'planPriceAgreed');
}

/** The plan with the customer's choices. Naming the total agrees to it, and so does choosing other services. */
async function withChoices(turn: Turn, input: ChangePlan) {
  const { tx, deps, plan } = turn;
  const { services = plan.services, paymentMethodId = plan.paymentMethodId, expectedTotalCents } = input;
  const chosen = { ...plan, services, paymentMethodId };
  const facts = await factsOf(tx, chosen);
  if (input.paymentMethodId) usableCard(facts.card, timeZoneOf(facts), deps.clock.now());
  const hasNewServices = !isSameSet(services, plan.services);
  if (!hasNewServices && expectedTotalCents === undefined) return { chosen, facts };

  const terms = termsFor(facts, services);
  const acceptsRise = plan.proposedTotalCents !== null && terms.totalCents > plan.totalCents;
  // A rise is accepted only by naming its total.
  checkTotal(expectedTotalCents ?? (acceptsRise ? plan.totalCents : terms.totalCents), terms.totalCents);
  if (acceptsRise) await recordYes(turn, terms.totalCents);
  return { chosen: { ...chosen, services: terms.services, ...agreedAt(terms) }, facts };
}

async function resume(turn: Turn, input: ChangePlan) {
  const { tx, deps, caller, plan, visits } = turn;
  const { chosen, facts } = await withChoices(turn, input);
  if (!facts.card) throw cardNeeded();
  usableCard(facts.card, timeZoneOf(facts), deps.clock.now());
  termsFor(facts, chosen.services);
  await putVisitsOnCard(tx, deps, visits, caller, facts.card.id);
  // A visit that was never booked makes way for a new one on the same date, if that can still be booked.
  const declined = visits.filter((visit) => visit.status === 'payment_failed');
  const rhythm = await rewind(tx, plan, await cancelVisits(tx, deps, declined, 'system'));
  return savePlan(tx, plan, { ...chosen, ...active, ...rhythm, dueAt: deps.clock.now() });
}

/** A resting plan keeps its first date of spring, unless its new rhythm gives it another visit before the season closes. */
const datesAfterChange = ({ nextDate, restsFrom }: PlanRow, daysLater: number) =>
  restsFrom
    ? { restsFrom: [addDays(restsFrom, daysLater), nextDate].sort()[0] }
    : { nextDate: addDays(nextDate, daysLater) };

async function change(turn: Turn, input: ChangePlan) {
  const { tx, deps, caller, plan, visits } = turn;
  const resumes = plan.pauseReason === 'card_declined' && input.paymentMethodId;
  const changed = resumes ? await resume(turn, input) : (await withChoices(turn, input)).chosen;
  if (!resumes && input.paymentMethodId && input.paymentMethodId !== plan.paymentMethodId) {
    await putVisitsOnCard(tx, deps, visits, caller, input.paymentMethodId);
  }
  const {
    everyWeeks = plan.everyWeeks,
    preferredWeekday = plan.preferredWeekday,
    restsInWinter = plan.restsInWinter,
  } = input;
  if (preferredWeekday !== plan.preferredWeekday) await checkWeekday(tx, plan.yardId, preferredWeekday);
  const choices = { everyWeeks, preferredWeekday, restsInWinter };
  // The new rhythm counts from the last visit. A plan that has had none keeps its first date.
  const hasBegun = visits.some((visit) => visit.status !== 'payment_failed');
  const dates = datesAfterChange(changed, hasBegun ? 7 * (everyWeeks - plan.everyWeeks) : 0);
  await savePlan(tx, plan, { ...changed, ...choices, ...dates, dueAt: changed.dueAt && deps.clock.now() });
}

async function skip({ tx, deps, caller, plan, visits }: Turn, { serviceByDate }: SkipVisit) {
  if (plan.status === 'paused') throw planPaused();
  const window = serviceWindow(deps.clock.now(), timeZoneOf(await factsOf(tx, plan)));
  await skipVisit(tx, deps, plan, { by: caller, visits, window, serviceByDate });
}

async function pause(turn: Turn, { until = null }: PausePlan) {
  const { tx, deps, caller, plan, visits } = turn;
  if (plan.pauseReason === 'imported') return;
  const now = deps.clock.now();
  if (until) checkUntil(until, serviceWindow(now, timeZoneOf(await factsOf(tx, plan))));
  const isKept = (visit: Visit) =>
    until !== null && visit.serviceByDate >= until && visit.status !== 'payment_failed';
  const cancelled = await cancelVisits(
    tx,
    deps,
    visits.filter((visit) => !isKept(visit)),
    caller,
  );
  // Going back past a visit that stands could book its date twice.
  const rhythm = visits.some(isKept) ? {} : await rewind(tx, plan, cancelled);
  // A review sets the time to resume. The plan is due meanwhile, in case this request dies before that.
  const ending = { pausedUntil: until, dueAt: until ? now : null };
  await savePlan(tx, plan, { ...paused('requested', now), ...rhythm, ...ending, declinedOrderId: null });
  if (plan.pauseReason !== 'requested' || plan.pausedUntil !== until)
    await confirmIfByOffice(turn, 'planPaused');
}

async function end(turn: Turn) {
  const { tx, deps, caller, plan } = turn;
  await endPlans(tx, deps, eq(plans.id, plan.id), caller);
  await confirmIfByOffice(turn, 'planEnded');
}

export const planActions = {
  change: { audit: 'plan_changed', run: change },
  skip: { audit: 'plan_skipped', run: skip },
  pause: { audit: 'plan_paused', run: pause },
  resume: { audit: 'plan_resumed', run: resume },
  end: { audit: 'plan_ended', run: end },
} satisfies Record<string, PlanAction>;

export async function actOnPlan(
  deps: Deps,
  caller: Caller,
  planId: string,
  action: PlanAction,
  input: PlanInput = {},
) {
  await deps.db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) return;
    const plan = await lockPlan(tx, planId);
    if (plan?.customerId !== caller.customerId) throw notFound();
    if (plan.status === 'ended') throw planEnded();
    await action.run({ tx, deps, caller, plan, visits: await recentVisits(tx, planId) }, input);
    await audit(tx, caller, deps.clock.now(), { action: action.audit });
  });
  const owing = await deps.db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.planId, planId),
        or(eq(orders.status, 'cancelled'), isNotNull(orders.payBy)),
        isNotNull(orders.moneyUnresolvedSince),
      ),
    );
  await Promise.all(owing.map(({ id }) => settleMoney(deps, id)));
  await reviewPlan(deps, planId);
  return readPlan(deps, caller, planId);
}
