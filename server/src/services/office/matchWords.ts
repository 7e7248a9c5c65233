import { and, sql, type SQL } from 'drizzle-orm';
import { walkIfDense } from './walkList.ts';

/** An entry may have several words that begin so. Only its first is taken, which follows one that does not. */
const withWord = (typed: string) =>
  sql`search_terms where word between ${typed} and ${typed} || chr(1114111) and word_before < ${typed}`;

const withWords = (typed: string[]) =>
  sql`search_entries where search_beginnings(words) @> ${sql.param(typed)}::text[]`;

export type Match = ReturnType<typeof matchWords>;

/** The two ways to the entries, each a customer with one of their yards, in which each typed word begins a word. */
export const matchWords = (typed: string[]) => ({
  /** All of them, once each. `offset 0` keeps PostgreSQL from going down a list instead, however long that takes. */
  entries: sql`(select * from ${typed.length === 1 ? withWord(typed[0]!) : withWords(typed)} offset 0) as entry`,
  /** Asked of a row of `search_entries`. */
  isMatch: and(...typed.map((word) => sql`strpos(words, ${` ${word}`}) > 0`))!,
});

type EntryList = {
  where: SQL;
  /** An index of `search_entries` has this order. */
  order: SQL;
  /** Selects the keys of some entries, each once. */
  keysOf(entries: SQL): SQL;
};

/** An array of the keys of the first entries that match: walked to where they are many, and else sorted out of all. */
export function firstEntries(
  { entries, isMatch }: Match,
  { where, order, keysOf }: EntryList,
  limit: number,
) {
  const first = (rows: SQL, count: number) => sql`${keysOf(rows)} order by ${order} limit ${count}`;
  const list = {
    rows: sql`select * from search_entries where ${where} order by ${order}`,
    firstMatches: (rows: SQL, count: number) => first(sql`${rows} where ${isMatch}`, count),
  };
  return sql`coalesce(${walkIfDense(list, limit, 20)}, array(${first(sql`${entries} where ${where}`, limit)}))`;
}
