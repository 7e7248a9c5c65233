import { inArray, lte, sql } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';
import { orders } from '../../../types/tables/orders.ts';

/**
 * Passes each order whose `holdDueAt` has come to the money sweep, which voids or places its hold and sets the next
 * deadline.
 */
export async function sweepHolds({ db, clock }: Deps) {
  const due = db
    .select({ id: orders.id })
    .from(orders)
    .where(lte(orders.holdDueAt, clock.now()))
    .orderBy(orders.holdDueAt, orders.number)
    .limit(200)
    .for('no key update', { skipLocked: true });
  const handed = await db
    .update(orders)
    .set({ holdDueAt: null, moneyDueAt: sql`least(${orders.moneyDueAt}, ${orders.holdDueAt})` })
    .where(inArray(orders.id, due))
    .returning({ id: orders.id });
  return handed.length;
}
