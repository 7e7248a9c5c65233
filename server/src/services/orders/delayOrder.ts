import { addDays, dayAt } from '@lawn/domain/services/days';
import { forecastCell } from '@lawn/domain/services/forecastCell';
import { dayAfterDelay, type RainChances } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import type { DelayCause } from '@lawn/domain/types/order';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { Job } from '../../types/jobs.ts';
import { forecasts } from '../../types/tables/dispatch.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCompany } from '../http/readCompany.ts';
import { datesFor, endOfDay } from './booking.ts';
import { assertAllowed, changeOrder } from './changeOrder.ts';
import { clearFlags, raiseFlag } from './flags.ts';

const delaysWorthAFlag = 3;

/** The job keeps its Mower, and dispatch finds it a new day. */
const unplanned = {
  plannedDate: null,
  stopIndex: null,
  dayPinned: false,
  announcedAt: null,
  onMyWayAt: null,
};
const slotJob = (order: OrderRow): Job => ({ name: 'slotOrder', payload: { orderId: order.id } });

async function rainChancesAt(tx: Tx, yardId: string): Promise<RainChances> {
  const [{ lat = null, lng = null } = {}] = await tx.select().from(yards).where(eq(yards.id, yardId));
  if (lat === null || lng === null) return {};
  const days = await tx
    .select()
    .from(forecasts)
    .where(eq(forecasts.cell, forecastCell({ lat, lng })));
  return Object.fromEntries(days.map(({ day, rainChance }) => [day, rainChance]));
}

type Delay = {
  by: Caller;
  cause: DelayCause;
  note?: string | null;
  /** For a caller that tells the customer itself. */
  isQuiet?: boolean;
  /** For a caller that has already asked `dayAfterDelay`. */
  newServiceByDate?: Day;
};

/** Puts off a locked order for the weather, or because the Mower could not get in. */
export async function delayOrder(tx: Tx, deps: Deps, order: OrderRow, delay: Delay) {
  const now = deps.clock.now();
  const today = dayAt(now, order.timeZone);
  const isWeather = delay.cause === 'weather';
  const serviceByDate =
    delay.newServiceByDate ??
    dayAfterDelay({
      serviceByDate: order.serviceByDate,
      today,
      workingWeekdays: (await readCompany(tx)).workingWeekdays,
      rainChances: await rainChancesAt(tx, order.yardId),
    });
  const notice = isWeather ? 'weatherDelay' : 'noAccess';
  const delayed = await changeOrder(tx, deps, order, {
    action: isWeather ? 'weather_delay' : 'no_access',
    by: delay.by,
    reason: delay.note,
    set: {
      ...unplanned,
      serviceByDate,
      earliestDate: addDays(today, 1),
      overdueAt: endOfDay(serviceByDate, order.timeZone),
      rescheduleCount: order.rescheduleCount + 1,
      delayCause: delay.cause,
      weatherNote: (isWeather && delay.note) || null,
    },
    notice: delay.isQuiet ? undefined : notice,
    jobs: [slotJob(order)],
    audit: { action: 'order_delayed', details: { serviceByDate } },
  });
  await clearFlags(tx, order.id, ['overdue', 'at_risk']);
  if (delayed.rescheduleCount >= delaysWorthAFlag) await raiseFlag(tx, order.id, 'rescheduled_often', now);
  return delayed;
}

/** Moves a locked order to a service-by date that the customer or an agent chose. */
export async function rescheduleOrder(tx: Tx, deps: Deps, order: OrderRow, by: Caller, serviceByDate: Day) {
  assertAllowed(order, 'reschedule', by);
  const dates = datesFor(serviceByDate, order, deps.clock.now());
  if (serviceByDate === order.serviceByDate) return;
  await changeOrder(tx, deps, order, {
    action: 'reschedule',
    by,
    set: { ...unplanned, ...dates },
    ...(order.status !== 'payment_failed' && { notice: 'orderDateChanged', jobs: [slotJob(order)] }),
    audit: { action: 'order_rescheduled', details: { serviceByDate } },
  });
  await clearFlags(tx, order.id, ['overdue', 'at_risk']);
}
