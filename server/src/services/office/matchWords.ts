import { sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { searchEntries } from '../../types/tables/office.ts';
import { piecesOf } from './typedSearch.ts';

/** As in "Van der Berg". */
const mostPartsOfAName = 3;

/** The database splits and folds the words, just as it did those that it stored. An email stays one word. */
async function foldedWords(db: Queryable, typed: string) {
  const { rows } = await db.execute<{ word: string }>(sql`
    select word from unnest(${sql.param(piecesOf(typed))}::text[]) as piece,
      unnest(case when piece like '_%@%' then array[search_fold(piece)] else search_words(piece) end) as word`);
  return rows.map(({ word }) => word);
}

/** The word at `index`, alone and run together with its neighbours, so that "De Luca" finds DeLuca. */
function spellingsOf(words: string[], index: number) {
  const spellings = new Set([words[index]!]);
  for (let first = Math.max(0, index - mostPartsOfAName + 1); first <= index; first++) {
    for (let last = index; last < Math.min(words.length, first + mostPartsOfAName); last++) {
      const joined = words.slice(first, last + 1).join('');
      if (/^\p{L}+$/u.test(joined)) spellings.add(joined);
    }
  }
  return [...spellings];
}

/** Folding has removed every apostrophe, so only a backslash needs escaping. */
const asPrefix = (word: string) => `'${word.replaceAll('\\', '\\\\')}':*`;

/** The condition on `searchEntries` that each typed word begins one of an entry's words. */
export async function matchWords(db: Queryable, typed: string) {
  const words = await foldedWords(db, typed);
  if (words.length === 0) return sql`false`;
  const query = words.map((_, index) => `(${spellingsOf(words, index).map(asPrefix).join(' | ')})`);
  return sql`${searchEntries.words} @@ ${query.join(' & ')}::tsquery`;
}
