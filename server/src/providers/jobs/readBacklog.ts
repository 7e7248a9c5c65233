import { sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../types/database.ts';
import type { Job } from '../../types/jobs.ts';
import { deliveries } from '../../types/tables/notifications.ts';

const unfinished = sql`from pgboss.job where state in ('created', 'retry', 'active')`;

/**
 * How many jobs of each kind are not yet done, and for how long the oldest has waited. A notice whose send failed
 * is no longer a job, and counts as the kind `delivery`.
 */
export async function readBacklog({ db }: Database) {
  const { rows } = await db.execute<{ kind: string; count: number; oldestSeconds: number }>(sql`
    select data->'job'->>'name' as kind, count(*), date_part('epoch', now() - min(created_on)) as "oldestSeconds"
    ${unfinished} group by 1
    union all
    select 'delivery', count(*), date_part('epoch', now() - min(${deliveries.createdAt})) from ${deliveries} having count(*) > 0`);
  return rows;
}

export async function readUnfinishedJobs(db: Queryable): Promise<Job[]> {
  const { rows } = await db.execute<{ job: Job }>(
    sql`select data->'job' as job ${unfinished} order by data->'turn'`,
  );
  return rows.map(({ job }) => job);
}
