import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { lockOrder, saveOrder, type OrderChange } from '../orders/changeOrder.ts';
import { startPaying } from '../orders/payOrder.ts';
import { isUnstarted, type Visit } from './rhythm.ts';

/** Cancels those of the visits that are still unstarted once locked, and returns them. */
export async function cancelVisits(
  tx: Tx,
  deps: Deps,
  visits: Visit[],
  by: OrderChange['by'],
  notice?: OrderChange['notice'],
) {
  const cancelled: Visit[] = [];
  for (const visit of visits.filter(isUnstarted)) {
    const order = await lockOrder(tx, visit.id);
    if (!isUnstarted(order)) continue;
    await cancelOrder(tx, deps, order, { by, notice });
    // It goes with its plan, so the date that it had been moved to is not one that its customer turned down.
    if (order.planDate !== order.serviceByDate)
      await tx.update(orders).set({ planDate: null }).where(eq(orders.id, order.id));
    cancelled.push(visit);
  }
  return cancelled;
}

/** Booked visits take the plan's card for any hold to come, and one that stands declined is paid with it. */
export async function putVisitsOnCard(
  tx: Tx,
  deps: Deps,
  visits: Visit[],
  by: Caller,
  paymentMethodId: string,
) {
  for (const visit of visits.filter(isUnstarted)) {
    const order = await lockOrder(tx, visit.id);
    if (!unstartedStatuses.includes(order.status)) continue;
    if (order.payBy)
      await startPaying(tx, deps, order, by, { paymentMethodId, expectedTotalCents: order.totalCents });
    else await saveOrder(tx, order, { paymentMethodId });
  }
}
