import { stepBudget } from '../../../server/src/services/dispatch/planner/budgets.ts';
import { compareDriving } from '../../../server/src/services/dispatch/planner/compareDriving.ts';
import type { planInWorker as real } from '../../../server/src/services/dispatch/planner/planInWorker.ts';
import { planRoutes } from '../../../server/src/services/dispatch/planner/planRoutes.ts';

/** Stands in for the server's module of this name: the same planner, with a short search and no thread to start. */
export const planInWorker: typeof real = (problem, seed) => ({
  plan: Promise.resolve(compareDriving(problem, planRoutes(problem, { seed, budget: stepBudget(50) }))),
  percentDone: () => 0,
});
