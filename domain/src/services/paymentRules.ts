import type { Dispute } from '../types/dispute.ts';
import type { Day } from '../types/fields.ts';
import type { Order } from '../types/order.ts';
import type { Payment, PaymentMethod, Refund } from '../types/payment.ts';

/** A card is good through the last day of its expiry month. */
export const isCardExpired = (card: Pick<PaymentMethod, 'expMonth' | 'expYear'>, today: Day) =>
  `${card.expYear}-${String(card.expMonth).padStart(2, '0')}` < today.slice(0, 7);

export const wasCaptured = ({ status }: Pick<Payment, 'status'>) =>
  status === 'captured' || status === 'refunded';

/** A booking without its hold, a job whose card was declined, or finished work that could not be charged. */
export const awaitsPayment = (
  order: Pick<Order, 'status' | 'paymentDueCents'> & { payBy: Date | string | null },
) =>
  order.status === 'pending_payment' ||
  order.status === 'payment_failed' ||
  order.paymentDueCents > 0 ||
  Boolean(order.payBy);

/** What may still be refunded. A waiting refund counts as gone, and so does what a bank has taken back or may yet. */
export function refundableCents(
  payment: Pick<Payment, 'id' | 'status' | 'amountCents'>,
  refunds: Pick<Refund, 'paymentId' | 'status' | 'amountCents'>[],
  disputes: Pick<Dispute, 'paymentId' | 'status' | 'amountCents'>[],
) {
  if (!wasCaptured(payment)) return 0;
  const goneCents = [...refunds, ...disputes]
    .filter(({ paymentId, status }) => paymentId === payment.id && status !== 'failed' && status !== 'won')
    .reduce((sum, { amountCents }) => sum + amountCents, 0);
  return Math.max(0, payment.amountCents - goneCents);
}

export const tipDays = 14;

export const isInTipPeriod = (completedAt: Date, now: Date) =>
  now.getTime() - completedAt.getTime() <= tipDays * 86_400_000;

/** An order takes one tip. One that failed does not count. */
export const tipOf = <T extends Pick<Payment, 'kind' | 'status'>>(payments: T[]) =>
  payments.find(({ kind, status }) => kind === 'tip' && status !== 'failed' && status !== 'voided');

export const lowRatingStars = 2;
