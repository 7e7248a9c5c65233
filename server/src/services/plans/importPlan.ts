import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { readBookingFacts, totalIfOffered } from '../orders/booking.ts';
import { paused } from './planStates.ts';

type ImportedPlan = Pick<PlanRow, 'customerId' | 'yardId' | 'services' | 'everyWeeks'> & {
  nextDate?: Day | null;
};

/** A plan that the customer had elsewhere. It books nothing until they pick a card and resume it. */
export async function importPlan(tx: Tx, { clock }: Deps, plan: ImportedPlan) {
  const now = clock.now();
  const facts = await readBookingFacts(tx, {
    customerId: plan.customerId,
    yardId: plan.yardId,
    cardId: null,
  });
  await tx.insert(plans).values({
    ...plan,
    ...paused('imported', now),
    totalCents: totalIfOffered(facts, plan.services) ?? 0,
    nextDate: plan.nextDate ?? serviceWindow(now, facts.yard.timeZone ?? 'UTC').first,
    createdAt: now,
  });
}
