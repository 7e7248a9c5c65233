import { daySchema, type PageQuery } from '@lawn/domain/types/fields';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { prepared } from '../http/prepared.ts';
import { isUnfinishedJob } from './openOrders.ts';
import { jobJson, orderJson } from './orderViews.ts';

const numberSchema = z.int32();
const pastEveryNumber = 2 ** 31 - 1;

const newestFirst = (name: string, whose?: SQL) =>
  prepared(name, (db) =>
    db
      .select({ number: orders.number, json: sql<string>`${orderJson}::text` })
      .from(orders)
      .where(and(whose, lt(orders.number, sql.placeholder('before'))))
      .orderBy(desc(orders.number))
      .limit(sql.placeholder('limit')),
  );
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
  const page = toPage(
    await select(db, { customerId, before, limit: query.limit + 1 }),
    query,
    (row) => row.number,
  );
  return `{"items":[${page.items.map((row) => row.json).join()}],"nextCursor":${JSON.stringify(page.nextCursor)}}`;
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
