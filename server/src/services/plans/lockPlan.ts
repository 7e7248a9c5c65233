import { dayAt } from '@lawn/domain/services/days';
import { desc, eq, sql } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import { orders } from '../../types/tables/orders.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { prepared } from '../sql/prepared.ts';
import { preparedWrite } from '../sql/preparedWrite.ts';
import { columnsOf } from '../sql/sqlJson.ts';
import { visitColumns, type Visit } from './rhythm.ts';

/** No plan has anywhere near this many visits that still matter. */
const recentVisitCount = 12;

const isThePlan = eq(plans.id, sql.placeholder('id'));
const selectOwner = prepared('select_plan_owner', (db) =>
  db.select({ id: plans.customerId }).from(plans).where(isThePlan),
);
const selectLocked = prepared('lock_plan', (db) =>
  db.select().from(plans).where(isThePlan).for('no key update'),
);
const updatePlan = preparedWrite('update_plan', plans, (db, set) =>
  db.update(plans).set(set).where(isThePlan),
);

const selectRecentVisits = prepared('select_recent_visits', (db) =>
  db
    .select(columnsOf(orders, ...visitColumns))
    .from(orders)
    .where(eq(orders.planId, sql.placeholder('planId')))
    .orderBy(desc(orders.number))
    .limit(recentVisitCount),
);

/** Locks the plan's customer and then the plan. Undefined where the plan has gone with its account. */
export async function lockPlan(tx: Tx, id: string) {
  const [owner] = await selectOwner(tx, { id });
  if (!owner) return undefined;
  await lockCustomer(tx, owner.id);
  const [plan] = await selectLocked(tx, { id });
  return plan;
}

export async function savePlan(tx: Tx, plan: PlanRow, set: Partial<PlanRow>): Promise<PlanRow> {
  const given = Object.entries(set).filter(([, value]) => value !== undefined);
  await updatePlan(tx, Object.fromEntries(given), { id: plan.id });
  return { ...plan, ...set };
}

const toVisit = (order: Omit<Visit, 'doneOn'>): Visit => ({
  ...order,
  doneOn: order.completedAt && dayAt(order.completedAt, order.timeZone),
});

/** The plan's latest visits that were not cancelled, by service-by date. */
export async function recentVisits(db: Queryable, planId: string) {
  const rows = await selectRecentVisits(db, { planId });
  return rows
    .filter((order) => order.status !== 'cancelled')
    .map(toVisit)
    .sort((a, b) => a.serviceByDate.localeCompare(b.serviceByDate) || a.number - b.number);
}
