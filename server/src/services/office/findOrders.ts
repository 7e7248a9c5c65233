import type { OrderFilter } from '@lawn/domain/types/office';
import { sql, type SQL } from 'drizzle-orm';
import type { Match } from './matchWords.ts';
import { walkList } from './walkList.ts';

export type OrderPage = {
  /** Undefined for one customer's orders. */
  list: OrderFilter | undefined;
  /** Picks the orders that may be on the page. */
  wanted: SQL;
  /** The part of `wanted` that goes by an order's number alone. */
  allowsNumber(number: SQL): SQL;
  isFirst: boolean;
  limit: number;
};

/** These lists grow with history. No order ever leaves them, so each yard's newest is kept with its words. */
const newestColumns: Partial<Record<OrderFilter, SQL>> = {
  all: sql`newest_order`,
  completed: sql`newest_completed`,
  cancelled: sql`newest_cancelled`,
};

/** For open work, which has indexes by yard, and for one customer's orders. */
const fromEveryYard = ({ candidates, hasTheRest }: Match, { wanted, limit }: OrderPage) => sql`array(
  select number from (
    select number, customer_id, yard_id from orders
    where ${wanted} and yard_id = any(array(
      select yard_id from ${candidates} where newest_order >= (select min(number) from orders where ${wanted})))
    order by number desc offset 0
  ) as entry
  where ${hasTheRest} order by number desc limit ${limit})`;

/**
 * A page of orders lies within the page of yards whose newest orders are newest. It reaches no further back than the
 * last of those or, with fewer yards, than an even share of each one's orders does. No history is read beyond that.
 */
function fromNewestYards({ candidates, hasTheRest }: Match, page: OrderPage, newest: SQL) {
  const { wanted, allowsNumber, limit } = page;
  const ordersAtYard = (oldest: SQL | number, count: SQL | number) => sql`(
    select number from orders
    where customer_id = yard.customer_id and yard_id = yard.yard_id and number between ${oldest} and yard.newest and ${wanted}
    order by number desc limit ${count})`;
  const share = sql`(select ceil(${limit}::float / count(*)) from yards)`;
  const sample = sql`select number from yards as yard, lateral ${ordersAtYard(0, share)} as sample`;
  const lastOnPage = (numbers: SQL) => sql`(${numbers} order by 1 desc offset ${limit - 1} limit 1)`;
  // On a later page, a yard's newest order may have been shown already. The next one then takes its place.
  return sql`array(
    with yards as (
      select distinct on (newest) * from (
        select customer_id, yard_id, case when ${allowsNumber(sql`newest`)} then newest else ${ordersAtYard(0, 1)} end as newest
        from (select customer_id, yard_id, ${newest} as newest from ${candidates}) as yard
        where newest is not null order by 3 desc nulls last offset 0
      ) as entry
      where newest is not null and ${hasTheRest} order by newest desc nulls last limit ${limit}
    ), reach as (select coalesce(${lastOnPage(sql`select newest from yards`)}, ${lastOnPage(sample)}, 0))
    select number from yards as yard, lateral ${ordersAtYard(sql`(table reach)`, limit)} as reached
    order by number desc limit ${limit})`;
}

/** An array of order numbers, among which is the page of those at yards that match. */
export function findOrders(match: Match, page: OrderPage) {
  const isMatch = match.anyOf(sql`customer_id = list.customer_id and yard_id = list.yard_id`);
  const walk = (test: SQL, rowsAMatch: number) =>
    walkList({
      rows: sql`select number as key, customer_id, yard_id from orders where ${page.wanted}`,
      order: sql`key desc`,
      isMatch: test,
      rowsAMatch,
      limit: page.limit,
    });
  const newest = page.list && newestColumns[page.list];
  const byYard = newest ? fromNewestYards(match, page, newest) : fromEveryYard(match, page);
  const atCandidate = sql`yard_id in (select yard_id from ${match.candidates}) is true and ${isMatch}`;

  // A later page is walked to as well, since going by yard opens again each one that earlier pages showed.
  const walked = match.isCommon ? walk(isMatch, 10) : page.isFirst ? sql`null` : walk(atCandidate, 100);
  const inBacklog = sql`array(select order_number from search_backlog as list where ${isMatch})`;
  return sql`coalesce(${walked}, ${byYard}) || ${inBacklog}`;
}
