import { addDays, dayAt } from '@lawn/domain/services/days';
import { forecastCell } from '@lawn/domain/services/forecastCell';
import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { dayAfterDelay } from '@lawn/domain/services/serviceWindow';
import { anyoneCanCome } from '@lawn/domain/services/workdays';
import type { RainOut, RainOutSummary } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Queryable, Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { users } from '../../../types/tables/auth.ts';
import { rainedOutDays } from '../../../types/tables/dispatch.ts';
import { orders } from '../../../types/tables/orders.ts';
import { yards } from '../../../types/tables/yards.ts';
import { audit } from '../../audit/audit.ts';
import { isRepeat } from '../../http/idempotency.ts';
import { slotAgain } from '../../orders/assignments.ts';
import { lockOrder } from '../../orders/changeOrder.ts';
import { delayOrder } from '../../orders/delayOrder.ts';
import { columnsOf } from '../../sql/sqlJson.ts';
import { together } from '../../sql/together.ts';
import { ableMowerIds, isAble } from '../../workdays/ableMowers.ts';
import { isActiveMower, readCrew } from '../../workdays/readCrew.ts';
import { readRainChances } from '../../workdays/readRainChances.ts';
import { readRainOuts } from '../../workdays/readWorkdays.ts';
import { companyDay } from '../companyDay.ts';
import { dayHasPassed } from '../failures.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { requestReplan } from '../replan/requestReplan.ts';
import { unfinishedOn } from './stopsOn.ts';

/** A job that is under way is not delayed: its Mower judges the weather on the spot. */
async function readAffected(db: Queryable, day: Day, now: Date) {
  const { today } = await companyDay(db, now);
  if (day < today) throw dayHasPassed('day');
  const jobs = await db
    .select({
      orderId: orders.id,
      ...columnsOf(orders, 'number', 'customerId', 'serviceByDate', 'timeZone'),
      customerName: users.name,
      avoidWeekdays: yards.avoidWeekdays,
      ableMowerIds,
      lat: sql<number>`${yards.lat}`,
      lng: sql<number>`${yards.lng}`,
    })
    .from(orders)
    .innerJoin(yards, eq(yards.id, orders.yardId))
    .innerJoin(users, eq(users.id, orders.customerId))
    .where(and(unfinishedOn(day, today), ne(orders.status, 'in_progress')))
    .orderBy(orders.number);
  const chances = await readRainChances(db, jobs);
  const crew = await readCrew(db, addDays(today, -1), isActiveMower);
  const rainedOut = [day, ...(await readRainOuts(db, today))];
  return jobs.map((job) => ({
    ...job,
    newServiceByDate: dayAfterDelay({
      serviceByDate: job.serviceByDate,
      today: dayAt(now, job.timeZone),
      isWorked: (each) =>
        anyoneCanCome(
          crew.filter(({ id }) => isAble(id, job)),
          each,
          { rainedOut, avoidWeekdays: job.avoidWeekdays },
        ),
      rainChances: chances.get(forecastCell(job)) ?? {},
    }),
  }));
}

type Affected = Awaited<ReturnType<typeof readAffected>>[number];

const summaryOf = (day: Day, jobs: Affected[]): RainOutSummary => ({
  day,
  customerCount: new Set(jobs.map((job) => job.customerId)).size,
  jobs,
});

export const previewRainOut = async ({ db, clock }: Deps, day: Day) =>
  summaryOf(day, await readAffected(db, day, clock.now()));

/** Passes over a job that was started, cancelled or put off since it was read. */
async function delayJob(tx: Tx, deps: Deps, job: Affected, given: RainOut & { by: Caller }) {
  const order = await lockOrder(tx, job.orderId);
  if (!unstartedStatuses.includes(order.status) || order.plannedDate === null) return [];
  const { newServiceByDate } = job;
  await delayOrder(tx, deps, order, { ...given, cause: 'weather', rainOut: { newServiceByDate } });
  return [job];
}

/** Delays a day's unstarted jobs for the weather, tells each customer once, and plans nothing more on that day. */
export const rainOut = (deps: Deps, caller: Caller, day: Day, { note }: RainOut) =>
  deps.db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) return summaryOf(day, []);
    const now = deps.clock.now();
    await lockDispatch(tx);
    const affected = await readAffected(tx, day, now);
    const outcomes = await together(...affected.map((job) => delayJob(tx, deps, job, { by: caller, note })));
    const delayed = outcomes.flat();
    await slotAgain(
      tx,
      deps,
      delayed.map((job) => job.orderId),
    );

    const notices = [...Map.groupBy(delayed, (job) => job.customerId)].map(([userId, jobs]) => ({
      name: 'notify' as const,
      payload: {
        userId,
        notice: { kind: 'rainOut' as const, day, orderIds: jobs.map((job) => job.orderId), note },
      },
    }));
    await deps.jobs.enqueue(tx, ...notices);
    await tx.insert(rainedOutDays).values({ day }).onConflictDoNothing();
    await requestReplan(tx, deps);
    await audit(tx, caller, now, { action: 'day_rained_out', details: { day, jobCount: delayed.length } });
    return summaryOf(day, delayed);
  });

/** Lets work be planned on the day again. Customers who were given a later date keep it. */
export const reopenDay = (deps: Deps, caller: Caller, day: Day) =>
  deps.db.transaction(async (tx) => {
    const reopened = await tx.delete(rainedOutDays).where(eq(rainedOutDays.day, day)).returning();
    if (reopened.length === 0) return;
    await requestReplan(tx, deps);
    await audit(tx, caller, deps.clock.now(), { action: 'day_reopened', details: { day } });
  });
