import type { OrderFilter } from '@lawn/domain/types/office';
import { sql, type SQL } from 'drizzle-orm';
import { firstEntries } from './firstEntries.ts';
import type { Match } from './matchWords.ts';
import { walkIfDense, walkList, type List } from './walkList.ts';

export type OrderPage = {
  list: OrderFilter;
  /** Picks the orders that may be on the page. */
  wanted: SQL;
  /** The number that the page before ended with. */
  before: number | undefined;
  limit: number;
};

/** How thinly matches may be spread for a walk to pay. Looking up each order's words is far slower than a hash table. */
const ordersPerMatch = ({ entriesPerMatch }: Match) => ({
  lookedUp: Math.round(entriesPerMatch / 4),
  hashed: 100,
});

/** These lists grow with history. No order ever leaves them, so each yard's newest is kept with its words. */
const newestColumns: Partial<Record<OrderFilter, SQL>> = {
  all: sql`newest_order`,
  completed: sql`newest_completed`,
  cancelled: sql`newest_cancelled`,
};

/** For open work, which is little and has its own indexes by yard. */
const fromEveryYard = ({ entries }: Match, { wanted, limit }: OrderPage) => sql`array(
  select number from (
    select number from orders
    where ${wanted} and yard_id = any(array(
      select yard_id from ${entries} where newest_order >= (select min(number) from orders where ${wanted})))
    offset 0
  ) as found order by number desc limit ${limit})`;

/** Selects from the orders of the row called `yard`, newest first. */
const ordersAtYard = (wanted: SQL, oldest: SQL | number, count: SQL | number) => sql`(
  select number from orders
  where yard_id = yard.yard_id and number between ${oldest} and yard.newest and ${wanted}
  order by number desc limit ${count})`;

/** An array of the newest order of each yard, for one page of yards. */
function newestOfYards(match: Match, { wanted, before, limit }: OrderPage, newest: SQL) {
  if (before === undefined) {
    const keysOf = (entries: SQL) => sql`select ${newest} from ${entries}`;
    return firstEntries(
      match,
      { where: sql`${newest} > 0`, order: sql`${newest} desc nulls last`, keysOf },
      limit,
    );
  }
  // A yard's newest order may have been shown already. The next one then takes its place.
  return sql`array(
    select case when newest < ${before} then newest else ${ordersAtYard(wanted, 0, 1)} end
    from (select yard_id, ${newest} as newest from ${match.entries}) as yard
    where newest > 0 order by 1 desc nulls last limit ${limit})`;
}

/**
 * A page of orders lies within the page of yards whose newest orders are newest. It reaches no further back than the
 * last of those or, with fewer yards, than an even share of each one's orders does. No history is read beyond that.
 */
function fromNewestYards(newestNumbers: SQL, { wanted, limit }: OrderPage) {
  const share = sql`(select ceil(${limit}::float / count(*)) from yards)`;
  const sample = sql`select number from yards as yard, lateral ${ordersAtYard(wanted, 0, share)} as sample`;
  const lastOnPage = (numbers: SQL) => sql`(${numbers} order by 1 desc offset ${limit - 1} limit 1)`;
  return sql`array(
    with yards as (select yard_id, number as newest from orders where number = any(${newestNumbers})),
      reach as (select coalesce(${lastOnPage(sql`select newest from yards`)}, ${lastOnPage(sample)}, 0))
    select number from yards as yard, lateral ${ordersAtYard(wanted, sql`(table reach)`, limit)} as reached
    order by number desc limit ${limit})`;
}

const orderList = ({ wanted }: OrderPage, isMatch: SQL): List => ({
  rows: sql`select number, yard_id from orders where ${wanted} order by number desc`,
  firstMatches: (rows, count) =>
    sql`select number from ${rows} where ${isMatch} order by number desc limit ${count}`,
});

/** An array of order numbers, among which is the page of those at yards that match. */
export function findOrders(match: Match, page: OrderPage) {
  const yardMatches = sql`(select ${match.isMatch} from search_entries where yard_id = listed.yard_id)`;
  const inBacklog = sql`array(select order_number from search_backlog as listed where ${yardMatches})`;
  const { lookedUp, hashed } = ordersPerMatch(match);
  const walked = () => walkIfDense(orderList(page, yardMatches), page.limit, lookedUp);
  const newest = newestColumns[page.list];
  if (!newest) return sql`coalesce(${walked()}, ${fromEveryYard(match, page)} || ${inBacklog})`;

  const byYard = sql`${fromNewestYards(newestOfYards(match, page, newest), page)} || ${inBacklog}`;
  if (page.before === undefined) return byYard;

  // Going by yard opens again each one that earlier pages showed, so where they are many a long walk is quicker.
  const areMany = sql`exists(select from ${match.entries} offset ${4 * page.limit})`;
  // With `is true`, PostgreSQL reads the matches once, into a hash table.
  const isAmongMatches = sql`yard_id in (select yard_id from ${match.entries}) is true`;
  const walkedFar = walkList(orderList(page, isAmongMatches), page.limit, hashed);
  return sql`coalesce(${walked()}, case when ${areMany} then ${walkedFar} end, ${byYard})`;
}
