import { and, desc, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import type { PaymentMethodRow } from '../../types/tables/cards.ts';
import { orders } from '../../types/tables/orders.ts';
import { payments } from '../../types/tables/payments.ts';

/**
 * Whether the bank's last word on a card, for any order, forbade trying it again. Only the customer may then use it,
 * and a payment that goes through lifts the ban.
 */
export async function isHardDeclined(db: Queryable, card: Pick<PaymentMethodRow, 'id' | 'userId'>) {
  const wasApproved = ne(payments.status, 'failed');
  const [last] = await db
    .select({ isHardDecline: payments.isHardDecline })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(
      and(
        eq(orders.customerId, card.userId),
        eq(payments.methodId, card.id),
        isNotNull(payments.processorTxnId),
        or(eq(payments.isHardDecline, true), wasApproved),
      ),
    )
    .orderBy(desc(payments.at), desc(payments.position), desc(orders.number))
    .limit(1);
  return last?.isHardDecline ?? false;
}

/** For a card that its customer has entered again, and that its bank has just verified. */
export async function liftHardDeclines(db: Queryable, customerId: string, cardId: string) {
  const theirOrders = db.select({ id: orders.id }).from(orders).where(eq(orders.customerId, customerId));
  await db
    .update(payments)
    .set({ isHardDecline: false })
    .where(
      and(
        inArray(payments.orderId, theirOrders),
        eq(payments.methodId, cardId),
        eq(payments.isHardDecline, true),
      ),
    );
}
