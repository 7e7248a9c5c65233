import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { PlanNoticeKind } from '../../types/notices.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import { savePlan } from './lockPlan.ts';

export const tellCustomer = (tx: Tx, { jobs }: Deps, plan: PlanRow, kind: PlanNoticeKind) =>
  jobs.enqueue(tx, {
    name: 'notify',
    payload: { userId: plan.customerId, notice: { kind, planId: plan.id } },
  });

export async function saveAndTell(
  tx: Tx,
  deps: Deps,
  plan: PlanRow,
  set: Partial<PlanRow>,
  kind: PlanNoticeKind,
) {
  await tellCustomer(tx, deps, plan, kind);
  return savePlan(tx, plan, set);
}
