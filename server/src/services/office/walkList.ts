import { sql, type SQL } from 'drizzle-orm';

/** A walk may fall this many matches behind its pace. */
const slack = 4;

type Walk = {
  /** Selects all of the list's rows, each with a `key`. */
  rows: SQL;
  order: SQL;
  /** Asked of each row, which is called `list`. */
  isMatch: SQL;
  /** The pace: it goes on while one row in this many matches. */
  rowsAMatch: number;
  limit: number;
};

/**
 * An array of the keys of a list's first matching rows, or null if they are too thinly spread to walk to. Once it is
 * behind, rows that do not match fill the page too, which both ends the walk and shows that it gave up.
 */
export const walkList = ({ rows, order, isMatch, rowsAMatch, limit }: Walk) => sql`(
  select coalesce(array_agg(key), '{}') from (
    select is_match, key from (
      select *, row_number() over so_far as step, count(*) filter (where is_match) over so_far as matches
      from (
        select *, ${isMatch} as is_match from (${rows}) as list
        order by ${order} limit ${(limit + slack) * rowsAMatch + limit}
      ) as checked
      window so_far as (order by ${order} rows unbounded preceding)
    ) as counted
    where is_match or step > (matches + ${slack}) * ${rowsAMatch} order by ${order} limit ${limit}
  ) as page having bool_and(is_match) is not false)`;
