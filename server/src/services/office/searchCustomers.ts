import type { Address } from '@lawn/domain/types/address';
import type { CustomerListItem, CustomerSearch } from '@lawn/domain/types/office';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { searchEntries } from '../../types/tables/office.ts';
import { orders } from '../../types/tables/orders.ts';
import { isLiveCustomer } from '../auth/lockCustomer.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { matchWords } from './matchWords.ts';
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

async function isFound(db: Queryable, typed: string) {
  const byWords = db
    .select({ id: searchEntries.customerId })
    .from(searchEntries)
    .where(and(eq(searchEntries.isListed, true), await matchWords(db, typed)));
  const number = orderNumberIn(typed);
  if (number === undefined) return inArray(users.id, byWords);
  const byNumber = db.select({ id: orders.customerId }).from(orders).where(eq(orders.number, number));
  return inArray(users.id, byWords.unionAll(byNumber));
}

/** By name. An order's number finds its customer. */
export async function searchCustomers(db: Queryable, query: CustomerSearch) {
  // The cursor holds an id alone: a name could be longer than a cursor may be, and has no place in a URL.
  const lastId = readCursor(query, z.uuid());
  const after = lastId ? sql`((select ${sortName} from users where id = ${lastId}), ${lastId})` : undefined;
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
    .where(and(listedAfter(after), query.q ? await isFound(db, query.q) : isShown))
    .orderBy(sortName, users.id)
    .limit(query.limit + 1);
  return toPage(rows, query, (customer) => customer.id);
}
