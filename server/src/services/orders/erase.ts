import { eq, inArray, sql, type Column } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders, statusEvents } from '../../types/tables/orders.ts';
import { workReports } from '../../types/tables/workReports.ts';
import { cancelFailedOrders } from './cancelOrder.ts';

const withoutReasons = (undone: Column) => sql`(
  select coalesce(jsonb_agg(service || '{"reason": ""}'), '[]') from jsonb_array_elements(${undone}) service
)`;

/** Erases the address and all that people wrote. Totals, tax and the state stay for the books. */
export async function erase(tx: Tx, deps: Deps, userId: string) {
  await cancelFailedOrders(tx, deps, userId);
  const theirs = eq(orders.customerId, userId);
  await tx
    .update(orders)
    .set({
      address: null,
      weatherNote: null,
      completionNote: null,
      ratingComment: null,
      writeOffReason: null,
      undone: withoutReasons(orders.undone),
    })
    .where(theirs);
  const theirOrders = tx.select({ id: orders.id }).from(orders).where(theirs);
  await tx
    .update(workReports)
    .set({ note: null, undone: withoutReasons(workReports.undone) })
    .where(inArray(workReports.orderId, theirOrders));
  await tx.update(statusEvents).set({ reason: null }).where(inArray(statusEvents.orderId, theirOrders));
}
