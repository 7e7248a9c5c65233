import { openStatuses } from '@lawn/domain/services/orderTransitions';
import { and, eq, gt, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import { isJobStatus, orders } from '../../types/tables/orders.ts';
import { refunds } from '../../types/tables/payments.ts';

export const isUnfinishedJob = isJobStatus(orders.status);

/** Work is still to be done, or money is still owed either way. */
const isOpen = or(
  inArray(orders.status, openStatuses),
  gt(orders.paymentDueCents, 0),
  isNotNull(orders.moneyUnresolvedSince),
  sql`exists (select from ${refunds} where ${refunds.orderId} = ${orders.id} and ${refunds.status} = 'pending')`,
);

async function anyOpen(db: Queryable, customerId: string, which?: SQL) {
  const where = and(eq(orders.customerId, customerId), which, isOpen);
  return (await db.select({ id: orders.id }).from(orders).where(where).limit(1)).length > 0;
}

/** Lock the customer first, so that none can be booked meanwhile. */
export const hasOpenOrders = (db: Queryable, customerId: string, yardId?: string) =>
  anyOpen(db, customerId, yardId === undefined ? undefined : eq(orders.yardId, yardId));

export const isCardNeededByOrders = (db: Queryable, customerId: string, cardId: string) =>
  anyOpen(db, customerId, and(eq(orders.paymentMethodId, cardId), isNull(orders.redoOfId)));

export async function moveOrdersToCard(tx: Tx, customerId: string, fromCardId: string, toCardId: string) {
  await tx
    .update(orders)
    .set({
      paymentMethodId: toCardId,
      // A job that waits on a declined card is looked at again at once, since the new one may work.
      holdDueAt: sql`case when ${orders.payBy} is null then ${orders.holdDueAt} else ${orders.createdAt} end`,
    })
    .where(and(eq(orders.customerId, customerId), eq(orders.paymentMethodId, fromCardId), isOpen));
}
