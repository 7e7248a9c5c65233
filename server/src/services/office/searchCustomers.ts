import type { Address } from '@lawn/domain/types/address';
import type { CustomerListItem, SearchQuery } from '@lawn/domain/types/office';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { orders } from '../../types/tables/orders.ts';
import { isLiveCustomer } from '../auth/lockCustomer.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { lookUpMatches, matchesSearch, orderNumberIn } from './matchesSearch.ts';

const sortName = sql<string>`search_fold(users.name) collate "C"`;
const ownYards = sql`yards where yards.owner_id = users.id and yards.deleted_at is null`;

const firstAddress = sql<Address | null>`(
  select json_build_object('line1', line1, 'line2', line2, 'city', city, 'region', region, 'postalCode', postal_code)
  from ${ownYards} order by yards.created_at, yards.id limit 1)`;

async function matchesTyped(db: Queryable, typed: string) {
  const number = orderNumberIn(typed);
  const numbered =
    number === undefined
      ? []
      : await db.select({ customerId: orders.customerId }).from(orders).where(eq(orders.number, number));
  const matches = await lookUpMatches(db, typed);
  const ids = [...numbered, ...(matches?.filter(({ isCurrent }) => isCurrent) ?? [])].map(
    ({ customerId }) => customerId,
  );
  const isLookedUp = sql`users.id = any(${sql.param(ids)}::uuid[])`;
  if (matches) return isLookedUp;
  // A subquery that gives a value runs only for the customers that are read, where `exists` may run for all.
  return sql`(${isLookedUp} or (
    select bool_or(${matchesSearch(typed)})
    from (select) as anyone left join yards on yards.owner_id = users.id and yards.deleted_at is null))`;
}

/** By name. An order's number finds its customer. */
export async function searchCustomers(db: Queryable, query: SearchQuery) {
  // The cursor holds an id alone: a name could be longer than a cursor may be, and has no place in a URL.
  const after = readCursor(query, z.uuid());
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
    .where(
      and(
        isLiveCustomer(query.q ? await matchesTyped(db, query.q) : sql`true`),
        after
          ? sql`(${sortName}, users.id) > ((select ${sortName} from users where id = ${after}), ${after})`
          : undefined,
      ),
    )
    .orderBy(sortName, users.id)
    .limit(query.limit + 1);
  return toPage(rows, query, (customer) => customer.id);
}
