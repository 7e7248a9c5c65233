import type { Page, PageQuery } from '@lawn/domain/types/fields';
import type { LostPayment } from '@lawn/domain/types/lostPayment';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { Transaction } from '../../types/processor.ts';
import { users } from '../../types/tables/auth.ts';
import { paymentMethods } from '../../types/tables/cards.ts';
import { orders } from '../../types/tables/orders.ts';
import { lostPayments } from '../../types/tables/reconciliation.ts';
import { audit } from '../audit/audit.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { attemptIdOf, orderIdOf } from '../payments/money.ts';

/** A plan books its lost visit again under the same id, and that order takes up its own payments. */
const isWaiting = and(
  isNull(lostPayments.clearedAt),
  sql`not exists (select from orders where orders.id = lost_payments.order_id)`,
);

function kindOf({ type, status }: Transaction) {
  if (type === 'credit') return 'refund';
  return status === 'authorized' ? 'hold' : 'charge';
}

/** Puts a transaction that holds or moved money before the office, if we sent it and its order is gone. */
export async function noteIfLost({ db, clock }: Deps, transaction: Transaction) {
  const { id: transactionId, amountCents, cardToken } = transaction;
  const orderId = orderIdOf(transaction);
  if (!orderId || !attemptIdOf(transaction) || (await db.$count(orders, eq(orders.id, orderId))) > 0) return;
  const [card] = cardToken
    ? await db.select().from(paymentMethods).where(eq(paymentMethods.processorToken, cardToken))
    : [];
  const kind = kindOf(transaction);
  await db
    .insert(lostPayments)
    .values({ transactionId, orderId, customerId: card?.userId, kind, amountCents, foundAt: clock.now() })
    .onConflictDoNothing();
}

export async function listLostPayments(db: Queryable, query: PageQuery): Promise<Page<LostPayment>> {
  const rows = await db
    .select({ payment: lostPayments, customer: { id: users.id, name: users.name } })
    .from(lostPayments)
    .leftJoin(users, and(eq(users.id, lostPayments.customerId), isNull(users.deletedAt)))
    .where(and(isWaiting, gt(lostPayments.sequence, readCursor(query, z.int()) ?? 0)))
    .orderBy(lostPayments.sequence)
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query, ({ payment }) => payment.sequence);
  return {
    items: items.map(({ payment, customer }) => ({
      ...payment,
      customer,
      foundAt: payment.foundAt.toISOString(),
    })),
    nextCursor,
  };
}

export const countLostPayments = async (db: Queryable) => ({
  lostPayments: await db.$count(lostPayments, isWaiting),
});

export const clearLostPayment = ({ db, clock }: Deps, caller: Caller, id: string) =>
  db.transaction(async (tx) => {
    const now = clock.now();
    const [cleared] = await tx
      .update(lostPayments)
      .set({ clearedAt: now })
      .where(and(eq(lostPayments.id, id), isNull(lostPayments.clearedAt)))
      .returning();
    if (!cleared) return;
    const { customerId, amountCents, transactionId } = cleared;
    await audit(tx, caller, now, {
      action: 'lost_payment_cleared',
      subjectId: customerId ?? undefined,
      details: { amountCents, transactionId },
    });
  });
