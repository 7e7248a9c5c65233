import { daySchema, type PageQuery } from '@lawn/domain/types/fields';
import { and, desc, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCursor, toPage, writeCursor } from '../http/paging.ts';
import { prepared } from '../sql/prepared.ts';
import { isUnfinishedJob } from './openOrders.ts';
import { jobJson, orderColumns } from './orderViews.ts';

const numberSchema = z.int32();
const pastEveryNumber = 2 ** 31 - 1;

/** A whole page in one row, with the number that it ends at if an older order follows. */
const newestFirst = (name: string, whose?: SQL) =>
  prepared(name, (db) => {
    const olderThan = (number: SQLWrapper) => and(whose, lt(orders.number, number));
    const page = db
      .select(orderColumns)
      .from(orders)
      .where(olderThan(sql.placeholder('before')))
      .orderBy(desc(orders.number))
      .limit(sql.placeholder('limit'))
      .as('page');
    const last = sql`min(page.number)`;
    const ifFollowed = db.select({ last }).from(orders).where(olderThan(last)).orderBy(desc(orders.number));
    return db
      .select({
        items: sql<string | null>`json_agg(page)::text`,
        endsAt: sql<number | null>`(${ifFollowed} limit 1)`,
      })
      .from(page);
  });
const selectAll = newestFirst('select_all_orders');
const selectCustomers = newestFirst(
  'select_customers_orders',
  eq(orders.customerId, sql.placeholder('customerId')),
);

/** A page of orders as finished JSON: the busiest reply of all is passed on without being parsed. */
export async function listOrdersAsJson(
  db: Queryable,
  { role, userId, customerId }: Caller,
  query: PageQuery,
) {
  const select = role === 'agent' && customerId === userId ? selectAll : selectCustomers;
  const before = readCursor(query, numberSchema) ?? pastEveryNumber;
  const [page] = await select(db, { customerId, before, limit: query.limit });
  const nextCursor = page?.endsAt ? writeCursor(page.endsAt) : null;
  return `{"items":${page?.items ?? '[]'},"nextCursor":${JSON.stringify(nextCursor)}}`;
}

const jobPositionSchema = z.tuple([daySchema, numberSchema]);

export async function listJobs(db: Queryable, mowerId: string, query: PageQuery) {
  const after = readCursor(query, jobPositionSchema);
  const rows = await db
    .select({ job: jobJson })
    .from(orders)
    .where(
      and(
        eq(orders.mowerId, mowerId),
        isUnfinishedJob,
        after && sql`(${orders.serviceByDate}, ${orders.number}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(orders.serviceByDate, orders.number)
    .limit(query.limit + 1);
  return toPage(
    rows.map((row) => row.job),
    query,
    (job) => [job.serviceByDate, job.number],
  );
}
