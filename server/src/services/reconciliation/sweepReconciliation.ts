import { eq, sql } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { databaseLife } from '../../types/tables/databaseLife.ts';
import { reconciliation } from '../../types/tables/reconciliation.ts';
import { mendDifference } from './mendDifference.ts';
import { reconcile } from './reconcile.ts';

const hourMs = 3_600_000;
const dayMs = 24 * hourMs;
/** 09:00 UTC, which is night across the United States. */
const nightMs = 9 * hourMs;
/** A transaction is compared each night until its hold has had time to end. */
const lookBackMs = 8 * dayMs;

const nextNight = (now: Date) =>
  new Date((Math.floor((now.getTime() - nightMs) / dayMs) + 1) * dayMs + nightMs);

/** After what may have been a restore, the comparison is due at once, and reaches back past the longest hold. */
const noticeRestore = ({ db, clock }: Deps) =>
  db
    .update(reconciliation)
    .set({
      comparedIn: databaseLife,
      dueAt: clock.now(),
      comparedUntil: sql`${reconciliation.comparedUntil} - interval '23 days'`,
    })
    .where(sql`${reconciliation.comparedIn} is distinct from ${databaseLife}`);

export async function sweepReconciliation(deps: Deps) {
  const { db, log } = deps;
  await noticeRestore(deps);
  const now = deps.clock.now();
  const [state] = await db.select().from(reconciliation);
  if (!state)
    await db
      .insert(reconciliation)
      .values({ dueAt: nextNight(now), comparedUntil: now, comparedIn: databaseLife })
      .onConflictDoNothing();
  if (!state || state.dueAt > now) return 0;

  // Postponing the deadline stops other processes from running tonight's comparison, and is the retry if this one
  // fails.
  const claimed = await db
    .update(reconciliation)
    .set({ dueAt: new Date(now.getTime() + hourMs) })
    .where(eq(reconciliation.dueAt, state.dueAt))
    .returning();
  if (claimed.length === 0) return 0;

  const report = await reconcile(deps, new Date(state.comparedUntil.getTime() - lookBackMs), mendDifference);
  if (!report) return 1;
  for (const difference of report.differences)
    log.warn(difference, "A payment differs from the processor's record");
  await db.update(reconciliation).set({ dueAt: nextNight(now), comparedUntil: now });
  return 1;
}
