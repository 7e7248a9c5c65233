import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { PageQuery } from '@lawn/domain/types/fields';
import type { Plan } from '@lawn/domain/types/plan';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { found } from '../http/failures.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { recentVisits } from './lockPlan.ts';
import { dateAfter, nextVisitDate } from './rhythm.ts';

const leastVisitsShown = 4;

/** They reach as far as a booking can, so that the app can warn of booking the yard twice. */
async function comingVisits({ db, clock }: Deps, plan: PlanRow, timeZone: string | null) {
  const recent = await recentVisits(db, plan.id);
  const visits: Plan['visits'] = recent
    .filter((visit) => visit.status !== 'completed')
    .map(({ id, serviceByDate, status }) => ({ serviceByDate, orderId: id, status }));
  if (!timeZone || (plan.status !== 'active' && plan.pauseReason !== 'imported')) return visits;

  const { first, last } = serviceWindow(clock.now(), timeZone);
  let serviceByDate = nextVisitDate(plan, recent, first);
  while (visits.length < leastVisitsShown || serviceByDate <= last) {
    visits.push({ serviceByDate, orderId: null, status: null });
    serviceByDate = nextVisitDate(plan, recent, dateAfter(serviceByDate, plan));
  }
  return visits.sort((a, b) => a.serviceByDate.localeCompare(b.serviceByDate));
}

async function selectPlans(deps: Deps, { customerId }: Caller, which: SQL | undefined, limit: number) {
  const rows = await deps.db
    .select({ plan: plans, timeZone: yards.timeZone })
    .from(plans)
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .where(and(eq(plans.customerId, customerId), which))
    .orderBy(desc(plans.createdAt), desc(plans.id))
    .limit(limit);
  const views: Plan[] = [];
  for (const { plan, timeZone } of rows) {
    const { createdAt, ...shown } = plan;
    views.push({
      ...shown,
      visits: await comingVisits(deps, plan, timeZone),
      createdAt: createdAt.toISOString(),
    });
  }
  return views;
}

export const readPlan = async (deps: Deps, caller: Caller, id: string) =>
  found((await selectPlans(deps, caller, eq(plans.id, id), 1))[0]);

const positionSchema = z.tuple([z.iso.datetime(), z.uuid()]);

export async function listPlans(deps: Deps, caller: Caller, query: PageQuery) {
  const before = readCursor(query, positionSchema);
  const older = before && sql`(${plans.createdAt}, ${plans.id}) < (${before[0]}, ${before[1]})`;
  return toPage(await selectPlans(deps, caller, older, query.limit + 1), query, (plan) => [
    plan.createdAt,
    plan.id,
  ]);
}
