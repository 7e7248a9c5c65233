import type { Mower } from '@lawn/domain/types/team';
import { and, count, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { users } from '../../../types/tables/auth.ts';
import { orders } from '../../../types/tables/orders.ts';
import { found } from '../../http/failures.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { companyDay } from '../companyDay.ts';
import { readCrew } from '../../workdays/readCrew.ts';

/** Everyone, or one Mower. The deactivated come last. */
export async function readTeam(db: Queryable, now: Date, id?: string): Promise<Mower[]> {
  const { today } = await companyDay(db, now);
  const crew = await readCrew(db, today, and(isNull(users.deletedAt), id ? eq(users.id, id) : undefined));
  const counts = await db
    .select({ mowerId: orders.mowerId, jobCount: count() })
    .from(orders)
    .where(and(isUnfinishedJob, id ? eq(orders.mowerId, id) : undefined))
    .groupBy(orders.mowerId);
  const jobCounts = new Map(counts.map(({ mowerId, jobCount }) => [mowerId, jobCount]));
  return crew
    .sort((a, b) => Number(a.deactivatedAt !== null) - Number(b.deactivatedAt !== null))
    .map(({ deactivatedAt, emailConfirmedAt, ...mower }) => ({
      ...mower,
      status: deactivatedAt ? 'deactivated' : emailConfirmedAt ? 'active' : 'invited',
      unfinishedJobCount: jobCounts.get(mower.id) ?? 0,
    }));
}

export const readMower = async (db: Queryable, now: Date, id: string) =>
  found((await readTeam(db, now, id))[0]);
