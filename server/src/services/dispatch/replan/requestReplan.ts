import { addDays, instantOf } from '@lawn/domain/services/days';
import type { Replan } from '@lawn/domain/types/dispatch';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Queryable, Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { dispatchState } from '../../../types/tables/dispatch.ts';
import { audit } from '../../audit/audit.ts';
import { isRepeat } from '../../http/idempotency.ts';
import { companyDay } from '../companyDay.ts';
import { lockDispatch } from '../lockDispatch.ts';

/** An hour before tomorrow's customers are told. */
const eveningHour = 17;

/** A replan that is already running is made stale by this: it saves nothing, and another follows. */
export async function requestReplan(tx: Tx, deps: Deps) {
  const set = { replanDueAt: deps.clock.now() };
  await tx.insert(dispatchState).values(set).onConflictDoUpdate({ target: dispatchState.only, set });
  await deps.jobs.enqueue(tx, { name: 'replan', payload: {} });
}

export async function readReplan(db: Queryable): Promise<Replan> {
  const [state] = await db.select().from(dispatchState);
  const last = state?.lastReplan ?? null;
  if (state?.replanDueAt) return { status: 'waiting', progressPercent: 0, last };
  if (state?.replanId) return { status: 'running', progressPercent: state.progressPercent, last };
  return { status: 'idle', progressPercent: 0, last };
}

/** Joins a replan that is waiting or running, if there is one. */
export const replanNow = (deps: Deps, caller: Caller) =>
  deps.db.transaction(async (tx) => {
    const wasAsked = await isRepeat(tx, caller);
    await lockDispatch(tx);
    if (!wasAsked && (await readReplan(tx)).status === 'idle') {
      await requestReplan(tx, deps);
      await audit(tx, caller, deps.clock.now(), { action: 'replanned' });
    }
    return readReplan(tx);
  });

/** Asks for each evening's replan, only one for any number that were missed, and again for one whose process died. */
export async function sweepReplans(deps: Deps) {
  const now = deps.clock.now();
  const { today, timeZone } = await companyDay(deps.db, now);
  const lastEvening = now >= instantOf(today, timeZone, eveningHour) ? today : addDays(today, -1);
  const isDue = (state: typeof dispatchState.$inferSelect) =>
    (state.lastEvening ?? '') < lastEvening ||
    (state.replanLeasedUntil !== null && state.replanLeasedUntil < now);

  const [seen] = await deps.db.select().from(dispatchState);
  if (!seen) await deps.db.insert(dispatchState).values({ lastEvening }).onConflictDoNothing();
  if (!seen || !isDue(seen)) return 0;

  return deps.db.transaction(async (tx) => {
    const [state] = await tx.select().from(dispatchState).for('update');
    if (!state || !isDue(state)) return 0;
    await tx
      .update(dispatchState)
      .set({ lastEvening, ...(state.replanLeasedUntil && state.replanLeasedUntil < now && notRunning) })
      .where(eq(dispatchState.only, true));
    await requestReplan(tx, deps);
    return 1;
  });
}

export const notRunning = { replanId: null, replanLeasedUntil: null, progressPercent: 0 };
