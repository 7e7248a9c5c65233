import type { Day } from '@lawn/domain/types/fields';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { orders } from '../../../types/tables/orders.ts';
import { yards } from '../../../types/tables/yards.ts';
import type { CrewMember } from '../../workdays/readCrew.ts';
import { plannedMinutes } from '../../yards/plannedMinutes.ts';
import { legsOf, readDriving } from '../roads/readDriving.ts';

/** The work and driving that these jobs make for a Mower on a day. It reads a row for each route, not each job. */
export async function readBusyMinutes(db: Queryable, crew: CrewMember[], which: SQL | undefined) {
  const rows = await db
    .select({
      mowerId: sql<string>`${orders.mowerId}`,
      day: orders.plannedDate,
      workMinutes: sql<number>`sum(${plannedMinutes})::int`,
      points: sql<
        [number, number][]
      >`json_agg(array[${yards.lat}, ${yards.lng}] order by ${orders.stopIndex}, ${orders.number})`,
    })
    .from(orders)
    .innerJoin(yards, eq(yards.id, orders.yardId))
    .where(and(isNotNull(yards.lat), isNotNull(orders.mowerId), which))
    .groupBy(orders.mowerId, orders.plannedDate);
  const bases = new Map(crew.map(({ id, base }) => [id, base]));
  const routes = rows.map(({ points, ...route }) => ({
    ...route,
    base: bases.get(route.mowerId) ?? null,
    stops: points.map(([lat, lng]) => ({ lat, lng })),
  }));
  const driving = await readDriving(
    db,
    routes.flatMap(({ base, stops }) => legsOf(base, stops)),
  );
  const minutes = new Map(
    routes.map(({ mowerId, day, workMinutes, base, stops }) => [
      `${mowerId} ${day}`,
      workMinutes + driving.routeMinutes(base, stops),
    ]),
  );
  return (mowerId: string, day: Day) => minutes.get(`${mowerId} ${day}`) ?? 0;
}
