import { addDays, dayAt, daysFrom, weekdayOf } from '@lawn/domain/services/days';
import type { AssignOrder, MoveOptions } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import { and, between, eq, ne } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Deps } from '../../../types/deps.ts';
import { users } from '../../../types/tables/auth.ts';
import { orders } from '../../../types/tables/orders.ts';
import { found } from '../../http/failures.ts';
import { isRepeat } from '../../http/intents.ts';
import { changeOrder, lockOrder } from '../../orders/changeOrder.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { readOrder } from '../../orders/orderViews.ts';
import { dayOutsideSpan, mowerDeactivated, mowerIsAway } from '../failures.ts';
import { rainChancesAt } from '../forecast/readRainChances.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { routeDriveMinutes } from '../planner/driving.ts';
import type { Choice } from './findPlace.ts';
import { Outlook } from './Outlook.ts';
import { placeJob } from './placeJob.ts';
import { rainOutsBetween } from './rainOutsBetween.ts';
import { isActiveMower, isAway, readCrew, worksOn } from './readCrew.ts';
import { readJobs, type JobRow } from './readJobs.ts';

/** An agent may pick any day up to the service-by date, or one of the next few for a job that is already late. */
function lastDayFor(job: Pick<JobRow, 'status' | 'serviceByDate'>, today: Day) {
  if (job.status === 'in_progress') return today;
  return job.serviceByDate < today ? addDays(today, 2) : job.serviceByDate;
}

export async function assignOrder(deps: Deps, caller: Caller, orderId: string, input: AssignOrder) {
  await deps.db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) return;
    const now = deps.clock.now();
    const { mowerId, plannedDate } = input;
    await lockDispatch(tx);
    const order = await lockOrder(tx, orderId, caller);
    await changeOrder(tx, deps, order, {
      action: 'assign',
      by: caller,
      set: { dayPinned: plannedDate !== undefined, onMyWayAt: null },
      audit: { action: 'order_assigned', details: { mowerId, ...(plannedDate && { plannedDate }) } },
    });

    const today = dayAt(now, order.timeZone);
    const mower = found((await readCrew(tx, today, eq(users.id, mowerId)))[0]);
    if (mower.deactivatedAt) throw mowerDeactivated();
    const lastDay = lastDayFor(order, today);
    if (plannedDate && (plannedDate < today || plannedDate > lastDay)) throw dayOutsideSpan(today, lastDay);
    if (plannedDate && isAway(mower, plannedDate)) throw mowerIsAway(plannedDate);

    const job = found((await readJobs(tx, eq(orders.id, orderId)))[0]);
    const outlook = await Outlook.read(tx, now, [job]);
    const on = (day: Day): Choice => ({ crew: [mower], earliest: day, serviceBy: day });
    const fixedDay = plannedDate ?? (job.status === 'in_progress' ? today : null);
    const sameDay = job.plannedDate && job.plannedDate >= today ? [on(job.plannedDate)] : [];
    await placeJob(tx, deps, outlook, job, {
      choices: fixedDay ? [on(fixedDay)] : [...sameDay, { crew: [mower], ...outlook.spanOf(job) }],
      pinMower: true,
      mayOverfill: fixedDay !== null,
    });
  });
  return readOrder(deps.db, caller, orderId);
}

export async function readMoveOptions({ db, clock }: Deps, orderId: string): Promise<MoveOptions> {
  const job = found((await readJobs(db, eq(orders.id, orderId)))[0]);
  const today = dayAt(clock.now(), job.timeZone);
  const lastDay = lastDayFor(job, today);
  const days = daysFrom(today, lastDay);
  const chances = await rainChancesAt(db, job);
  const rainOuts = await rainOutsBetween(db, today, lastDay);
  const others = await readJobs(
    db,
    and(between(orders.plannedDate, today, lastDay), isUnfinishedJob, ne(orders.id, orderId)),
  );
  const routes = Map.groupBy(others, (other) => `${other.mowerId} ${other.plannedDate}`);

  return {
    mowerId: job.mowerId,
    plannedDate: job.plannedDate,
    workMinutes: job.workMinutes,
    days: days.map((day) => ({
      day,
      rainChance: chances[day] ?? null,
      rainedOut: rainOuts.has(day),
      avoided: job.avoidWeekdays.includes(weekdayOf(day)),
    })),
    mowers: (await readCrew(db, today, isActiveMower)).map((mower) => ({
      id: mower.id,
      name: mower.name,
      freeMinutes: days.map((day) => {
        if (!worksOn(mower, day)) return null;
        const stops = routes.get(`${mower.id} ${day}`) ?? [];
        const busy = stops.reduce(
          (sum, stop) => sum + stop.workMinutes,
          routeDriveMinutes(mower.base, stops),
        );
        return Math.round(mower.minutesPerDay - busy);
      }),
    })),
  };
}
