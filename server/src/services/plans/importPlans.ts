import { menuFor, quote } from '@lawn/domain/services/pricing';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { yardRate } from '../catalog/yardRate.ts';
import { found } from '../http/failures.ts';
import { insertMany } from '../sql/insertMany.ts';
import { columnsOf } from '../sql/sqlJson.ts';
import { paused } from './planStates.ts';

type ImportedPlan = Pick<PlanRow, 'customerId' | 'yardId' | 'services' | 'everyWeeks'> &
  Partial<Pick<PlanRow, 'preferredWeekday' | 'restsInWinter'>> & {
    planNumber?: number;
    id?: string;
    nextDate?: Day | null;
  };

/** Plans that customers had elsewhere. They book nothing until their customers pick a card and resume them. */
export async function importPlans(tx: Tx, { clock }: Deps, imported: ImportedPlan[]) {
  if (imported.length === 0) return;
  const now = clock.now();
  const catalog = await readCatalog(tx);
  const priced = await tx
    .select({
      ...columnsOf(yards, 'id', 'sizeTier', 'ownPrices', 'setPrices', 'largerThanSqFt'),
      rate: yardRate,
    })
    .from(yards)
    .where(
      inArray(
        yards.id,
        imported.map(({ yardId }) => yardId),
      ),
    );
  const yardById = new Map(priced.map((yard) => [yard.id, yard]));
  const firstDay = serviceWindow(now, 'UTC').first;

  const rows = imported.map(({ planNumber = 1, ...plan }) => {
    const yard = found(yardById.get(plan.yardId));
    const totalCents =
      yard.rate === null ? 0 : quote(menuFor(yard, catalog), plan.services, yard.rate).totalCents;
    return {
      ...plan,
      ...paused('imported', now),
      totalCents,
      nextDate: plan.nextDate ?? firstDay,
      // A yard's plans are told apart by their age.
      createdAt: new Date(now.getTime() + planNumber - 1),
    };
  });
  await insertMany(tx, plans, rows);
}

const isWaiting = eq(plans.pauseReason, 'imported');

export async function changeWaitingPlan(
  tx: Tx,
  { jobs }: Deps,
  planId: string,
  change: Partial<Pick<PlanRow, 'services' | 'everyWeeks' | 'nextDate'>>,
) {
  const [plan] = await tx
    .update(plans)
    .set(change)
    .where(and(eq(plans.id, planId), isWaiting))
    .returning();
  if (plan) await jobs.enqueue(tx, { name: 'pricesChanged', payload: { yardId: plan.yardId } });
}

export async function removeWaitingPlans(
  tx: Tx,
  { yardIds, planIds }: Record<'yardIds' | 'planIds', string[]>,
) {
  await tx
    .delete(plans)
    .where(and(isWaiting, or(inArray(plans.yardId, yardIds), inArray(plans.id, planIds))));
}
