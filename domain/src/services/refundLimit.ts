import type { Refund } from '../types/payment.ts';

/** How much more of an order may be refunded without an owner. Its refunds count together, whoever gave them. */
export function centsLeftUnderLimit(limitCents: number, refunds: Pick<Refund, 'status' | 'amountCents'>[]) {
  const givenCents = refunds
    .filter(({ status }) => status !== 'failed')
    .reduce((sum, { amountCents }) => sum + amountCents, 0);
  return Math.max(0, limitCents - givenCents);
}
