import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { refunds } from '../../types/tables/payments.ts';

/** Amounts stay for the books. A refund's reason is an agent's own words, and may name the customer. */
export async function erase(tx: Tx, _deps: Deps, userId: string) {
  const theirOrders = tx.select({ id: orders.id }).from(orders).where(eq(orders.customerId, userId));
  await tx.update(refunds).set({ reason: null }).where(inArray(refunds.orderId, theirOrders));
}
