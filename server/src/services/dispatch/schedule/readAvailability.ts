import { addDays, daysFrom } from '@lawn/domain/services/days';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import { canCome } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import type { Availability } from '@lawn/domain/types/workdays';
import { and, between, sql } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';
import { orders } from '../../../types/tables/orders.ts';
import type { YardRow } from '../../../types/tables/yards.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { readWorkdays } from '../../workdays/readWorkdays.ts';
import { minutesPerDrive, plannedMinutes } from '../../yards/plannedMinutes.ts';

/** Which coming days have a Mower with room for a job of so many minutes at a yard. */
export async function readAvailability(
  { db, clock }: Deps,
  yard: Pick<YardRow, 'id' | 'timeZone'>,
  { minutes, services }: { minutes: number; services?: string },
): Promise<Availability> {
  if (!yard.timeZone) return { days: {} };
  const { today, last } = serviceWindow(clock.now(), yard.timeZone);
  const first = addDays(today, 1);
  const { crew, closures } = await readWorkdays(db, yard.id, first, services?.split(','));
  const loads = await db
    .select({
      mowerId: orders.mowerId,
      day: orders.plannedDate,
      minutes: sql<number>`sum(${plannedMinutes} + ${minutesPerDrive})::int`,
    })
    .from(orders)
    .where(and(isUnfinishedJob, between(orders.plannedDate, first, last)))
    .groupBy(orders.mowerId, orders.plannedDate);
  const busy = new Map(loads.map((load) => [`${load.mowerId} ${load.day}`, load.minutes]));

  function stateOf(day: Day) {
    const working = crew.filter((mower) => canCome(mower, day, closures));
    if (working.length === 0) return 'off';
    const hasRoom = working.some(
      ({ id, minutesPerDay }) => (busy.get(`${id} ${day}`) ?? 0) + minutes + minutesPerDrive <= minutesPerDay,
    );
    return hasRoom ? 'open' : 'full';
  }
  return { days: Object.fromEntries(daysFrom(first, last).map((day) => [day, stateOf(day)])) };
}
