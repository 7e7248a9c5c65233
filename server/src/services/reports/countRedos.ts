import { addDays, instantOf } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { and, count, desc, eq, gte, isNotNull, lt, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCompany } from '../company/readCompany.ts';

const first = alias(orders, 'first');

/** The return visits that were booked on those days, by the Mower whose job is done again. */
export async function countRedos(db: Queryable, { from, to }: { from: Day; to: Day }) {
  const { timeZone } = await readCompany(db);
  const mowers = await db
    .select({ mowerId: first.mowerId, name: users.name, redos: count() })
    .from(orders)
    .innerJoin(first, eq(first.id, orders.redoOfId))
    .leftJoin(users, eq(users.id, first.mowerId))
    .where(
      and(
        isNotNull(orders.redoOfId),
        ne(orders.status, 'cancelled'),
        gte(orders.createdAt, instantOf(from, timeZone)),
        lt(orders.createdAt, instantOf(addDays(to, 1), timeZone)),
      ),
    )
    .groupBy(first.mowerId, users.name)
    .orderBy(desc(count()), users.name);
  return { mowers };
}
