import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { photos } from '../../types/tables/photos.ts';
import { quotes } from '../../types/tables/quotes.ts';
import { tickets } from '../../types/tables/support.ts';

export async function erase(tx: Tx, _deps: Deps, customerId: string) {
  const theirOrders = tx.select({ id: orders.id }).from(orders).where(eq(orders.customerId, customerId));
  await tx.delete(photos).where(inArray(photos.orderId, theirOrders));
  const theirTickets = tx.select({ id: tickets.id }).from(tickets).where(eq(tickets.userId, customerId));
  await tx.delete(photos).where(inArray(photos.ticketId, theirTickets));
  const theirQuotes = tx.select({ id: quotes.id }).from(quotes).where(eq(quotes.customerId, customerId));
  await tx.delete(photos).where(inArray(photos.quoteId, theirQuotes));
}
