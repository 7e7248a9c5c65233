import type { Address } from '@lawn/domain/types/address';
import type { CustomerListItem, SearchQuery } from '@lawn/domain/types/office';
import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { isLiveCustomer } from '../auth/lockCustomer.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { fetchedAll, matching, orderNumberIn, withFetched, wordsIn } from './typedSearch.ts';

const sortName = sql<string>`search_fold(users.name) collate "C"`;
const ownYards = sql`yards where yards.owner_id = users.id and yards.deleted_at is null`;

const firstAddress = sql<Address | null>`(
  select json_build_object('line1', line1, 'line2', line2, 'city', city, 'region', region, 'postalCode', postal_code)
  from ${ownYards} order by yards.created_at, yards.id limit 1)`;

/** `after` is the place in the list where the page before ended. */
type Span = { after: SQL | undefined; limit: number };

const firstOf = (entries: SQL, { after, limit }: Span) => sql`array(
  select customer_id from (
    select distinct sort_name, customer_id from (${entries}) as entries
    where ${and(sql`is_listed`, after && sql`(sort_name, customer_id) > ${after}`)}
    order by sort_name, customer_id limit ${limit}
  ) as page)`;

/** The first customers who match, or null where too many do to fetch and sort them. */
async function fetchFew(db: Queryable, matches: SQL, span: Span) {
  const { rows } = await db.execute<{ ids: string[] }>(
    sql`${withFetched(matches)} select ${firstOf(sql`table fetched`, span)} as ids where ${fetchedAll}`,
  );
  return rows[0] ? sql`${sql.param(rows[0].ids)}::uuid[]` : null;
}

/** Walks the list by name until a page is full. Wrapped in `coalesce`, the test cannot draw in the index of terms. */
const walk = (matches: SQL, span: Span, stretch = sql`true`) =>
  firstOf(sql`select * from search_entries where ${stretch} and coalesce(${matches}, false)`, span);

/** An array of customers that holds at least the page's. */
async function findCustomers(db: Queryable, words: string[], span: Span) {
  if (words.length === 0) return sql`'{}'::uuid[]`;
  const few = words.length > 1 && (await fetchFew(db, matching(words), span));
  if (few) return few;

  // The Zoes stand together at the end of the list, so a walk from the top suits only matches that are spread out.
  const elsewhere = await fetchFew(db, matching(words, { exceptNamesThatBeginSo: true }), span);
  if (!elsewhere) return walk(matching(words), span);
  const byFirstName = words.map((word) =>
    walk(matching(words), span, sql`sort_name between ${word} and ${`${word}\u{10ffff}`}`),
  );
  return sql.join([elsewhere, ...byFirstName], sql` || `);
}

async function isFound(db: Queryable, typed: string, span: Span) {
  const number = orderNumberIn(typed);
  const ids = [await findCustomers(db, await wordsIn(db, typed), span)];
  if (number !== undefined) ids.push(sql`array(select customer_id from orders where number = ${number})`);
  return sql`users.id = any(${sql.join(ids, sql` || `)})`;
}

/** By name. An order's number finds its customer. */
export async function searchCustomers(db: Queryable, query: SearchQuery) {
  // The cursor holds an id alone: a name could be longer than a cursor may be, and has no place in a URL.
  const lastId = readCursor(query, z.uuid());
  const after = lastId ? sql`((select ${sortName} from users where id = ${lastId}), ${lastId})` : undefined;
  const limit = query.limit + 1;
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
        isLiveCustomer(query.q ? await isFound(db, query.q, { after, limit }) : sql`true`),
        after && sql`(${sortName}, users.id) > ${after}`,
      ),
    )
    .orderBy(sortName, users.id)
    .limit(limit);
  return toPage(rows, query, (customer) => customer.id);
}
