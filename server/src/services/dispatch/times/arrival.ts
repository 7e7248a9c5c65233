import { dayAt } from '@lawn/domain/services/days';
import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { Arrival } from '@lawn/domain/types/roads';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { users } from '../../../types/tables/auth.ts';
import { orders, type OrderRow } from '../../../types/tables/orders.ts';
import { maySeeOrder } from '../../auth/maySeeOrder.ts';
import { found } from '../../http/failures.ts';
import { actOnOrder } from '../../orders/actOnOrder.ts';
import { announceOnMyWay } from '../../orders/mowerWork.ts';
import { columnsOf } from '../../sql/sqlJson.ts';
import { readCrew } from '../../workdays/readCrew.ts';
import { drivingOrder, stopPoint, stopsOn } from '../board/stopsOn.ts';
import { readDriving } from '../roads/readDriving.ts';

/** Coarse, so that it promises no more than is known, and gives away nobody's address. */
const minutesStep = 5;

/** The day's stops of an order's Mower, in driving order. */
function readToday(db: Queryable, { timeZone }: OrderRow, mowerId: string, now: Date) {
  const today = dayAt(now, timeZone);
  return db
    .select({ ...columnsOf(orders, 'id', 'status', 'payBy', 'onMyWayAt'), point: stopPoint })
    .from(orders)
    .where(and(eq(orders.mowerId, mowerId), stopsOn(today, { today, timeZone })))
    .orderBy(...drivingOrder);
}

/** The drive from the Mower's last stop today, or else from the base. Null if neither is known. */
async function minutesAway(db: Queryable, order: OrderRow, now: Date) {
  if (!order.mowerId) return null;
  const stops = await readToday(db, order, order.mowerId, now);
  const last = stops.findLast(({ status }) => !unstartedStatuses.includes(status));
  const [mower] = await readCrew(db, dayAt(now, order.timeZone), eq(users.id, order.mowerId));
  const [yard] = await db.select({ point: stopPoint }).from(orders).where(eq(orders.id, order.id));
  const from = last ? last.point : mower?.base;
  if (!from || !yard?.point) return null;
  const minutes = (await readDriving(db, [[from, yard.point]])).among([from, yard.point])(0, 1);
  return Math.max(1, Math.ceil(minutes / minutesStep)) * minutesStep;
}

export const sayOnMyWay = (deps: Deps, caller: Caller, orderId: string) =>
  actOnOrder(deps, caller, orderId, async (tx, order) =>
    announceOnMyWay(tx, deps, order, caller, await minutesAway(tx, order, deps.clock.now())),
  );

export async function readArrival({ db, clock }: Deps, caller: Caller, orderId: string): Promise<Arrival> {
  const now = clock.now();
  const rows = await db.select().from(orders).where(eq(orders.id, orderId));
  const order = found(rows.find((row) => maySeeOrder(caller, row)));
  const { mowerId, onMyWayAt, onMyWayMinutes, timeZone } = order;
  const today = dayAt(now, timeZone);
  const unknown = { stopsAhead: null, minutesAway: null };
  if (!mowerId || order.payBy || !unstartedStatuses.includes(order.status)) return unknown;

  if (onMyWayAt && dayAt(onMyWayAt, timeZone) === today) {
    const minutesLeft = (onMyWayMinutes ?? 0) - (now.getTime() - onMyWayAt.getTime()) / 60_000;
    const steps = Math.ceil(minutesLeft / minutesStep);
    return { stopsAhead: 0, minutesAway: steps > 0 ? steps * minutesStep : null };
  }
  if (order.plannedDate !== today) return unknown;
  const left = (await readToday(db, order, mowerId, now)).filter(
    ({ status, payBy }) => status !== 'completed' && payBy === null,
  );
  const position = left.findIndex(({ id }) => id === orderId);
  // A Mower may take a later stop first, and has then said so.
  const isTakenFirst = (stop: (typeof left)[number]) =>
    stop.onMyWayAt && dayAt(stop.onMyWayAt, timeZone) === today;
  const stopsAhead = left.filter((stop, index) => index < position || isTakenFirst(stop)).length;
  return { stopsAhead, minutesAway: null };
}
