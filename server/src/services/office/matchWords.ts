import { and, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { prepared } from '../http/prepared.ts';
import { piecesOf } from './typedSearch.ts';

/** The entries, each a customer with one of their yards, in which each typed word begins a word. */
export type Match = {
  /** All of them, once each. */
  entries: SQL;
  /** Asked of a row of `search_entries`. */
  isMatch: SQL;
  /** How thinly they may be spread for a walk down all entries to be quicker than sorting them. */
  entriesPerMatch: number;
};

/** The database splits and folds the words, just as it did those that it stored. An email stays one word. */
const selectWords = prepared('select_typed_words', (db) =>
  db.select({
    word: sql<string>`word`,
    entryCount: sql<number>`(select reltuples from pg_class where oid = 'search_entries'::regclass)`,
  }).from(sql`
    unnest(${sql.placeholder('pieces')}::text[]) as piece,
    unnest(case when piece like '_%@%' then array[search_fold(piece)] else search_words(piece) end) as word`),
);

/** An entry may have several words that begin so. Only its first is taken, which follows one that does not. */
const withWord = (typed: string) =>
  sql`search_terms where word between ${typed} and ${typed} || chr(1114111) and word_before < ${typed}`;

const withWords = (typed: string[]) =>
  sql`search_entries where search_beginnings(words) @> ${sql.param(typed)}::text[]`;

/** With one match in n, a walk reads 50 × n entries for a page, and a sort reads all ÷ n. This n makes them equal. */
const breakEven = (entryCount: number) => Math.round(Math.sqrt(Math.max(entryCount, 20_000) / 50));

/** Undefined if the text has no word in it. */
export async function matchWords(db: Queryable, typed: string): Promise<Match | undefined> {
  const rows = await selectWords(db, { pieces: piecesOf(typed) });
  const [first] = rows;
  if (!first) return undefined;
  const words = rows.map(({ word }) => word);
  return {
    // `offset 0` keeps PostgreSQL from going down a list instead, however long that takes.
    entries: sql`(select * from ${words.length === 1 ? withWord(first.word) : withWords(words)} offset 0) as entry`,
    isMatch: and(...words.map((word) => sql`strpos(words, ${` ${word}`}) > 0`))!,
    entriesPerMatch: breakEven(first.entryCount),
  };
}

/** A customer has few entries, so no index of words is needed. */
export function withinCustomer(match: Match, customerId: string): Match {
  const isMatch = sql`customer_id = ${customerId} and ${match.isMatch}`;
  return {
    ...match,
    isMatch,
    entries: sql`(select * from search_entries where ${isMatch} offset 0) as entry`,
  };
}
