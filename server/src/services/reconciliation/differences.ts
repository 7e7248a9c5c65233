import { formatMoney } from '@lawn/domain/services/formats';
import { wasCaptured } from '@lawn/domain/services/paymentRules';
import type { Transaction } from '../../types/processor.ts';
import type { PaymentRow, RefundRow } from '../../types/tables/payments.ts';
import type { Money } from '../payments/money.ts';
import { isTaken } from '../payments/transactions.ts';

// Our record and the processor's are described in the same few words, which serve both to compare and to report them.

const nothing = 'no money moved';
const dollars = (cents: number) => formatMoney(cents, 'en');
const held = (cents: number) => `${dollars(cents)} held`;
const charged = (cents: number) => `${dollars(cents)} charged`;
const refunded = (cents: number) => `${dollars(cents)} refunded`;

function theirView(transaction: Transaction) {
  if (transaction.status === 'authorized') return held(transaction.amountCents);
  if (!isTaken(transaction)) return nothing;
  return (transaction.type === 'sale' ? charged : refunded)(transaction.amountCents);
}

function paymentView(payment: PaymentRow, refunds: RefundRow[], transaction?: Transaction) {
  // We learn that a hold has lapsed only when we come to use it.
  if (payment.status === 'authorized') {
    return transaction?.status === 'authorization_expired' ? nothing : held(payment.amountCents);
  }
  const wasVoided = refunds.some(({ paymentId, byVoid }) => paymentId === payment.id && byVoid);
  return wasCaptured(payment) && !wasVoided ? charged(payment.amountCents) : nothing;
}

function ourView({ payments, refunds }: Money, id: string, transaction?: Transaction) {
  const payment = payments.find(({ processorTxnId }) => processorTxnId === id);
  if (payment) return paymentView(payment, refunds, transaction);
  const refund = refunds.find(({ processorTxnId }) => processorTxnId === id);
  return refund && (refund.status === 'succeeded' ? refunded(refund.amountCents) : nothing);
}

/** How an order's rows and the processor disagree about one transaction, or null where they agree. */
export function differenceOver(id: string, money: Money, transaction: Transaction | undefined) {
  const ours = ourView(money, id, transaction);
  const theirs = transaction && theirView(transaction);
  if ((ours ?? nothing) === (theirs ?? nothing)) return null;
  return {
    isLacking: ours === undefined,
    ours: ours ?? 'no record',
    theirs: transaction ? `${theirs} (${transaction.status})` : 'no record',
    /** The same while the transaction only settles. */
    gist: [id, ours, theirs].join(),
  };
}
