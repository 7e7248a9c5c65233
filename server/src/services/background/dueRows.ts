import { and, eq, getTableColumns, getTableName, inArray, lte, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Deps } from '../../types/deps.ts';
import { together } from '../sql/together.ts';
import { waitAtMost } from './waitAtMost.ts';

/** The rows of a table whose deadline has come. */
type DueRows<Table extends PgTable> = {
  table: Table;
  key: PgColumn;
  deadline: keyof Table['$inferSelect'] & string;
  /** Orders rows that fell due at the same moment, where a run must be repeatable. */
  thenBy?: PgColumn;
  where?: SQL;
  batchSize: number;
};

const afterFaultMs = 60_000;
const longestBatchMs = 10_000;

function queriesFor<Table extends PgTable>({ db, clock }: Deps, rows: DueRows<Table>) {
  const { key, thenBy, deadline, where, batchSize } = rows;
  const table: PgTable = rows.table;
  const dueAt = getTableColumns(table)[deadline]!;
  const isDue = and(lte(dueAt, clock.now()), where);
  return {
    isDue,
    batch: db
      .select({ key })
      .from(table)
      .where(isDue)
      .orderBy(dueAt, ...(thenBy ? [thenBy] : []))
      .limit(batchSize),
    postpone: (ms: number) => db.update(table).set({ [deadline]: new Date(clock.now().getTime() + ms) }),
  };
}

/**
 * A sweep for work that locks its own row and moves its own deadline. It tries the due rows one at a time, oldest
 * first, and puts off one that throws, so that it cannot block those behind it. With `headStartMs`, a row that takes
 * longer than that goes on while the next begins.
 */
export async function tryEachDue<Table extends PgTable>(
  deps: Deps,
  { headStartMs, ...rows }: DueRows<Table> & { headStartMs?: number },
  work: (key: string) => Promise<unknown>,
) {
  const { isDue, batch, postpone } = queriesFor(deps, rows);
  async function attempt(key: string) {
    try {
      await work(key);
    } catch (err) {
      const about = { table: getTableName(rows.table), deadline: rows.deadline, key };
      deps.log.error({ err, ...about }, 'Work that was due failed, and will be tried again');
      await postpone(afterFaultMs).where(and(eq(rows.key, key), isDue));
    }
  }

  const endMs = deps.clock.now().getTime() + longestBatchMs;
  const attempts: Promise<void>[] = [];
  for (const { key } of await batch) {
    const latest = attempt(key as string);
    attempts.push(latest);
    await (headStartMs ? waitAtMost(headStartMs, latest) : latest);
    // A server that is stopping waits for its sweeps, and a hanging vendor makes every row slow.
    if (deps.clock.now().getTime() > endMs) break;
  }
  return (await together(...attempts)).length;
}

/**
 * Claims a batch of due rows by postponing their deadline. Other processes then skip them with no lock held during a
 * vendor's call, and the new deadline is the retry if the work fails or its process dies.
 */
export async function claimDue<Table extends PgTable>(
  deps: Deps,
  rows: DueRows<Table>,
  retryAfterMs: number,
) {
  const { batch, postpone } = queriesFor(deps, rows);
  const unclaimed = batch.for('no key update', { skipLocked: true });
  const claimed = await postpone(retryAfterMs).where(inArray(rows.key, unclaimed)).returning();
  return claimed as Table['$inferSelect'][];
}
