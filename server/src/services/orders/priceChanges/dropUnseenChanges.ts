import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { OrderRow } from '../../../types/tables/orders.ts';

/**
 * The columns that put an order back to the total that its Mower last saw. A yes that never reached him bought nothing,
 * since he did the job without it. The higher hold stays, and the smaller bill is captured from it.
 */
export function dropUnseenChanges(order: OrderRow, seenTotalCents: number | undefined) {
  const { priceChanges } = order;
  const first = priceChanges.findIndex(
    ({ status, replaced }) => status === 'agreed' && replaced && replaced.totalCents === seenTotalCents,
  );
  if (first === -1 || !jobStatuses.includes(order.status)) return undefined;
  return {
    ...priceChanges[first]!.replaced,
    priceChanges: priceChanges.map((change, index) =>
      index >= first && change.status === 'agreed' ? { ...change, status: 'withdrawn' as const } : change,
    ),
  };
}
