import type { Transaction, TransactionStatus } from '../../types/processor.ts';
import type { PaymentRow } from '../../types/tables/payments.ts';

const takenStatuses: TransactionStatus[] = [
  'submitted_for_settlement',
  'settlement_pending',
  'settling',
  'settled',
];

/** Money has moved, or will at the next settlement. */
export const isTaken = (transaction: Transaction) => takenStatuses.includes(transaction.status);

export const isLive = (transaction: Transaction) =>
  transaction.status === 'authorized' || isTaken(transaction);

/**
 * Picks the transaction that decides an attempt, among those with its reference. One that never reached the bank does
 * not count.
 */
export const answerAmong = (transactions: Transaction[]) =>
  transactions.find(isLive) ?? transactions.find(({ status }) => status !== 'failed');

/** How long the processor is searched for a late copy of a request that went unanswered. */
export const watchMs = 24 * 3_600_000;

export const watchFrom = (now: Date) => ({ watchUntil: new Date(now.getTime() + watchMs) });

/** Our record of a sale, as the processor's own says it should be. Undefined while the processor is still deciding. */
export function followSale(sale: Transaction, now: Date): Partial<PaymentRow> | undefined {
  const processorTxnId = sale.id;
  if (isTaken(sale))
    return { processorTxnId, status: 'captured', amountCents: sale.amountCents, capturedAt: now };
  switch (sale.status) {
    case 'authorizing':
      return undefined;
    case 'authorized':
      return { processorTxnId, status: 'authorized', holdExpiresAt: sale.holdExpiresAt };
    case 'voided':
      return { processorTxnId, status: 'voided' };
    case 'authorization_expired':
      return { processorTxnId, status: 'voided', problem: 'hold_lapsed' };
    case 'failed':
      return { processorTxnId, status: 'failed', problem: 'unanswered' };
    default:
      return { processorTxnId, status: 'failed', problem: 'declined', isHardDecline: sale.isHardDecline };
  }
}
