import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { Day } from '@lawn/domain/types/fields';
import type { StopOrder } from '@lawn/domain/types/roads';
import { and, eq, inArray } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { users } from '../../../types/tables/auth.ts';
import { orders } from '../../../types/tables/orders.ts';
import { audit } from '../../audit/audit.ts';
import { Failure } from '../../http/Failure.ts';
import { found } from '../../http/failures.ts';
import { releaseOrder, writeAssignments } from '../../orders/assignments.ts';
import { readCrew } from '../../workdays/readCrew.ts';
import { companyDay } from '../companyDay.ts';
import { dayHasPassed } from '../failures.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { requestReplan } from '../replan/requestReplan.ts';
import { reviewRoadsSoon } from '../roads/reviewRoads.ts';
import { stopGap } from '../schedule/findPlace.ts';

type MowerDay = { id: string; day: Day };

const routeChanged = () =>
  new Failure(409, 'route_changed', {
    en: "This day's stops have changed. Check their order, and save it again",
    es: 'Las paradas de este día cambiaron. Revisa su orden y guárdalo de nuevo',
  });

async function lockUnstartedStops(tx: Tx, now: Date, { id, day }: MowerDay) {
  const { today } = await companyDay(tx, now);
  found((await readCrew(tx, today, eq(users.id, id)))[0]);
  if (day < today) throw dayHasPassed('day');
  await lockDispatch(tx);
  return tx
    .select({ id: orders.id, version: orders.version })
    .from(orders)
    .where(
      and(eq(orders.mowerId, id), eq(orders.plannedDate, day), inArray(orders.status, unstartedStatuses)),
    )
    .orderBy(orders.id)
    .for('no key update');
}

/** Puts a day's unstarted stops in an agent's order. Replanning keeps them in it, with that Mower on that day. */
export const orderStops = (deps: Deps, caller: Caller, route: MowerDay, { orderIds }: StopOrder) =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now();
    const { id: mowerId, day } = route;
    const stops = await lockUnstartedStops(tx, now, route);
    if (stops.length !== orderIds.length || !stops.every(({ id }) => orderIds.includes(id)))
      throw routeChanged();
    await writeAssignments(
      tx,
      stops.map((stop) => ({
        ...stop,
        mowerId,
        plannedDate: day,
        stopIndex: orderIds.indexOf(stop.id) * stopGap,
      })),
      { orderPinned: true },
    );
    await reviewRoadsSoon(tx, deps);
    await audit(tx, caller, now, { action: 'stops_reordered', subjectId: mowerId, details: { day } });
  });

/** Leaves the order of a day's stops to planning again. */
export const releaseStops = (deps: Deps, caller: Caller, route: MowerDay) =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now();
    const stops = await lockUnstartedStops(tx, now, route);
    if ((await releaseOrder(tx, stops)) === 0) return;
    await requestReplan(tx, deps);
    await audit(tx, caller, now, {
      action: 'stop_order_released',
      subjectId: route.id,
      details: { day: route.day },
    });
  });
