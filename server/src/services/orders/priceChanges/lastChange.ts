import type { OrderRow, StoredPriceChange } from '../../../types/tables/orders.ts';
import type { Job } from '../../../types/jobs.ts';

export const lastChangeOf = (order: OrderRow) => order.priceChanges.at(-1);

/** The order's column, with its last change brought up to date. */
export const withLastChange = ({ priceChanges }: OrderRow, update: Partial<StoredPriceChange>) => ({
  priceChanges: priceChanges.map((change, index) =>
    index === priceChanges.length - 1 ? { ...change, ...update } : change,
  ),
});

/** The Mower may be standing in the yard, waiting. */
export const tellMower = ({ id, mowerId }: OrderRow): Job[] =>
  mowerId
    ? [{ name: 'notify', payload: { userId: mowerId, notice: { kind: 'priceAnswered', orderId: id } } }]
    : [];
