import { countDistinct, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { plans } from '../../types/tables/plans.ts';

const isWaiting = eq(plans.pauseReason, 'imported');

/** An imported plan books nothing until its customer gives a card and a yes, so the office has to find them. */
export const hasWaitingPlan = sql`${users.id} in (select ${plans.customerId} from ${plans} where ${isWaiting})`;

export async function countWaitingCustomers(db: Queryable) {
  const [waiting] = await db
    .select({ customers: countDistinct(plans.customerId) })
    .from(plans)
    .where(isWaiting);
  return { waitingCustomers: waiting?.customers ?? 0 };
}
