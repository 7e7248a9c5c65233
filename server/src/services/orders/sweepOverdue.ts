import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { and, lte, ne } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { lockOrder, saveOrder } from './changeOrder.ts';
import { raiseFlag } from './flags.ts';

/** Flags jobs whose service-by date has ended. An order that still waits for its hold may yet become one. */
export async function sweepOverdue({ db, clock }: Deps) {
  const now = clock.now();
  const late = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(lte(orders.overdueAt, now), ne(orders.status, 'pending_payment')))
    .limit(200);
  for (const { id } of late) {
    await db.transaction(async (tx) => {
      const order = await lockOrder(tx, id);
      if (!order.overdueAt || order.overdueAt > now) return;
      await saveOrder(tx, order, { overdueAt: null });
      if (jobStatuses.includes(order.status)) await raiseFlag(tx, id, 'overdue', now);
    });
  }
  return late.length;
}
