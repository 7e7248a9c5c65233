import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import { savePlan } from './lockPlan.ts';
import { noRise } from './planStates.ts';
import { saveAndTell } from './tellCustomer.ts';

/** The question, and two reminders. */
const mostAsks = 3;
const betweenAsksMs = 7 * 86_400_000;

/**
 * A visit costs today's total or the agreed one, whichever is lower. A cut binds only once a visit is booked at it, so
 * that a mistyped price, soon put right, does not leave every plan asking for a yes to what it cost before.
 */
function priceAt(plan: PlanRow, todayCents: number, now: Date): Partial<PlanRow> {
  // An imported plan has no agreed total until the customer starts it.
  const agreedCents =
    plan.pauseReason === 'imported' ? todayCents : (plan.totalBeforeCutCents ?? plan.totalCents);
  const totals = {
    ...noRise,
    totalCents: Math.min(todayCents, agreedCents),
    totalBeforeCutCents: todayCents < agreedCents ? agreedCents : null,
  };
  if (todayCents <= agreedCents) return totals;
  return { ...totals, proposedTotalCents: todayCents, proposedAt: plan.proposedAt ?? now };
}

/** When the customer is next to be asked about a rise. While a plan is paused there is no hurry. */
export function nextAskAt({ status, proposedTotalCents, askedCount, askedAt }: PlanRow, now: Date) {
  if (status !== 'active' || proposedTotalCents === null || askedCount >= mostAsks) return null;
  return askedAt ? new Date(askedAt.getTime() + betweenAsksMs) : now;
}

export async function followPrice(tx: Tx, { clock }: Deps, plan: PlanRow, todayCents: number) {
  if (todayCents === (plan.proposedTotalCents ?? plan.totalCents)) return plan;
  return savePlan(tx, plan, priceAt(plan, todayCents, clock.now()));
}

export async function askIfDue(tx: Tx, deps: Deps, plan: PlanRow) {
  const now = deps.clock.now();
  const askAt = nextAskAt(plan, now);
  if (!askAt || askAt > now) return plan;
  const asked = { askedCount: plan.askedCount + 1, askedAt: now };
  return saveAndTell(tx, deps, plan, asked, plan.askedCount === 0 ? 'planPriceRise' : 'planPriceReminder');
}
