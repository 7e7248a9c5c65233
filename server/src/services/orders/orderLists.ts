import { daySchema, type PageQuery } from '@lawn/domain/types/fields';
import { and, desc, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCursor, toPage, writeCursor } from '../http/paging.ts';
import { prepared } from '../http/prepared.ts';
import { isUnfinishedJob } from './openOrders.ts';
import { jobJson, orderJson } from './orderViews.ts';

const numberSchema = z.int32();
const pastEveryNumber = 2 ** 31 - 1;

const limit = sql`(${sql.placeholder('limit')}::int)`;

/** A whole page in one row. One order more than the page holds is read, to learn whether another follows. */
const newestFirst = (name: string, whose?: SQL) =>
  prepared(name, (db) => {
    const read = db
      .select({ number: orders.number, json: sql<string>`${orderJson}::text`.as('json') })
      .from(orders)
      .where(and(whose, lt(orders.number, sql.placeholder('before'))))
      .orderBy(desc(orders.number))
      .limit(sql.placeholder('limitAndOne'))
      .as('read');
    const inOrder = (column: SQLWrapper) => sql`(array_agg(${column} order by ${read.number} desc))`;
    return db
      .select({
        items: sql<string | null>`array_to_string(${inOrder(read.json)}[1 : ${limit}], ',')`,
        endsAt: sql<number | null>`case when count(*) > ${limit} then ${inOrder(read.number)}[${limit}] end`,
      })
      .from(read);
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
  const [page] = await select(db, { customerId, before, limit: query.limit, limitAndOne: query.limit + 1 });
  const nextCursor = page?.endsAt ? writeCursor(page.endsAt) : null;
  return `{"items":[${page?.items ?? ''}],"nextCursor":${JSON.stringify(nextCursor)}}`;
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
