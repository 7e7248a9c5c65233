import { and, eq, or, sql } from 'drizzle-orm';
import { orders } from '../../types/tables/orders.ts';
import { formerMowers } from '../../types/tables/workReports.ts';

/** A phone may send what it holds long after the job has passed to someone else. */
export const everHadJob = (mowerId: string) =>
  or(
    eq(orders.mowerId, mowerId),
    sql`exists (select from ${formerMowers}
      where ${and(eq(formerMowers.orderId, orders.id), eq(formerMowers.mowerId, mowerId))})`,
  );
