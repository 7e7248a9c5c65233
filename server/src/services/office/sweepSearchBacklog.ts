import { sql } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';

/** Few enough that a booking never waits long for its customer's lock. */
const customersAtOnce = 20;

/** Brings the order numbers in `search_terms` up to date. A customer who is being changed waits for the next pass. */
export const sweepSearchBacklog = ({ db }: Pick<Deps, 'db'>) =>
  db.transaction(async (tx) => {
    const { rows } = await tx.execute<{ id: string }>(sql`
      select id from users where id = any(array(select customer_id from search_backlog limit ${customersAtOnce}))
      for no key update skip locked`);
    if (rows.length === 0) return 0;
    const theirs = sql`any(${sql.param(rows.map(({ id }) => id))}::uuid[])`;
    await tx.execute(sql`
      with noted as (delete from search_backlog where customer_id = ${theirs} returning yard_id)
      update search_terms as terms set (newest_order, newest_completed, newest_cancelled) =
        (newest.newest_order, newest.newest_completed, newest.newest_cancelled)
      from newest_orders as newest
      where terms.customer_id = ${theirs} and newest.customer_id = ${theirs}
        and terms.yard_id = newest.yard_id and newest.yard_id in (table noted)`);
    return rows.length;
  });
