import type { Deps } from '../../types/deps.ts';
import type { Transaction } from '../../types/processor.ts';
import type { PaymentRow, RefundRow } from '../../types/tables/payments.ts';
import { fetchSale, saleAfter } from './hold.ts';
import { referenceOf } from './money.ts';
import type { StepResult } from './steps.ts';
import { answerAmong, isTaken, watchFrom, watchMs } from './transactions.ts';

export type RefundTry = {
  payment: PaymentRow;
  refund: RefundRow;
  /** When an earlier send went unanswered. */
  sentAt: Date | null;
};

const unsent = ({ sentAt }: RefundTry, progress: StepResult['progress']): StepResult => ({
  progress,
  refund: { unansweredSince: sentAt },
});

function decided({ payment, refund, sentAt }: RefundTry, change: Partial<RefundRow>, now: Date): StepResult {
  const closed = { ...change, unansweredSince: null, ...(sentAt && watchFrom(now)) };
  if (change.status === 'failed') return { progress: 'done', refund: closed };
  const refundedCents = payment.refundedCents + refund.amountCents;
  return {
    progress: 'done',
    refund: { ...closed, succeededAt: now },
    payment: { refundedCents, status: refundedCents === payment.amountCents ? 'refunded' : 'captured' },
  };
}

const followCredit = (attempt: RefundTry, credit: Transaction, now: Date) =>
  decided(attempt, { status: isTaken(credit) ? 'succeeded' : 'failed', processorTxnId: credit.id }, now);

/** The result where the processor already has this refund or cannot say. Undefined where it has none. */
async function findEarlier({ processor, clock }: Deps, attempt: RefundTry) {
  const earlier = await processor.search(referenceOf(attempt.refund));
  if (earlier.outcome === 'unknown') return unsent(attempt, 'unreachable');
  const credit = answerAmong(earlier.transactions);
  return credit && followCredit(attempt, credit, clock.now());
}

async function sendRefund(deps: Deps, attempt: RefundTry, sale: Transaction): Promise<StepResult> {
  const { refund, sentAt } = attempt;
  // A duplicate refund cannot be undone once settled, so wait until an unanswered one can no longer arrive before
  // resending.
  if (sentAt && deps.clock.now().getTime() - sentAt.getTime() < watchMs) return unsent(attempt, 'undecided');
  const result = await deps.processor.refund({
    reference: referenceOf(refund),
    transactionId: sale.id,
    amountCents: refund.amountCents,
  });
  switch (result.outcome) {
    case 'approved':
    case 'declined':
      return followCredit(attempt, result.transaction, deps.clock.now());
    case 'refused':
      return (await findEarlier(deps, attempt)) ?? decided(attempt, { status: 'failed' }, deps.clock.now());
    case 'notTried':
      return { ...unsent(attempt, 'undecided'), wasNotTried: true };
    case 'duplicate':
      return { progress: 'undecided' };
    case 'unknown':
      return { progress: 'unreachable' };
  }
}

/** Gives money back. The processor refunds only what has settled: until then a whole refund is a void, and a part waits. */
export async function tryRefund(deps: Deps, attempt: RefundTry): Promise<StepResult> {
  const { processor, clock } = deps;
  const { payment, refund } = attempt;
  const earlier = attempt.sentAt && (await findEarlier(deps, attempt));
  if (earlier) return earlier;

  const isWhole = refund.amountCents === payment.amountCents;
  let sale = await fetchSale(processor, payment);
  if (isWhole && sale?.status === 'submitted_for_settlement') {
    sale = await saleAfter(processor, payment, await processor.void(sale.id));
  }
  if (!sale) return unsent(attempt, 'unreachable');
  if (sale.status === 'settling' || sale.status === 'settled') return sendRefund(deps, attempt, sale);
  // A sale that has not settled can have no credit, so no earlier send is in doubt.
  if (isTaken(sale)) return { progress: 'waiting', refund: { unansweredSince: null } };
  const wasVoidedForIt = isWhole && sale.status === 'voided';
  return decided(
    attempt,
    wasVoidedForIt ? { status: 'succeeded', byVoid: true } : { status: 'failed' },
    clock.now(),
  );
}
