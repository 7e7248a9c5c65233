import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { photos } from '../../types/tables/photos.ts';

export async function erase(tx: Tx, _deps: Deps, customerId: string) {
  const theirOrders = tx.select({ id: orders.id }).from(orders).where(eq(orders.customerId, customerId));
  await tx.delete(photos).where(inArray(photos.orderId, theirOrders));
}
