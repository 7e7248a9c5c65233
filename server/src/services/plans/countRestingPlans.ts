import { count, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { plans } from '../../types/tables/plans.ts';
import { found } from '../http/failures.ts';

export async function countRestingPlans(db: Queryable) {
  const [counts] = await db
    .select({
      willRestCount: count(sql`nullif(${plans.restsInWinter}, false)`),
      restingCount: count(plans.restsFrom),
      optedOutCount: count(sql`nullif(${plans.restsInWinter}, true)`),
    })
    .from(plans)
    .where(eq(plans.status, 'active'));
  return found(counts);
}
