import type { OrderFilter, OrderSearch } from '@lawn/domain/types/office';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { orderListColumns } from './orderListColumns.ts';
import { fetchedAll, matching, orderNumberIn, withFetched, wordsIn } from './typedSearch.ts';

/** Spelled out as the partial indexes on `orders` are, so that the database can use those. */
const filters: Record<OrderFilter, SQL | undefined> = {
  all: undefined,
  upcoming: sql`${orders.status} in ('scheduled', 'rescheduled', 'in_progress')`,
  unpaid: sql`(${orders.status} = 'payment_failed' or ${orders.paymentDueCents} > 0)`,
  completed: sql`${orders.status} = 'completed'`,
  cancelled: sql`${orders.status} = 'cancelled'`,
};

/** Walking past this many orders costs about as much as going to one customer's. */
const ordersWalkedAYard = 50;
const longestWalk = 20_000;

const selectOrders = (db: Queryable, where: SQL | undefined, limit: number) =>
  db.select(orderListColumns).from(orders).where(where).orderBy(desc(orders.number)).limit(limit);

const isAtMatchingYard = (matches: SQL) =>
  sql`(select ${matches} from search_entries where customer_id = orders.customer_id and yard_id = orders.yard_id)`;

/** Walks back from the newest order and gives a page's numbers, or null once the walk has gone on too long. */
async function walk(db: Queryable, wanted: SQL | undefined, matches: SQL, limit: number) {
  const steps = sql`(select least(count(*) * ${ordersWalkedAYard}, ${longestWalk}) from fetched)`;
  const { rows } = await db.execute<{ number: number; gaveUp: boolean }>(sql`${withFetched(matches)}
    select number, step = ${steps} as "gaveUp" from (
      select number, customer_id, yard_id, row_number() over (order by number desc) as step
      from orders where ${wanted ?? sql`true`} order by number desc limit ${steps}
    ) as orders
    where step = ${steps}
      or case when ${fetchedAll} then yard_id in (select yard_id from fetched) else ${isAtMatchingYard(matches)} end
    order by number desc limit ${limit}`);
  return rows.at(-1)?.gaveUp ? null : sql`${sql.param(rows.map(({ number }) => number))}::int[]`;
}

/** Sorts the matching customers' order numbers, which an index holds, and reads only the orders that a page needs. */
const fromTheirCustomers = (wanted: SQL | undefined, matches: SQL, limit: number) => sql`array(
  select number from (
    select number from orders
    where customer_id = any(array(select customer_id from search_entries where ${matches}))
    order by number desc offset 0
  ) as theirs
  where (select ${and(wanted, isAtMatchingYard(matches))} from orders where number = theirs.number)
  order by number desc limit ${limit})`;

/** Picks a page of the wanted orders at the yards that match. */
async function isFound(db: Queryable, typed: string, wanted: SQL | undefined, limit: number) {
  const words = await wordsIn(db, typed);
  if (words.length === 0) return sql`false`;
  const matches = matching(words);
  const numbers = (await walk(db, wanted, matches, limit)) ?? fromTheirCustomers(wanted, matches, limit);
  return sql`${orders.number} = any(${numbers})`;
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
  const rows = await selectOrders(db, query.q ? await isFound(db, query.q, wanted, limit) : wanted, limit);
  const fromTheTop = 2 ** 31 - 1;
  return toPage([...numbered, ...rows], query, (order) =>
    order.number === number ? fromTheTop : order.number,
  );
}
