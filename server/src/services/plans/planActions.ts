import { addDays } from '@lawn/domain/services/days';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { AuditAction } from '@lawn/domain/types/audit';
import type { ChangePlan } from '@lawn/domain/types/plan';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { audit } from '../http/audit.ts';
import { notFound } from '../http/failures.ts';
import { isRepeat } from '../http/intents.ts';
import { checkTotal, termsFor, timeZoneOf, usableCard } from '../orders/booking.ts';
import { settleMoney } from '../orders/settleMoney.ts';
import { endPlans } from './endPlans.ts';
import { cardNeeded, planEnded, planPaused } from './failures.ts';
import { lockPlan, recentVisits, savePlan } from './lockPlan.ts';
import { readPlan } from './planViews.ts';
import { active, factsOf, paused, reviewPlan } from './reviewPlan.ts';
import { dateAfter, nextVisitDate, type Visit } from './rhythm.ts';
import { cancelVisits } from './visits.ts';

type Turn = { tx: Tx; deps: Deps; caller: Caller; plan: PlanRow; visits: Visit[] };
export type PlanAction = { audit: AuditAction; run(turn: Turn, input: ChangePlan): Promise<unknown> };

/** The rhythm goes back to the first cancelled visit, so that resuming in time brings it back. */
const rewound = (plan: PlanRow, cancelled: Visit[]) =>
  cancelled.reduce(
    (day, visit) => (visit.planDate && visit.planDate < day ? visit.planDate : day),
    plan.nextDate,
  );

/** The plan with the customer's choices. Naming the total agrees to it, and so does choosing other services. */
async function withChoices({ tx, deps, plan }: Turn, input: ChangePlan) {
  const { services = plan.services, paymentMethodId = plan.paymentMethodId, expectedTotalCents } = input;
  const chosen = { ...plan, services, paymentMethodId };
  const facts = await factsOf(tx, chosen);
  if (input.paymentMethodId) usableCard(facts.card, timeZoneOf(facts), deps.clock.now());
  const hasNewServices = services.join() !== plan.services.join();
  if (!hasNewServices && expectedTotalCents === undefined) return { chosen, facts };

  const { totalCents } = termsFor(facts, services);
  if (expectedTotalCents === undefined && plan.proposedTotalCents !== null) return { chosen, facts };
  checkTotal(expectedTotalCents ?? totalCents, totalCents);
  return { chosen: { ...chosen, totalCents, proposedTotalCents: null }, facts };
}

async function resume(turn: Turn, input: ChangePlan) {
  const { tx, deps, plan, visits } = turn;
  const { chosen, facts } = await withChoices(turn, input);
  if (!facts.card) throw cardNeeded();
  usableCard(facts.card, timeZoneOf(facts), deps.clock.now());
  termsFor(facts, chosen.services);
  // A declined visit makes way for a new one on the same date, if that can still be booked.
  const declined = visits.filter((visit) => visit.status === 'payment_failed');
  const nextDate = rewound(plan, await cancelVisits(tx, deps, declined, 'system'));
  return savePlan(tx, plan, { ...chosen, ...active, nextDate, dueAt: deps.clock.now() });
}

async function change(turn: Turn, input: ChangePlan) {
  const { tx, deps, plan, visits } = turn;
  const changed =
    plan.pauseReason === 'card_declined' && input.paymentMethodId
      ? await resume(turn, input)
      : (await withChoices(turn, input)).chosen;
  const { everyWeeks = plan.everyWeeks } = input;
  // The new rhythm counts from the last visit. A plan that has had none keeps its first date.
  const hasBegun = visits.some((visit) => visit.status !== 'payment_failed');
  const nextDate = addDays(changed.nextDate, hasBegun ? 7 * (everyWeeks - plan.everyWeeks) : 0);
  await savePlan(tx, plan, { ...changed, everyWeeks, nextDate, dueAt: changed.dueAt && deps.clock.now() });
}

async function skip({ tx, deps, caller, plan, visits }: Turn) {
  if (plan.status === 'paused') throw planPaused();
  if ((await cancelVisits(tx, deps, visits, caller, 1)).length > 0) return;
  const { first } = serviceWindow(deps.clock.now(), timeZoneOf(await factsOf(tx, plan)));
  await savePlan(tx, plan, { nextDate: dateAfter(nextVisitDate(plan, visits, first), plan) });
}

async function pause({ tx, deps, caller, plan, visits }: Turn) {
  if (plan.pauseReason === 'imported') return;
  const nextDate = rewound(plan, await cancelVisits(tx, deps, visits, caller));
  await savePlan(tx, plan, { ...paused('requested'), declinedOrderId: null, nextDate });
}

export const planActions = {
  change: { audit: 'plan_changed', run: change },
  skip: { audit: 'plan_skipped', run: skip },
  pause: { audit: 'plan_paused', run: pause },
  resume: { audit: 'plan_resumed', run: resume },
  end: {
    audit: 'plan_ended',
    run: ({ tx, deps, caller, plan }) => endPlans(tx, deps, eq(plans.id, plan.id), caller),
  },
} satisfies Record<string, PlanAction>;

export async function actOnPlan(
  deps: Deps,
  caller: Caller,
  planId: string,
  action: PlanAction,
  input: ChangePlan = {},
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
      and(eq(orders.planId, planId), eq(orders.status, 'cancelled'), isNotNull(orders.moneyUnresolvedSince)),
    );
  await Promise.all(owing.map(({ id }) => settleMoney(deps, id)));
  await reviewPlan(deps, planId);
  return readPlan(deps, caller, planId);
}
