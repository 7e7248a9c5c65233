import { addDays, dayAt, laterDay } from '@lawn/domain/services/days';
import { dayAfterDelay, redoLeadDays, usualLeadDays } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import type { DelayCause, Flag } from '@lawn/domain/types/order';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { Job } from '../../types/jobs.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { yards } from '../../types/tables/yards.ts';
import { leadDaysFor } from '../company/companyRules.ts';
import { rainChancesAt } from '../workdays/readRainChances.ts';
import { readWorkdays } from '../workdays/readWorkdays.ts';
import { datesFor, endOfDay } from './booking.ts';
import { assertAllowed, changeOrder, type OrderChange } from './changeOrder.ts';
import { clearFlags, raiseFlag } from './flags.ts';

const delaysWorthAFlag = 3;
const dayFlags: Flag[] = ['overdue', 'at_risk', 'no_fit'];

/** The job keeps its Mower, and dispatch finds it a new day. */
const unplanned = {
  plannedDate: null,
  stopIndex: null,
  dayPinned: false,
  announcedAt: null,
  onMyWayAt: null,
};
const slotJob = (order: OrderRow): Job => ({ name: 'slotOrder', payload: { orderId: order.id } });

async function rainChancesAtYard(tx: Tx, yardId: string) {
  const [{ lat = null, lng = null } = {}] = await tx.select().from(yards).where(eq(yards.id, yardId));
  return lat === null || lng === null ? {} : rainChancesAt(tx, { lat, lng });
}

type Delay = {
  by: Caller;
  cause: DelayCause;
  note?: string | null;
  /** A rain-out has asked `dayAfterDelay` already, and itself tells the customers and has their jobs slotted. */
  rainOut?: { newServiceByDate: Day };
};

type DelayKind = Required<Pick<OrderChange, 'action' | 'notice'>>;
const noAccess: DelayKind = { action: 'no_access', notice: 'noAccess' };
const delayKinds: Partial<Record<DelayCause, DelayKind>> = {
  weather: { action: 'weather_delay', notice: 'weatherDelay' },
  not_as_booked: { action: 'leave_for_office', notice: 'leftForOffice' },
};

/** The visit must move. A rained-out day is closed, so its jobs may also go ahead of the rain. */
function earliestAfter(delay: Delay, { plannedDate, earliestDate }: OrderRow, today: Day) {
  const first = delay.rainOut ? earliestDate : addDays(plannedDate ?? earliestDate, 1);
  return laterDay(first, addDays(today, 1));
}

async function newServiceByDate(
  tx: Tx,
  { yardId, services, serviceByDate }: OrderRow,
  today: Day,
  earliest: Day,
) {
  const { isWorked } = await readWorkdays(tx, yardId, earliest, services);
  return dayAfterDelay({
    serviceByDate,
    today,
    isWorked: (day) => day >= earliest && isWorked(day),
    rainChances: await rainChancesAtYard(tx, yardId),
  });
}

/** Puts off a locked order for the weather, or because the Mower could not get in or found more work than was booked. */
export async function delayOrder(tx: Tx, deps: Deps, order: OrderRow, delay: Delay) {
  const now = deps.clock.now();
  const today = dayAt(now, order.timeZone);
  const isWeather = delay.cause === 'weather';
  const earliestDate = earliestAfter(delay, order, today);
  const serviceByDate =
    delay.rainOut?.newServiceByDate ?? (await newServiceByDate(tx, order, today, earliestDate));
  const { action, notice } = delayKinds[delay.cause] ?? noAccess;
  const delayed = await changeOrder(tx, deps, order, {
    action,
    by: delay.by,
    reason: delay.note,
    set: {
      ...unplanned,
      serviceByDate,
      earliestDate,
      overdueAt: endOfDay(serviceByDate, order.timeZone),
      rescheduleCount: order.rescheduleCount + 1,
      delayCause: delay.cause,
      weatherNote: (isWeather && delay.note) || null,
    },
    ...(!delay.rainOut && { notice, jobs: [slotJob(order)] }),
    audit: { action: 'order_delayed', details: { serviceByDate } },
  });
  await clearFlags(tx, order.id, dayFlags);
  if (delayed.rescheduleCount >= delaysWorthAFlag) await raiseFlag(tx, order.id, 'rescheduled_often', now);
  return delayed;
}

/** Moves a locked order to a service-by date that the customer or an agent chose. */
export async function rescheduleOrder(tx: Tx, deps: Deps, order: OrderRow, by: Caller, serviceByDate: Day) {
  assertAllowed(order, 'reschedule', by);
  const leadDays = Math.min(await leadDaysFor(tx, by), order.redoOfId ? redoLeadDays : usualLeadDays);
  const dates = datesFor(serviceByDate, order, deps.clock.now(), leadDays);
  if (serviceByDate === order.serviceByDate) return;
  await changeOrder(tx, deps, order, {
    action: 'reschedule',
    by,
    set: { ...unplanned, ...dates },
    ...(order.status !== 'payment_failed' && { notice: 'orderDateChanged', jobs: [slotJob(order)] }),
    audit: { action: 'order_rescheduled', details: { serviceByDate } },
  });
  await clearFlags(tx, order.id, dayFlags);
}
