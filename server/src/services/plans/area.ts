import { and, eq, lte } from 'drizzle-orm';
import type { Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { plans } from '../../types/tables/plans.ts';
import { endPlans, isLivePlan } from './endPlans.ts';
import { lockPlan } from './lockPlan.ts';
import { planRoutes } from './planRoutes.ts';
import { reviewPlan } from './reviewPlan.ts';

const afterFaultMs = 60_000;

async function sweepPlans(deps: Deps) {
  const now = deps.clock.now();
  const isDue = lte(plans.dueAt, now);
  const due = await deps.db
    .select({ id: plans.id })
    .from(plans)
    .where(isDue)
    .orderBy(plans.dueAt, plans.createdAt)
    .limit(50);
  for (const { id } of due) {
    try {
      await reviewPlan(deps, id);
    } catch (err) {
      deps.log.error({ err, planId: id }, 'A plan could not be reviewed');
      await deps.db
        .update(plans)
        .set({ dueAt: new Date(now.getTime() + afterFaultMs) })
        .where(and(eq(plans.id, id), isDue));
    }
  }
  return due.length;
}

export const plansArea: Area = {
  routes: planRoutes,
  jobs: {
    reviewPlan: (deps, { planId }) => reviewPlan(deps, planId),
    endPlan: (deps, { planId }) =>
      deps.db.transaction(async (tx) => {
        if (await lockPlan(tx, planId)) await endPlans(tx, deps, eq(plans.id, planId), 'system');
      }),
    // Falling due is quick however many plans there are, and a run of price changes ends in one review each.
    async pricesChanged({ db, clock }, { yardId }) {
      const atYard = yardId === undefined ? undefined : eq(plans.yardId, yardId);
      await db.update(plans).set({ dueAt: clock.now() }).where(and(isLivePlan, atYard));
    },
  },
  sweeps: [sweepPlans],
};
