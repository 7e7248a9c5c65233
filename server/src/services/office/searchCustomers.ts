import type { Address } from '@lawn/domain/types/address';
import type { CustomerListItem, SearchQuery } from '@lawn/domain/types/office';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { orders } from '../../types/tables/orders.ts';
import { yards } from '../../types/tables/yards.ts';
import { isLiveCustomer } from '../auth/lockCustomer.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { matchesSearch, orderNumberIn } from './matchesSearch.ts';

const sortName = sql<string>`search_fold(users.name) collate "C"`;
const ownYards = sql`yards where yards.owner_id = users.id and yards.deleted_at is null`;

const firstAddress = sql<Address | null>`(
  select json_build_object('line1', line1, 'line2', line2, 'city', city, 'region', region, 'postalCode', postal_code)
  from ${ownYards} order by yards.created_at, yards.id limit 1)`;

function idsMatching(db: Queryable, typed: string) {
  const byText = db
    .select({ id: users.id })
    .from(users)
    .leftJoin(yards, and(eq(yards.ownerId, users.id), isNull(yards.deletedAt)))
    .where(matchesSearch(typed));
  const number = orderNumberIn(typed);
  if (number === undefined) return byText;
  return byText.unionAll(db.select({ id: orders.customerId }).from(orders).where(eq(orders.number, number)));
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
        isLiveCustomer(query.q ? inArray(users.id, idsMatching(db, query.q)) : sql`true`),
        after
          ? sql`(${sortName}, users.id) > ((select ${sortName} from users where id = ${after}), ${after})`
          : undefined,
      ),
    )
    .orderBy(sortName, users.id)
    .limit(query.limit + 1);
  return toPage(rows, query, (customer) => customer.id);
}
