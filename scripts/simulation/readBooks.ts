import { isNull } from 'drizzle-orm';
import type { Queryable } from '../../server/src/types/database.ts';
import type { LedgerItem } from '../../server/src/types/standIn.ts';
import { orderFlags, orders, statusEvents } from '../../server/src/types/tables/orders.ts';
import { payments, refunds } from '../../server/src/types/tables/payments.ts';
import { plans } from '../../server/src/types/tables/plans.ts';
import { standInTransactions } from '../../server/src/types/tables/standIn.ts';

function byOrder<Row extends { orderId: string }>(rows: Row[]) {
  const groups = Map.groupBy(rows, ({ orderId }) => orderId);
  return (orderId: string) => groups.get(orderId) ?? [];
}

/** Our rows, each order's beside the stand-in's own record of it. */
export async function readBooks(db: Queryable, ledger: LedgerItem[]) {
  const paymentsOf = byOrder(await db.select().from(payments).orderBy(payments.position));
  const refundsOf = byOrder(await db.select().from(refunds).orderBy(refunds.position));
  const { orderId, action, from, to } = statusEvents;
  const eventsOf = byOrder(
    await db.select({ orderId, action, from, to }).from(statusEvents).orderBy(statusEvents.version),
  );
  const flagsOf = byOrder(await db.select().from(orderFlags).where(isNull(orderFlags.dismissedAt)));
  const ledgerOf = byOrder(ledger.map((item) => ({ ...item, orderId: item.reference.split(':')[0]! })));

  const { id, status, createdAt, statusSetAt } = standInTransactions;
  const times = await db.select({ id, status, createdAt, statusSetAt }).from(standInTransactions);
  const saleTimes = new Map(times.map((sale) => [sale.id, sale]));

  const accounts = (await db.select().from(orders).orderBy(orders.number)).map((order) => ({
    order,
    payments: paymentsOf(order.id),
    refunds: refundsOf(order.id),
    events: eventsOf(order.id),
    flags: flagsOf(order.id).map(({ flag }) => flag),
    ledger: ledgerOf(order.id),
    saleTimes,
  }));
  return { accounts, ledger, plans: await db.select().from(plans) };
}

export type Books = Awaited<ReturnType<typeof readBooks>>;
export type Account = Books['accounts'][number];
