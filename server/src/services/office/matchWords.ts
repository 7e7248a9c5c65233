import { sql, type SQL } from 'drizzle-orm';
import { beginsWith, type Word } from './typedSearch.ts';

/** Whether the row called `entry` has each of the words. */
function entryHas(words: Word[]) {
  if (words.length === 0) return sql`true`;
  return sql`(
    select bool_and(exists(
      select from search_terms
      where customer_id = entry.customer_id and yard_id is not distinct from entry.yard_id and ${beginsWith(sql`typed`)}))
    from unnest(${sql.param(words.map(({ text }) => text))}::text[]) as typed)`;
}

const entryId = sql`coalesce(yard_id, customer_id)`;
const termsOf = ({ text }: Word) => sql`search_terms where ${beginsWith(text)}`;

export type Match = NonNullable<ReturnType<typeof matchWords>>;

/**
 * The ways to find the entries, each a customer with one of their yards, in which each of the words begins a word.
 * The rarest must come first.
 */
export function matchWords([rarest, ...others]: Word[]) {
  if (!rarest) return undefined;
  const { common = [], uncommon = [] } = Object.groupBy(others, ({ isCommon }) =>
    isCommon ? 'common' : 'uncommon',
  );
  // With `is true`, PostgreSQL reads each word's terms once, into a hash table.
  const alsoHas = uncommon.map(
    (word) => sql` and (${entryId} in (select ${entryId} from ${termsOf(word)})) is true`,
  );
  return {
    isCommon: rarest.isCommon,
    /** The entries that have the rarest word and every uncommon one. An entry may stand twice. */
    candidates: sql`(select * from ${termsOf(rarest)}${sql.join(alsoHas)}) as candidates`,
    /**
     * Whether a candidate, called `entry`, has the other words too. It is slow, so ask it in the page's order,
     * of candidates sorted behind an `offset 0`, and only until the page is full.
     */
    hasTheRest: entryHas(common),
    /** Whether any of a few entries matches. */
    anyOf: (entries: SQL) => sql`(
      select true from search_terms as entry
      where ${entries} and ${beginsWith(rarest.text)} and ${entryHas(others)} limit 1) is true`,
  };
}
