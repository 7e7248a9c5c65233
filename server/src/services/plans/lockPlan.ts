import { dayAt } from '@lawn/domain/services/days';
import { desc, eq } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import type { Visit } from './rhythm.ts';

/** No plan has anywhere near this many visits that still matter. */
const recentVisitCount = 12;

/** Locks the plan's customer and then the plan. Undefined where the plan has gone with its account. */
export async function lockPlan(tx: Tx, id: string) {
  const [owner] = await tx.select({ id: plans.customerId }).from(plans).where(eq(plans.id, id));
  if (!owner) return undefined;
  await lockCustomer(tx, owner.id);
  const [plan] = await tx.select().from(plans).where(eq(plans.id, id)).for('no key update');
  return plan;
}

export async function savePlan(tx: Tx, plan: PlanRow, set: Partial<PlanRow>): Promise<PlanRow> {
  await tx.update(plans).set(set).where(eq(plans.id, plan.id));
  return { ...plan, ...set };
}

const toVisit = (order: OrderRow): Visit => ({
  ...order,
  doneOn: order.completedAt && dayAt(order.completedAt, order.timeZone),
});

/** The plan's latest visits that were not cancelled, by service-by date. */
export async function recentVisits(db: Queryable, planId: string) {
  const rows = await db
    .select()
    .from(orders)
    .where(eq(orders.planId, planId))
    .orderBy(desc(orders.number))
    .limit(recentVisitCount);
  return rows
    .filter((order) => order.status !== 'cancelled')
    .map(toVisit)
    .sort((a, b) => a.serviceByDate.localeCompare(b.serviceByDate) || a.number - b.number);
}
