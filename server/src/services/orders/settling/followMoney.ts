import { wasCaptured } from '@lawn/domain/services/paymentRules';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { OrderRow } from '../../../types/tables/orders.ts';
import { failedCards } from '../../cards/failedCards.ts';
import { isAttended } from '../../payments/isAttended.ts';
import type { Money } from '../../payments/money.ts';
import type { Step, StepResult } from '../../payments/steps.ts';
import { noteAttempt } from '../../rateLimits/attemptLimits.ts';
import { changeOrder, noticeJob, saveOrder, type OrderChange } from '../changeOrder.ts';
import { clearFlags, raiseFlag, raiseMismatch } from '../flags.ts';
import { followDecline } from './followDecline.ts';

const dayMs = 86_400_000;
/** Short enough for the office to hear before a customer's own sale is given up. */
const outageMs = 10 * 60_000;

/** The flag outlives a booking that the outage cost, so that the office can call that customer. */
async function followOutage(tx: Tx, order: OrderRow, step: Step, result: StepResult, now: Date) {
  const hasLasted = now.getTime() - (order.moneyUnresolvedSince ?? now).getTime() >= outageMs;
  const isAnswered = result.progress === 'done' && result.payment?.problem !== 'unanswered';
  // The first sale of an order, answered promptly, can have raised no flag: that spares the busiest path a statement.
  const mayBeFlagged = hasLasted || step.payment.position > 0;
  if (result.wasNotTried && hasLasted) await raiseFlag(tx, order.id, 'processor_failing', now);
  if (isAnswered && mayBeFlagged && step.kind !== 'watch') {
    await clearFlags(tx, order.id, ['processor_failing']);
  }
}

/** Tells the customer and the agents what one call to the processor came to. */
export async function followResult(tx: Tx, deps: Deps, order: OrderRow, step: Step, result: StepResult) {
  const now = deps.clock.now();
  await followOutage(tx, order, step, result, now);
  if (result.isMismatch) {
    const attempt = ('refund' in step && step.refund) || step.payment;
    await raiseMismatch(tx, order.id, `${step.kind} ${attempt.id}`, now);
  }
  if (result.payment?.capturedAt) await deps.jobs.enqueue(tx, noticeJob(order, 'receipt'));
  if (result.payment?.problem === 'declined' && isAttended(step.payment)) {
    await noteAttempt(tx, now, failedCards, order.customerId);
  }
  // The order was moved to another card after a decline, and that one said no as well.
  if (result.payment?.problem === 'declined' && step.payment.heldForDay && order.payBy) {
    await deps.jobs.enqueue(tx, noticeJob(order, 'holdDeclined'));
  }
  if (step.kind !== 'refund') return;
  if (result.refund?.status === 'failed') await raiseFlag(tx, order.id, 'refund_failed', now);
  if (result.refund?.status === 'succeeded') {
    const notice = { kind: 'refundIssued', orderId: order.id, amountCents: step.refund.amountCents } as const;
    await deps.jobs.enqueue(tx, { name: 'notify', payload: { userId: order.customerId, notice } });
  }
}

/** What the answer to its hold does to an order that was waiting for it. */
function bookingOutcome(order: OrderRow, { payments }: Money): Omit<OrderChange, 'by'> | undefined {
  // Only a restore leaves an order that is charged already waiting for its hold.
  const charge = payments.find((payment) => payment.kind === 'service' && wasCaptured(payment));
  const sale = charge ?? payments.at(-1);
  if (order.status !== 'pending_payment' || !sale || sale.status === 'pending') return undefined;
  // A plan speaks for its own visits, which are booked overnight.
  if (!charge && sale.status !== 'authorized')
    return { action: 'decline', notice: order.planId ? undefined : 'paymentFailed' };
  return {
    action: 'authorize',
    notice: sale.source === 'recurring' ? undefined : 'orderScheduled',
    jobs: [{ name: 'slotOrder', payload: { orderId: order.id } }],
  };
}

type Standing = Pick<
  OrderRow,
  'paymentDueCents' | 'moneyDueAt' | 'moneyLeasedUntil' | 'moneyUnresolvedSince' | 'holdDueAt' | 'payBy'
>;

/** Writes where the order's money now stands, with the status and the flags that follow from that. */
export async function followStanding(tx: Tx, deps: Deps, order: OrderRow, money: Money, standing: Standing) {
  const now = deps.clock.now();
  const outcome = bookingOutcome(order, money);
  const saved = outcome
    ? await changeOrder(tx, deps, order, { ...outcome, by: 'system', set: standing })
    : await saveOrder(tx, order, standing);
  await followDecline(tx, deps, saved, order.payBy !== null);

  if (standing.paymentDueCents > order.paymentDueCents) {
    await raiseFlag(tx, order.id, 'payment_due', now);
    await deps.jobs.enqueue(tx, noticeJob(order, 'paymentDue'));
  } else if (standing.paymentDueCents < order.paymentDueCents) {
    await clearFlags(tx, order.id, ['payment_due']);
  }

  if (order.moneyUnresolvedSince && now.getTime() - order.moneyUnresolvedSince.getTime() >= dayMs) {
    if (standing.moneyUnresolvedSince) await raiseFlag(tx, order.id, 'money_unresolved', now);
    else await clearFlags(tx, order.id, ['money_unresolved']);
  }
}
