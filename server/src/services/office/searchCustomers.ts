import type { Address } from '@lawn/domain/types/address';
import type { CustomerListItem, CustomerSearch } from '@lawn/domain/types/office';
import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { isLiveCustomer } from '../auth/lockCustomer.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { firstEntries } from './firstEntries.ts';
import { matchWords, type Match } from './matchWords.ts';
import { orderNumberIn } from './typedSearch.ts';
import { hasWaitingPlan } from './waitingPlans.ts';

const sortName = sql<string>`search_fold(users.name) collate "C"`;
const ownYards = sql`yards where yards.owner_id = users.id and yards.deleted_at is null`;

const firstAddress = sql<Address | null>`(
  select json_build_object('line1', line1, 'line2', line2, 'city', city, 'region', region, 'postalCode', postal_code)
  from ${ownYards} order by yards.created_at, yards.id limit 1)`;

/** `after` is the place in the list where the page before ended. */
const listedAfter = (after: SQL | undefined) =>
  isLiveCustomer(after ? sql`(${sortName}, users.id) > ${after}` : sql`true`);

/** An array of the ids of the first customers who match. */
function findCustomers(match: Match, after: SQL | undefined, limit: number) {
  const order = sql`sort_name, customer_id`;
  const where = after ? sql`is_listed and (${order}) > ${after}` : sql`is_listed`;
  const keysOf = (entries: SQL) => sql`select customer_id from ${entries} group by ${order}`;
  return firstEntries(match, { where, order, keysOf }, limit);
}

async function isFound(db: Queryable, typed: string, after: SQL | undefined, limit: number) {
  const number = orderNumberIn(typed);
  const match = await matchWords(db, typed);
  const ids = [match ? findCustomers(match, after, limit) : sql`'{}'::uuid[]`];
  if (number !== undefined) ids.push(sql`array(select customer_id from orders where number = ${number})`);
  return sql`users.id = any(${sql.join(ids, sql` || `)})`;
}

/** By name. An order's number finds its customer. */
export async function searchCustomers(db: Queryable, query: CustomerSearch) {
  // The cursor holds an id alone: a name could be longer than a cursor may be, and has no place in a URL.
  const lastId = readCursor(query, z.uuid());
  const after = lastId ? sql`((select ${sortName} from users where id = ${lastId}), ${lastId})` : undefined;
  const limit = query.limit + 1;
  const isShown = query.show === 'waiting' ? hasWaitingPlan : undefined;
  const { id, name, email, phone } = users;
  const rows: CustomerListItem[] = await db
    .select({
      id,
      name,
      email,
      phone,
      address: firstAddress,
      yardCount: sql<number>`(select count(*)::int from ${ownYards})`,
    })
    .from(users)
    .where(and(listedAfter(after), query.q ? await isFound(db, query.q, after, limit) : isShown))
    .orderBy(sortName, users.id)
    .limit(limit);
  return toPage(rows, query, (customer) => customer.id);
}
