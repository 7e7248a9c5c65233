import { eq, inArray, sql, type Column } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders, statusEvents } from '../../types/tables/orders.ts';
import { workReports } from '../../types/tables/workReports.ts';
import { cancelFailedOrders } from './cancelOrder.ts';

const withoutReasons = (undone: Column) => sql`(
  select coalesce(jsonb_agg(service || '{"reason": ""}'), '[]') from jsonb_array_elements(${undone}) service
)`;

/** A quote's description is its line's name, and may say whose yard it was. A redo may have copied one. */
const isDescribed = sql`${orders.quoteId} is not null or ${orders.redoOfId} is not null`;
const withoutNames = (lines: Column) => sql`(
  select jsonb_agg(line || '{"name": {"en": "Other work", "es": "Otro trabajo"}}') from jsonb_array_elements(${lines}) line
)`;

/** Erases the address and all that people wrote. Totals, tax, the state and the ZIP stay for the books. */
export async function erase(tx: Tx, deps: Deps, userId: string) {
  await cancelFailedOrders(tx, deps, userId);
  const theirs = eq(orders.customerId, userId);
  await tx
    .update(orders)
    .set({
      address: null,
      keptPostalCode: sql`${orders.address} ->> 'postalCode'`,
      weatherNote: null,
      completionNote: null,
      ratingComment: null,
      writeOffReason: null,
      undone: withoutReasons(orders.undone),
      lines: sql`case when ${isDescribed} then ${withoutNames(orders.lines)} else ${orders.lines} end`,
      redoLines: null,
      priceChanges: [],
    })
    .where(theirs);
  const theirOrders = tx.select({ id: orders.id }).from(orders).where(theirs);
  await tx
    .update(workReports)
    .set({ note: null, undone: withoutReasons(workReports.undone) })
    .where(inArray(workReports.orderId, theirOrders));
  await tx.update(statusEvents).set({ reason: null }).where(inArray(statusEvents.orderId, theirOrders));
}
