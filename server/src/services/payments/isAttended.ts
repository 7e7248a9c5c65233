import type { PaymentRow } from '../../types/tables/payments.ts';

/** A sale that the customer asked for is resent only when they ask again. Any other is resent until answered. */
export const isAttended = ({ source }: PaymentRow) => source === null || source === 'recurring_first';
