import { and, eq } from 'drizzle-orm';
import type { Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { plans } from '../../types/tables/plans.ts';
import { tryEachDue } from '../background/dueRows.ts';
import { headStartMs } from '../orders/settling/settleMoney.ts';
import { endPlans, isLivePlan } from './endPlans.ts';
import { lockPlan } from './lockPlan.ts';
import { planRoutes } from './planRoutes.ts';
import { reviewPlan } from './reviewPlan.ts';

const sweepPlans = (deps: Deps) =>
  tryEachDue(
    deps,
    { table: plans, key: plans.id, deadline: 'dueAt', thenBy: plans.createdAt, batchSize: 50, headStartMs },
    (id) => reviewPlan(deps, id),
  );

export const plansArea: Area = {
  routes: planRoutes,
  jobs: {
    reviewPlan: (deps, { planId }) => reviewPlan(deps, planId),
    endPlan: (deps, { planId }) =>
      deps.db.transaction(async (tx) => {
        if (await lockPlan(tx, planId)) await endPlans(tx, deps, eq(plans.id, planId), 'system');
      }),
    // A price change only marks plans as due. That is quick for any number, and several changes lead to one review of
    // each plan.
    async pricesChanged({ db, clock }, { yardId }) {
      const atYard = yardId === undefined ? undefined : eq(plans.yardId, yardId);
      await db.update(plans).set({ dueAt: clock.now() }).where(and(isLivePlan, atYard));
    },
    async seasonChanged({ db, clock }) {
      await db.update(plans).set({ dueAt: clock.now() }).where(isLivePlan);
    },
  },
  sweeps: [sweepPlans],
};
