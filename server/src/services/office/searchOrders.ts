import type { OrderFilter, OrderSearch } from '@lawn/domain/types/office';
import { and, desc, eq, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { searchEntries } from '../../types/tables/office.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { matchWords } from './matchWords.ts';
import { orderListColumns } from './orderListColumns.ts';
import { orderNumberIn } from './typedSearch.ts';

/** Spelled out as the partial indexes on `orders` are, so that the database can use those. */
const filters: Record<OrderFilter, SQL | undefined> = {
  all: undefined,
  upcoming: sql`${orders.status} in ('scheduled', 'rescheduled', 'in_progress')`,
  unpaid: sql`(${orders.status} = 'payment_failed' or ${orders.paymentDueCents} > 0)`,
  completed: sql`${orders.status} = 'completed'`,
  cancelled: sql`${orders.status} = 'cancelled'`,
};

const selectOrders = (db: Queryable, where: SQL | undefined, limit: number) =>
  db.select(orderListColumns).from(orders).where(where).orderBy(desc(orders.number)).limit(limit);

async function isFound(db: Queryable, typed: string) {
  const yardsFound = db
    .select({ id: searchEntries.yardId })
    .from(searchEntries)
    .where(await matchWords(db, typed));
  return inArray(orders.yardId, yardsFound);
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
  const rows = await selectOrders(
    db,
    and(
      inScope,
      before === undefined ? undefined : lt(orders.number, before),
      number === undefined ? undefined : ne(orders.number, number),
      query.q ? await isFound(db, query.q) : undefined,
    ),
    query.limit + 1,
  );
  const fromTheTop = 2 ** 31 - 1;
  return toPage([...numbered, ...rows], query, (order) =>
    order.number === number ? fromTheTop : order.number,
  );
}
