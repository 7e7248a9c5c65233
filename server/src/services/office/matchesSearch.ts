import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';

const phoneLike = /^[\d\s().+\-–]+$/;
const mostPieces = 8;

/** Past this many, matches are so common that reading the list in its own order fills a page soonest. */
const mostMatchesLookedUp = 1000;

/** The number in "1042", "#1042" or "order 1042". */
export function orderNumberIn(typed: string) {
  const digits = /^(?:order|pedido)?\s*#?\s*(\d{1,9})$/i.exec(typed)?.[1];
  return digits ? Number(digits) : undefined;
}

/** Phones and ZIPs are kept as bare digits, so the digits alone find one however it is typed. */
function piecesOf(typed: string) {
  const digits = typed.replace(/\D/g, '');
  if (phoneLike.test(typed) && digits.length >= 7 && !/^(\d+ \d{5}|\d{5}-\d{4})$/.test(typed))
    return [digits];
  return typed
    .replace(/\b(\d{5})-\d{4}\b/, '$1')
    .split(/[\s,<>]+/)
    .map((piece) => (/^\(?\d{3}[).-][\d.-]*$/.test(piece) ? piece.replace(/\D/g, '') : piece))
    .filter(Boolean)
    .slice(0, mostPieces);
}

/** `search_query`, and the indexed columns `users.words` and `yards.words`, are in the search_words migration. */
const wordsTyped = (typed: string, joiner: '&' | '|') =>
  sql`search_query(${sql.param(piecesOf(typed))}::text[], ${joiner})`;

/** For a query that joins `users` and `yards`: every typed word begins one in the contact details or the address. */
export const matchesSearch = (typed: string): SQL =>
  sql`(users.words || coalesce(yards.words, '')) @@ ${wordsTyped(typed, '&')}`;

type Match = { customerId: string; yardId: string | null; isCurrent: boolean };

/**
 * Looks up in the indexes what `matchesSearch` accepts, or gives null where that is a great many.
 * A match that is not current needed the address of a deleted yard.
 */
export async function lookUpMatches(db: Queryable, typed: string) {
  const [all, any] = [wordsTyped(typed, '&'), wordsTyped(typed, '|')];
  // Either the customer has one of the words or the yard has them all. `offset 0` rules out a join that reads every yard.
  const { rows } = await db.execute<Match>(sql`
    select users.id as "customerId", yards.id as "yardId", yards.deleted_at is null or users.words @@ ${all} as "isCurrent"
    from users left join lateral (select id, deleted_at, words from yards where owner_id = users.id offset 0) yards on true
    where users.words @@ ${any} and ${matchesSearch(typed)}
    union all
    select owner_id, id, deleted_at is null from yards where words @@ ${all}
    limit ${mostMatchesLookedUp + 1}`);
  return rows.length > mostMatchesLookedUp ? null : rows;
}
