import { sql, type SQL } from 'drizzle-orm';

const trialMatches = 4;

export type List = {
  /** Selects all of its rows, in order. */
  rows: SQL;
  /** Selects the keys of the first so many that match, among some of those rows. */
  firstMatches(rows: SQL, count: number): SQL;
};

/** An array of the keys of a list's first matches, or null if they are spread thinner than one row in `rowsPerMatch`. */
export function walkList({ rows, firstMatches }: List, count: number, rowsPerMatch: number) {
  const mostRows = count * rowsPerMatch;
  const keys = firstMatches(sql`(${rows} limit ${mostRows}) as listed`, count);
  return sql`(
    select keys from (select array(${keys}) as keys offset 0) as walked
    where cardinality(keys) = ${count} or not exists(${rows} offset ${mostRows}))`;
}

/** Sets out only if a short trial keeps that pace, and then allows for half of it. */
export const walkIfDense = (list: List, count: number, rowsPerMatch: number) =>
  sql`case when ${walkList(list, trialMatches, rowsPerMatch)} is not null then ${walkList(list, count, 2 * rowsPerMatch)} end`;
