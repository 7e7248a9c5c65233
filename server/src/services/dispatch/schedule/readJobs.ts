import type { Flag } from '@lawn/domain/types/order';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../../types/database.ts';
import { orderFlags, orders } from '../../../types/tables/orders.ts';
import { yards } from '../../../types/tables/yards.ts';
import { columnsOf } from '../../sql/sqlJson.ts';
import { ableMowerIds } from '../../workdays/ableMowers.ts';
import { plannedMinutes } from '../../yards/plannedMinutes.ts';

/** Also true once an agent has dismissed the flag. */
export const hasFlag = (flag: Flag) =>
  sql<boolean>`exists (select from ${orderFlags} where ${orderFlags.orderId} = ${orders.id} and ${orderFlags.flag} = ${flag})`;

/** Orders as dispatch sees them, each route's in driving order. */
export const readJobs = (db: Queryable, which: SQL | undefined) =>
  db
    .select({
      ...columnsOf(orders, 'id', 'version', 'status', 'timeZone', 'earliestDate', 'serviceByDate'),
      ...columnsOf(orders, 'mowerId', 'plannedDate', 'stopIndex', 'mowerPinned', 'dayPinned', 'announcedAt'),
      ...columnsOf(orders, 'customerId', 'onMyWayAt', 'payBy', 'orderPinned'),
      workMinutes: plannedMinutes,
      lat: sql<number>`${yards.lat}`,
      lng: sql<number>`${yards.lng}`,
      avoidWeekdays: yards.avoidWeekdays,
      preferredWeekday: sql<
        number | null
      >`(select preferred_weekday from plans where plans.id = ${orders.planId})`,
      ableMowerIds,
      fitsNowhere: hasFlag('no_fit'),
    })
    .from(orders)
    .innerJoin(yards, eq(yards.id, orders.yardId))
    .where(and(isNotNull(yards.lat), which))
    .orderBy(orders.stopIndex, orders.number);

export type JobRow = Awaited<ReturnType<typeof readJobs>>[number];

const earlier = alias(orders, 'earlier');
const lastMower = new QueryBuilder({ casing: 'snake_case' })
  .select({ id: earlier.mowerId })
  .from(earlier)
  .where(
    and(
      eq(earlier.customerId, orders.customerId),
      eq(earlier.yardId, yards.id),
      isNotNull(earlier.completedAt),
    ),
  )
  .orderBy(sql`${earlier.number} desc`)
  .limit(1);

/** For each order, the Mower who last did its yard. */
export async function readUsualMowers(db: Queryable, which: SQL | undefined) {
  const rows = await db
    .select({ id: orders.id, mowerId: sql<string | null>`${lastMower}` })
    .from(orders)
    .innerJoin(yards, eq(yards.id, orders.yardId))
    .where(which);
  return new Map(rows.map(({ id, mowerId }) => [id, mowerId ?? undefined]));
}
