import type { OrderDetail } from '@lawn/domain/types/order';

/** The latest attempt to pay for the work itself. */
export const lastSaleOf = (order: OrderDetail) =>
  order.payments.filter(({ kind }) => kind === 'service').at(-1);
