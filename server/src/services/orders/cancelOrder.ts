import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { changeOrder, lockOrder, type OrderChange } from './changeOrder.ts';
import { clearFlags, jobFlags } from './flags.ts';
import { moneyOwed } from './settling/moneyTurn.ts';

/** Cancels a locked order. Its hold is voided by `settleMoney`, or else by the sweep. */
export async function cancelOrder(
  tx: Tx,
  deps: Deps,
  order: OrderRow,
  { notice = 'orderCancelled', ...how }: Pick<OrderChange, 'by' | 'reason' | 'notice'>,
) {
  const wasBooked = order.status !== 'payment_failed';
  await changeOrder(tx, deps, order, {
    ...how,
    action: 'cancel',
    set: {
      plannedDate: null,
      stopIndex: null,
      overdueAt: null,
      ...(wasBooked && moneyOwed(order, deps.clock.now())),
    },
    notice: wasBooked ? notice : undefined,
    audit: { action: 'order_cancelled' },
  });
  await clearFlags(tx, order.id, jobFlags);
}

/** An order whose card was declined could still be paid, which makes no sense once its yard has moved or gone. */
export async function cancelFailedOrders(tx: Tx, deps: Deps, customerId: string, yardId?: string) {
  const atYard = yardId === undefined ? undefined : eq(orders.yardId, yardId);
  const failed = await tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.customerId, customerId), atYard, eq(orders.status, 'payment_failed')));
  for (const { id } of failed) {
    const order = await lockOrder(tx, id);
    if (order.status === 'payment_failed') await cancelOrder(tx, deps, order, { by: 'system' });
  }
}
