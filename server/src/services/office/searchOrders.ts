import type { OrderFilter, OrderSearch } from '@lawn/domain/types/office';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { lookUpMatches, matchesSearch, orderNumberIn } from './matchesSearch.ts';
import { orderListColumns } from './orderListColumns.ts';

/** Spelled out as the partial indexes on `orders` are, so that the database can use those. */
const filters: Record<OrderFilter, SQL | undefined> = {
  all: undefined,
  upcoming: sql`${orders.status} in ('scheduled', 'rescheduled', 'in_progress')`,
  unpaid: sql`(${orders.status} = 'payment_failed' or ${orders.paymentDueCents} > 0)`,
  completed: sql`${orders.status} = 'completed'`,
  cancelled: sql`${orders.status} = 'cancelled'`,
};

/** Past this many yards, their orders are so common that reading back from the newest finds a page soonest. */
const mostYardsReadOneByOne = 300;

const selectOrders = (db: Queryable, where: SQL | undefined, limit: number) =>
  db
    .select(orderListColumns)
    .from(orders)
    .innerJoin(users, eq(users.id, orders.customerId))
    .where(where)
    .orderBy(desc(orders.number))
    .limit(limit);

/** Picks out the newest orders of the yards that match, without reading more than a page of each. */
async function atMatchingYards(db: Queryable, typed: string, wanted: SQL | undefined, limit: number) {
  const matches = await lookUpMatches(db, typed);
  if (!matches)
    return and(wanted, sql`(select ${matchesSearch(typed)} from yards where yards.id = orders.yard_id)`);
  const yardIds = sql`${sql.param(matches.map(({ yardId }) => yardId))}::uuid[]`;
  if (matches.length > mostYardsReadOneByOne) return and(wanted, sql`${orders.yardId} = any(${yardIds})`);
  return sql`${orders.number} = any(array(
    select newest.number from yards, lateral (
      select orders.number from orders
      where ${and(wanted, sql`orders.customer_id = yards.owner_id and orders.yard_id = yards.id`)}
      order by orders.number desc limit ${limit}
    ) newest
    where yards.id = any(${yardIds}) order by newest.number desc limit ${limit}))`;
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
    number === undefined ? undefined : sql`${orders.number} <> ${number}`,
  );
  const limit = query.limit + 1;
  const rows = await selectOrders(
    db,
    query.q ? await atMatchingYards(db, query.q, wanted, limit) : wanted,
    limit,
  );
  const fromTheTop = 2 ** 31 - 1;
  return toPage([...numbered, ...rows], query, (order) =>
    order.number === number ? fromTheTop : order.number,
  );
}
