import { and, sql } from 'drizzle-orm';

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
