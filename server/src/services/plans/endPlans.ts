import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { plans } from '../../types/tables/plans.ts';
import type { OrderChange } from '../orders/changeOrder.ts';
import { recentVisits } from './lockPlan.ts';
import { ended } from './planStates.ts';
import { cancelVisits } from './visits.ts';

export const isLivePlan = ne(plans.status, 'ended');

/** Ends some of a locked customer's plans, and cancels their unstarted visits. */
export async function endPlans(tx: Tx, deps: Deps, which: SQL | undefined, by: OrderChange['by']) {
  const live = await tx.update(plans).set(ended).where(and(which, isLivePlan)).returning({ id: plans.id });
  for (const { id } of live) await cancelVisits(tx, deps, await recentVisits(tx, id), by);
}

export const endPlansAtYard = (tx: Tx, deps: Deps, yardId: string) =>
  endPlans(tx, deps, eq(plans.yardId, yardId), 'system');
