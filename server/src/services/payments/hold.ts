import type { Deps } from '../../types/deps.ts';
import type { Processor, Transaction, TransactionResult } from '../../types/processor.ts';
import type { PaymentRow } from '../../types/tables/payments.ts';
import type { StepResult } from './steps.ts';
import { followSale, isTaken } from './transactions.ts';

function transactionIdOf(payment: PaymentRow) {
  if (!payment.processorTxnId)
    throw new Error(`Payment ${payment.id} is ${payment.status} without a transaction`);
  return payment.processorTxnId;
}

export async function fetchSale(processor: Processor, payment: PaymentRow) {
  const lookup = await processor.find(transactionIdOf(payment));
  return lookup.outcome === 'found' ? lookup.transactions[0] : undefined;
}

/** The sale as it stands after a call. A refusal may only mean that an earlier try worked, so the processor is asked. */
export async function saleAfter(processor: Processor, payment: PaymentRow, result: TransactionResult) {
  if (result.outcome === 'unknown') return undefined;
  return result.outcome === 'approved' ? result.transaction : fetchSale(processor, payment);
}

function endHold(sale: Transaction | undefined, now: Date): StepResult {
  if (!sale) return { progress: 'unreachable' };
  const payment = followSale(sale, now);
  return payment && payment.status !== 'authorized'
    ? { progress: 'done', payment: { ...payment, unansweredSince: null } }
    : { progress: 'undecided' };
}

export async function captureHold(
  { processor, clock }: Deps,
  payment: PaymentRow,
  amountCents: number,
): Promise<StepResult> {
  const result = await processor.capture(transactionIdOf(payment), amountCents);
  const sale = await saleAfter(processor, payment, result);
  // Mastercard may refuse to capture less than a recurring hold. It is marked for voiding, and the bill charged afresh.
  const isRefused = result.outcome !== 'notTried' && sale?.status === 'authorized';
  if (isRefused && amountCents < payment.amountCents) {
    return { progress: 'done', payment: { unansweredSince: clock.now() } };
  }
  return { ...endHold(sale, clock.now()), wasNotTried: result.outcome === 'notTried' };
}

export async function voidHold({ processor, clock }: Deps, payment: PaymentRow): Promise<StepResult> {
  const sale = await saleAfter(processor, payment, await processor.void(transactionIdOf(payment)));
  return { ...endHold(sale, clock.now()), isMismatch: sale && isTaken(sale) };
}
