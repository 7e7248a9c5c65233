import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../../types/database.ts';
import { orders } from '../../../types/tables/orders.ts';
import { photos } from '../../../types/tables/photos.ts';

export async function erasePhotos(tx: Tx, customerId: string) {
  const theirOrders = tx.select({ id: orders.id }).from(orders).where(eq(orders.customerId, customerId));
  await tx.delete(photos).where(inArray(photos.orderId, theirOrders));
}
