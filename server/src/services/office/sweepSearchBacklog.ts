import { sql, type SQL } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';

/** Few enough that a booking never waits long for its customer's lock. */
const customersAtOnce = 20;

const copyNewest = (table: SQL) => sql`
  update ${table} as stale set (newest_order, newest_completed, newest_cancelled) =
    (newest.newest_order, newest.newest_completed, newest.newest_cancelled)
  from newest where stale.customer_id = newest.customer_id and stale.yard_id = newest.yard_id`;

/** Brings the order numbers of the search tables up to date. A customer who is being changed waits for the next pass. */
export const sweepSearchBacklog = ({ db }: Pick<Deps, 'db'>) =>
  db.transaction(async (tx) => {
    const { rows } = await tx.execute<{ id: string }>(sql`
      select id from users where id = any(array(select customer_id from search_backlog limit ${customersAtOnce}))
      for no key update skip locked`);
    if (rows.length === 0) return 0;
    const theirs = sql`any(${sql.param(rows.map(({ id }) => id))}::uuid[])`;
    await tx.execute(sql`
      with noted as (delete from search_backlog where customer_id = ${theirs} returning yard_id),
        newest as (select * from newest_orders where customer_id = ${theirs} and yard_id in (table noted)),
        entries as (${copyNewest(sql`search_entries`)})
      ${copyNewest(sql`search_terms`)}`);
    return rows.length;
  });
