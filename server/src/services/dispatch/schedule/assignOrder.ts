import { addDays, dayAt, daysFrom, laterDay, weekdayOf } from '@lawn/domain/services/days';
import { canCome, isAway, isFirm, isPlannedLate, obstacleOn } from '@lawn/domain/services/workdays';
import type { AssignOrder, MoveOptions } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import { and, between, eq, ne } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { users } from '../../../types/tables/auth.ts';
import { orders } from '../../../types/tables/orders.ts';
import { found } from '../../http/failures.ts';
import { isRepeat } from '../../http/idempotency.ts';
import { changeOrder, lockOrder } from '../../orders/changeOrder.ts';
import { awaitsCard } from '../../orders/failures.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { readOrder } from '../../orders/orderViews.ts';
import { isAble } from '../../workdays/ableMowers.ts';
import { isActiveMower, readCrew, type CrewMember } from '../../workdays/readCrew.ts';
import { rainChancesAt } from '../../workdays/readRainChances.ts';
import { readRainOuts } from '../../workdays/readWorkdays.ts';
import {
  dayIsRainedOut,
  dayOutsideSpan,
  mowerCannotDoIt,
  mowerDeactivated,
  mowerHasNoDay,
  mowerIsAway,
} from '../failures.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { choosePlace, placeOn, type Outcome } from './choosePlace.ts';
import { findPlace, onDay } from './findPlace.ts';
import { Outlook } from './Outlook.ts';
import { placeJob } from './placeJob.ts';
import { readBusyMinutes } from './readBusyMinutes.ts';
import { readJobs, type JobRow } from './readJobs.ts';

const daysAllowedLate = 30;

/** Whether its service-by date is out of reach, or within reach only on an overfilled day. */
const isInTrouble = (job: JobRow, today: Day) =>
  job.fitsNowhere || isPlannedLate(job) || job.serviceByDate < today;

/** A job keeps to its service-by date, unless it is in trouble already. */
function lastDayFor(job: JobRow, today: Day) {
  if (job.status === 'in_progress') return today;
  if (!isInTrouble(job, today)) return job.serviceByDate;
  return addDays([job.serviceByDate, job.plannedDate ?? today].reduce(laterDay, today), daysAllowedLate);
}

/** A job in trouble is also offered the week after its date, and the week from its day, which may be months on. */
function daysOffered(job: JobRow, today: Day) {
  const weekFrom = (day: Day) => daysFrom(day, addDays(day, 6));
  const dueDay = laterDay(job.serviceByDate, today);
  const days = [
    daysFrom(today, dueDay),
    weekFrom(addDays(dueDay, 1)),
    weekFrom(laterDay(job.plannedDate ?? today, today)),
  ];
  const lastDay = lastDayFor(job, today);
  return [...new Set(days.flat())].filter((day) => day <= lastDay);
}

function checkDay(outlook: Outlook, job: JobRow, mower: CrewMember, day: Day) {
  const { today } = outlook.daysAt(job);
  const lastDay = lastDayFor(job, today);
  if (day < today || day > lastDay) throw dayOutsideSpan(today, lastDay);
  // A rained-out day does not apply to a job that is already under way.
  const obstacle = obstacleOn(mower, day, job.status === 'in_progress' ? {} : outlook.closuresAt(job));
  if (isFirm(obstacle)) throw obstacle === 'rained_out' ? dayIsRainedOut(day) : mowerIsAway(day);
}

/** The day that it has, if this Mower has room then. A job that is in time is never made late unasked. */
async function chooseDay(tx: Tx, outlook: Outlook, job: JobRow, mower: CrewMember): Promise<Outcome> {
  const { today } = outlook.daysAt(job);
  const { plannedDate, serviceByDate } = job;
  const hasDayInTime = plannedDate !== null && plannedDate >= today && plannedDate <= serviceByDate;
  const gap = hasDayInTime && (await findPlace(tx, outlook, job, { crew: [mower], ...onDay(plannedDate) }));
  const outcome = gap ? { place: gap } : await choosePlace(tx, outlook, job, [mower]);
  if (!outcome.place || (outcome.place.plannedDate > serviceByDate && !isInTrouble(job, today))) {
    throw mowerHasNoDay(serviceByDate);
  }
  return outcome;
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

    if (order.payBy) throw awaitsCard();

    const today = dayAt(now, order.timeZone);
    const mower = found((await readCrew(tx, today, eq(users.id, mowerId)))[0]);
    if (mower.deactivatedAt) throw mowerDeactivated();
    const job = found((await readJobs(tx, eq(orders.id, orderId)))[0]);
    if (!isAble(mowerId, job)) throw mowerCannotDoIt();
    const outlook = await Outlook.read(tx, now, [job]);
    const fixedDay = plannedDate ?? (job.status === 'in_progress' ? today : null);
    if (fixedDay) checkDay(outlook, job, mower, fixedDay);
    const outcome = fixedDay
      ? await placeOn(tx, outlook, job, [mower], fixedDay)
      : await chooseDay(tx, outlook, job, mower);
    await placeJob(tx, deps, job, outcome, { mowerPinned: true, dayPinned: plannedDate !== undefined });
  });
  return readOrder(deps.db, caller, orderId);
}

export async function readMoveOptions({ db, clock }: Deps, orderId: string): Promise<MoveOptions> {
  const job = found((await readJobs(db, eq(orders.id, orderId)))[0]);
  const today = dayAt(clock.now(), job.timeZone);
  const days = daysOffered(job, today);
  const lastDay = days.at(-1)!;
  const chances = await rainChancesAt(db, job);
  const rainOuts = await readRainOuts(db, today);
  const crew = (await readCrew(db, today, isActiveMower)).filter(({ id }) => isAble(id, job));
  const busyMinutes = await readBusyMinutes(
    db,
    crew,
    and(between(orders.plannedDate, today, lastDay), isUnfinishedJob, ne(orders.id, orderId)),
  );

  return {
    mowerId: job.mowerId,
    plannedDate: job.plannedDate,
    workMinutes: job.workMinutes,
    days: days.map((day) => ({
      day,
      rainChance: chances[day] ?? null,
      rainedOut: rainOuts.includes(day),
      avoided: job.avoidWeekdays.includes(weekdayOf(day)),
    })),
    mowers: crew.map((mower) => ({
      id: mower.id,
      name: mower.name,
      timeOffDays: days.filter((day) => isAway(mower, day)),
      freeMinutes: days.map((day) =>
        canCome(mower, day) ? Math.round(mower.minutesPerDay - busyMinutes(mower.id, day)) : null,
      ),
    })),
  };
}
