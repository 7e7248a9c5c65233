import { sql, type SQL } from 'drizzle-orm';
import type { Match } from './matchWords.ts';
import { walkIfDense } from './walkList.ts';

type EntryList = {
  where: SQL;
  /** An index of `search_entries` has this order. */
  order: SQL;
  /** Selects the keys of some entries, each once. */
  keysOf(entries: SQL): SQL;
};

/** An array of the keys of the first entries that match: walked to where they are many, and else sorted out of all. */
export function firstEntries(
  { entries, isMatch, entriesPerMatch }: Match,
  { where, order, keysOf }: EntryList,
  limit: number,
) {
  const first = (rows: SQL, count: number) => sql`${keysOf(rows)} order by ${order} limit ${count}`;
  const list = {
    rows: sql`select * from search_entries where ${where} order by ${order}`,
    firstMatches: (rows: SQL, count: number) => first(sql`${rows} where ${isMatch}`, count),
  };
  return sql`coalesce(${walkIfDense(list, limit, entriesPerMatch)}, array(${first(sql`${entries} where ${where}`, limit)}))`;
}
