import { addDays, instantOf } from '@lawn/domain/services/days';
import type { Point } from '@lawn/domain/types/address';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, gte, lt, lte, ne, or, sql } from 'drizzle-orm';
import { orders } from '../../../types/tables/orders.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { routeDriveMinutes } from '../planner/driving.ts';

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

export const stopsOn = (day: Day, { today, timeZone }: Office) =>
  or(
    unfinishedOn(day, today),
    and(
      gte(orders.completedAt, instantOf(day, timeZone)),
      lt(orders.completedAt, instantOf(addDays(day, 1), timeZone)),
    ),
  );

/** What was done, as it was done, then what is under way, then the plan. */
export const drivingOrder = [
  orders.completedAt,
  sql`${isUnderWay} desc`,
  orders.plannedDate,
  orders.stopIndex,
  orders.number,
];

export const pointOf = ({ lat, lng }: { lat: number | null; lng: number | null }): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

export function minutesOf(base: Point | null, stops: { point: Point | null; workMinutes: number }[]) {
  const points = stops.flatMap(({ point }) => point ?? []);
  return {
    driveMinutes: Math.round(routeDriveMinutes(base, points)),
    workMinutes: stops.reduce((sum, stop) => sum + stop.workMinutes, 0),
  };
}
