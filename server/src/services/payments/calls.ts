import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { paymentMethods } from '../../types/tables/cards.ts';
import { nextTryAt } from '../background/backoff.ts';
import { isHardDeclined } from '../cards/hardDeclines.ts';
import { captureHold, voidHold } from './hold.ts';
import { isAttended } from './isAttended.ts';
import { addSale, changePayment, changeRefund, type Money, type NewSale } from './money.ts';
import { tryRefund } from './refund.ts';
import { giveUpAt, trySale, type SaleCard, type SaleTry } from './sale.ts';
import type { Bill, Step, StepResult } from './steps.ts';
import { watchFrom, watchMs } from './transactions.ts';
import { voidLateCopies } from './watch.ts';

/**
 * A step that is recorded as about to be sent. Make the call only after that has committed, and outside any
 * transaction.
 */
export type Call = { step: Step; make(deps: Deps): Promise<StepResult> };

const saleCall = (attempt: SaleTry, isWanted: boolean): Call => ({
  step: { kind: 'sale', payment: attempt.payment, isWanted },
  make: (deps) => trySale(deps, attempt),
});

/** Records a sale as sent, for a caller that will send it as soon as the transaction commits. */
export async function beginSale(
  tx: Tx,
  money: Money,
  sale: Omit<NewSale, 'methodId'>,
  card: SaleCard,
  now: Date,
) {
  const payment = await addSale(tx, money, { ...sale, methodId: card.id, unansweredSince: now }, now);
  return saleCall({ payment, wasSent: false, sendOn: card, mayGiveUp: false, cards: [] }, true);
}

type Occasion = { bill: Bill; now: Date; customerAsks: boolean };

async function prepareSale(tx: Tx, { payment, isWanted }: Step & { kind: 'sale' }, occasion: Occasion) {
  const { bill, now } = occasion;
  const wasSent = payment.unansweredSince !== null;
  const owner = tx
    .select({ id: paymentMethods.userId })
    .from(paymentMethods)
    .where(eq(paymentMethods.id, payment.methodId));
  const cards = await tx.select().from(paymentMethods).where(inArray(paymentMethods.userId, owner));
  const methodId = payment.kind === 'tip' ? payment.methodId : bill.methodId;
  const mayGiveUp = !isWanted || now >= giveUpAt(payment);
  const shouldSend = isWanted && (occasion.customerAsks || !isAttended(payment) || (!wasSent && !mayGiveUp));
  const sendOn = (shouldSend && cards.find((card) => card.id === methodId)) || null;
  const isUnasked = !occasion.customerAsks && !isAttended(payment);
  const isForbidden = sendOn !== null && isUnasked && (await isHardDeclined(tx, sendOn));
  if (sendOn) await changePayment(tx, payment, { methodId, unansweredSince: now });
  return saleCall({ payment, wasSent, sendOn, mayGiveUp, isForbidden, cards }, isWanted);
}

/** Records what is about to be sent. A capture needs no record, nor does the void of a hold that nothing will use. */
export async function prepareCall(tx: Tx, step: Step, occasion: Occasion): Promise<Call> {
  switch (step.kind) {
    case 'sale':
      return prepareSale(tx, step, occasion);
    case 'capture':
      return { step, make: (deps) => captureHold(deps, step.payment, step.amountCents) };
    case 'void':
      if (occasion.bill.wants !== 'nothing')
        await changePayment(tx, step.payment, { unansweredSince: occasion.now });
      return { step, make: (deps) => voidHold(deps, step.payment) };
    case 'watch':
      return { step, make: (deps) => voidLateCopies(deps, step) };
    case 'refund': {
      const sentAt = step.refund.unansweredSince;
      await changeRefund(tx, step.refund, { unansweredSince: occasion.now });
      return { step, make: (deps) => tryRefund(deps, { ...step, sentAt }) };
    }
  }
}

function rowsOf(money: Money, step: Step) {
  const refundId = 'refund' in step ? step.refund?.id : undefined;
  return {
    payment: money.payments.find(({ id }) => id === step.payment.id),
    refund: money.refunds.find(({ id }) => id === refundId),
  };
}

export async function recordResult(tx: Tx, money: Money, step: Step, result: StepResult) {
  const { payment, refund } = rowsOf(money, step);
  if (refund && result.refund) await changeRefund(tx, refund, result.refund);
  if (payment && result.payment) await changePayment(tx, payment, result.payment);
}

/**
 * Handles the result of a call that outlived its lease. Another process owns the step now, so the result is dropped
 * and the processor is searched later.
 */
export async function disownResult(tx: Tx, money: Money, step: Step, now: Date) {
  if (step.kind !== 'sale' && step.kind !== 'refund') return;
  await recordResult(tx, money, step, {
    progress: 'undecided',
    [step.kind === 'sale' ? 'payment' : 'refund']: watchFrom(now),
  });
}

/** When to try a step again. Without `owedSince` it only waits for settlement, which is asked about hourly. */
export function retryAt(step: Step, now: Date, owedSince: Date | null) {
  if (step.kind === 'watch') return nextTryAt(now, new Date(step.until.getTime() - watchMs));
  const nextTry = nextTryAt(now, owedSince ?? new Date(0));
  const deadline = step.kind === 'sale' && giveUpAt(step.payment);
  return deadline && deadline > now && deadline < nextTry ? deadline : nextTry;
}
