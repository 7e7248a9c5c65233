import { addDays, daysFrom, instantOf } from '@lawn/domain/services/days';
import type { Point } from '@lawn/domain/types/address';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, gte, lt, lte, ne, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { orders } from '../../../types/tables/orders.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import type { Driving } from '../planner/driving.ts';

type Office = { today: Day; timeZone: string };

const isUnderWay = eq(orders.status, 'in_progress');

/** Today's work includes whatever is under way, and whatever was not reached on its own day. */
export const unfinishedOn = (day: Day, today: Day) =>
  and(
    isUnfinishedJob,
    day === today
      ? or(isUnderWay, lte(orders.plannedDate, today))
      : and(ne(orders.status, 'in_progress'), eq(orders.plannedDate, day)),
  );

const doneBetween = (first: Day, last: Day, timeZone: string) =>
  and(
    gte(orders.completedAt, instantOf(first, timeZone)),
    lt(orders.completedAt, instantOf(addDays(last, 1), timeZone)),
  );

export const stopsOn = (day: Day, { today, timeZone }: Office) =>
  or(unfinishedOn(day, today), doneBetween(day, day, timeZone));

/** How many stops each of those days has. */
export async function countStops(db: Queryable, first: Day, last: Day, { today, timeZone }: Office) {
  const cases = daysFrom(first, last).map((day) => sql`when ${unfinishedOn(day, today)} then ${day}::date`);
  const { rows } = await db.execute<{ day: Day; stops: number }>(sql`
    select day::text, count(*)::int as stops from (
      select case ${sql.join(cases, sql` `)} end as day from orders where ${isUnfinishedJob}
      union all
      select (completed_at at time zone ${timeZone})::date from orders where ${doneBetween(first, last, timeZone)}
    ) as stops group by day`);
  return new Map(rows.map(({ day, stops }) => [day, stops]));
}

/** What was done, as it was done, then what is under way, then the plan. */
export const drivingOrder = [
  orders.completedAt,
  sql`${isUnderWay} desc`,
  orders.plannedDate,
  orders.stopIndex,
  orders.number,
];

/** Where an order's yard is. It is a subquery, since a join may read every yard. */
export const stopPoint = sql<Point | null>`(
  select json_build_object('lat', lat, 'lng', lng) from yards where yards.id = orders.yard_id and lat is not null)`;

type Stop = { point: Point | null; workMinutes: number };

export const pointsOf = (stops: Stop[]) => stops.flatMap(({ point }) => point ?? []);

export const minutesOf = (driving: Driving, base: Point | null, stops: Stop[]) => ({
  driveMinutes: Math.round(driving.routeMinutes(base, pointsOf(stops))),
  workMinutes: stops.reduce((sum, stop) => sum + stop.workMinutes, 0),
});
