import type { OrderFilter, OrderSearch } from '@lawn/domain/types/office';
import { and, desc, eq, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { searchEntries } from '../../types/tables/office.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { isUnfinishedJob } from '../orders/openOrders.ts';
import { matchWords } from './matchWords.ts';
import { orderListColumns } from './orderListColumns.ts';
import { orderNumberIn } from './typedSearch.ts';

/** Spelled out as the partial indexes on `orders` are, so that the database can use those. */
const filters: Record<OrderFilter, SQL | undefined> = {
  all: undefined,
  upcoming: isUnfinishedJob,
  unpaid: sql`(${orders.status} = 'payment_failed' or ${orders.paymentDueCents} > 0)`,
  completed: sql`${orders.status} = 'completed'`,
  cancelled: sql`${orders.status} = 'cancelled'`,
};

const selectOrders = (db: Queryable, where: SQL | undefined, limit: number) =>
  db.select(orderListColumns).from(orders).where(where).orderBy(desc(orders.number)).limit(limit);

const recentOrders = 3000;

/**
 * For a common word, the newest orders are scanned until the page is full. For a rare one, the matching yards' orders
 * are read. PostgreSQL's own choice scans every order when the matches are all old.
 */
async function findByWords(db: Queryable, typed: string, wanted: SQL | undefined, limit: number) {
  const yardsFound = db
    .select({ id: searchEntries.yardId })
    .from(searchEntries)
    .where(await matchWords(db, typed));
  const newest = (where: SQL | undefined, count: number) =>
    db
      .select({ number: orders.number, yardId: orders.yardId })
      .from(orders)
      .where(where)
      .orderBy(desc(orders.number))
      .limit(count);

  const recent = newest(wanted, recentOrders).as('recent');
  let found = await db
    .select()
    .from(recent)
    .where(inArray(recent.yardId, yardsFound))
    .orderBy(desc(recent.number))
    .limit(limit);
  if (found.length < limit)
    found = await newest(and(wanted, sql`${orders.yardId} = any(array${yardsFound})`), limit);
  const numbers = found.map(({ number }) => number);
  return selectOrders(db, inArray(orders.number, numbers), limit);
}

/** Newest first, but for the order whose number was typed, which leads the first page. */
export async function searchOrders(db: Queryable, query: OrderSearch) {
  const before = readCursor(query, z.int32());
  const number = orderNumberIn(query.q);
  const inScope = and(
    filters[query.show],
    query.customerId ? eq(orders.customerId, query.customerId) : undefined,
  );
  const numbered =
    number === undefined || before !== undefined
      ? []
      : await selectOrders(db, and(inScope, eq(orders.number, number)), 1);

  // A bare number may also be a house number or a ZIP; "#1042" can only be an order.
  if (number !== undefined && /\D/.test(query.q) && numbered.length > 0)
    return { items: numbered, nextCursor: null };
  const wanted = and(
    inScope,
    before === undefined ? undefined : lt(orders.number, before),
    number === undefined ? undefined : ne(orders.number, number),
  );
  const limit = query.limit + 1;
  const rows = await (query.q ? findByWords(db, query.q, wanted, limit) : selectOrders(db, wanted, limit));
  const fromTheTop = 2 ** 31 - 1;
  return toPage([...numbered, ...rows], query, (order) =>
    order.number === number ? fromTheTop : order.number,
  );
}
