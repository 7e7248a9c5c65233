import { addDays, daysBetween, daysFrom } from '@lawn/domain/services/days';
import { canCome } from '@lawn/domain/services/workdays';
import type { Board } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import type { Flag } from '@lawn/domain/types/order';
import { and, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { orderFlags, orders } from '../../../types/tables/orders.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { customerName } from '../../orders/orderViews.ts';
import { columnsOf, jsonListOf } from '../../sql/sqlJson.ts';
import { readCrew, type CrewMember } from '../../workdays/readCrew.ts';
import { rainChancesAt } from '../../workdays/readRainChances.ts';
import { readRainOuts } from '../../workdays/readWorkdays.ts';
import { plannedMinutes } from '../../yards/plannedMinutes.ts';
import { companyDay } from '../companyDay.ts';
import { legsOf, readDrivingAndLines } from '../roads/readDriving.ts';
import { countStops, drivingOrder, minutesOf, pointsOf, stopPoint, stopsOn } from './stopsOn.ts';

const selectStops = (db: Queryable, which: SQL | undefined) =>
  db
    .select({
      orderId: orders.id,
      ...columnsOf(orders, 'number', 'status', 'services', 'lines'),
      ...columnsOf(orders, 'serviceByDate', 'mowerId', 'plannedDate', 'orderPinned'),
      workMinutes: plannedMinutes,
      customerName,
      point: stopPoint,
      line1: sql<string | null>`${orders.address}->>'line1'`,
      pinned: orders.mowerPinned,
      flags: jsonListOf(sql<Flag>`${orderFlags.flag}`, {
        from: orderFlags,
        where: sql`${orderFlags.orderId} = ${orders.id} and ${orderFlags.dismissedAt} is null`,
        orderBy: orderFlags.sequence,
      }),
    })
    .from(orders)
    .where(which);

export async function readBoard({ db, clock }: Deps, askedDay?: Day): Promise<Board> {
  const office = await companyDay(db, clock.now());
  const { today } = office;
  const day = askedDay ?? today;
  const weekStart = addDays(today, 7 * Math.floor(daysBetween(today, day) / 7));
  const weekEnd = addDays(weekStart, 6);

  const [crew, stops, unassigned, counts, rainOuts] = await Promise.all([
    readCrew(db, day, undefined),
    selectStops(db, stopsOn(day, office)).orderBy(...drivingOrder),
    selectStops(db, and(isNull(orders.mowerId), isUnfinishedJob))
      .orderBy(orders.serviceByDate)
      .limit(100),
    countStops(db, weekStart, weekEnd, office),
    readRainOuts(db, weekStart),
  ]);

  const stopsByMower = Map.groupBy(stops, (stop) => stop.mowerId);
  const legsFor = ({ id, base }: CrewMember) => legsOf(base, pointsOf(stopsByMower.get(id) ?? []));
  const { driving, lineAlong } = await readDrivingAndLines(db, crew.flatMap(legsFor));
  const routes = crew
    .filter((mower) => !mower.deactivatedAt || stopsByMower.has(mower.id))
    .map((mower) => {
      const own = stopsByMower.get(mower.id) ?? [];
      return {
        mowerId: mower.id,
        name: mower.name,
        base: mower.base,
        availableMinutes: !mower.deactivatedAt && canCome(mower, day) ? mower.minutesPerDay : 0,
        ...minutesOf(driving, mower.base, own),
        stops: own,
        line: lineAlong(legsFor(mower)),
      };
    });
  const places = [...routes.map(({ base }) => base), ...stops.map(({ point }) => point)].filter(
    (place) => place !== null,
  );
  const chances = await rainChancesAt(db, ...places);

  return {
    day,
    today,
    week: daysFrom(weekStart, weekEnd).map((each) => ({
      day: each,
      jobCount: counts.get(each) ?? 0,
      rainChance: chances[each] ?? null,
      rainedOut: rainOuts.includes(each),
    })),
    rainedOut: rainOuts.includes(day),
    routes,
    unassigned,
  };
}
