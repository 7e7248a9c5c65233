import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Deps } from '../../../types/deps.ts';
import { dispatchState } from '../../../types/tables/dispatch.ts';
import { lockDispatch } from '../lockDispatch.ts';
import type { ComparedPlan } from '../planner/compareDriving.ts';
import { planInWorker } from '../planner/planInWorker.ts';
import type { Problem } from '../planner/problem.ts';
import { readProblem } from './readProblem.ts';
import { notRunning, requestReplan } from './requestReplan.ts';
import { savePlan } from './savePlan.ts';

const leaseMs = 60_000;
const reportEveryMs = 500;

const leaseFrom = ({ clock }: Deps) => new Date(clock.now().getTime() + leaseMs);

/** Plans every unsettled job afresh, unless another process is doing so. */
export async function runReplan(deps: Deps) {
  const { db } = deps;
  const startedAt = deps.clock.now();
  const replanId = randomUUID();
  const isThisRun = eq(dispatchState.replanId, replanId);
  const claimed = await db
    .update(dispatchState)
    .set({ replanId, replanDueAt: null, replanLeasedUntil: leaseFrom(deps), progressPercent: 0 })
    .where(and(isNotNull(dispatchState.replanDueAt), isNull(dispatchState.replanId)))
    .returning({ replanId: dispatchState.replanId });
  if (claimed.length === 0) return;

  try {
    const { problem, versions } = await readProblem(db, startedAt);
    const plan = await planWithProgress(problem, startedAt, (progressPercent) => {
      db.update(dispatchState)
        .set({ progressPercent, replanLeasedUntil: leaseFrom(deps) })
        .where(isThisRun)
        .catch((err: unknown) => deps.log.warn({ err }, 'A replan could not report its progress'));
    });

    await db.transaction(async (tx) => {
      await lockDispatch(tx);
      const [state] = await tx.select().from(dispatchState).where(isThisRun).for('update');
      if (!state) return;
      const lastReplan = state.replanDueAt
        ? state.lastReplan
        : await savePlan(tx, deps, { problem, versions, plan });
      await tx
        .update(dispatchState)
        .set({ ...notRunning, lastReplan, reviewDueAt: null })
        .where(isThisRun);
      if (state.replanDueAt) await requestReplan(tx, deps);
    });
  } catch (error) {
    // Backdated, so that tomorrow's customers are still told their day if the replan keeps failing.
    await db
      .update(dispatchState)
      .set({ ...notRunning, replanDueAt: new Date(0) })
      .where(isThisRun);
    throw error;
  }
}

async function planWithProgress(
  problem: Problem,
  now: Date,
  report: (percent: number) => void,
): Promise<ComparedPlan> {
  if (problem.jobs.length === 0)
    return { routes: [], unplanned: [], driveMinutes: 0, driveMinutesBefore: 0, driveMinutesAfter: 0 };
  // A new seed each hour, so that asking again may find something better.
  const planning = planInWorker(problem, Math.floor(now.getTime() / 3_600_000));
  const reporting = setInterval(() => report(planning.percentDone()), reportEveryMs);
  return planning.plan.finally(() => clearInterval(reporting));
}
