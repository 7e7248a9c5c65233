import { addDays, daysFrom, instantOf } from '@lawn/domain/services/days';
import { anyoneCanCome, isPlannedLate } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';
import { dispatchState } from '../../../types/tables/dispatch.ts';
import { orderFlags, orders } from '../../../types/tables/orders.ts';
import { announceDays, reportMissedDays, slotAgain } from '../../orders/assignments.ts';
import { lockOrder } from '../../orders/changeOrder.ts';
import { clearFlags, raiseFlag } from '../../orders/flags.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { readActiveCrew } from '../../workdays/readCrew.ts';
import { companyDay } from '../companyDay.ts';
import { wantForecasts } from '../forecast/wantForecasts.ts';
import { Outlook } from './Outlook.ts';
import { readJobs, type JobRow } from './readJobs.ts';

const reviewEveryMs = 5 * 60_000;
/** Hours of the day at the yard. */
const announcementHour = 18;
const worryHour = 15;
const apologyHour = 9;
/** As far as a forecast reaches. */
const daysReviewed = 8;

/** Every few minutes: tells customers of tomorrow's visits and of missed ones, and flags the jobs that may be late. */
export async function reviewJobs(deps: Deps) {
  const { db } = deps;
  const now = deps.clock.now();
  const { reviewDueAt, replanDueAt, replanId } = dispatchState;
  // A replan that was just asked for goes first, but one that keeps failing does not hold the news back.
  const longAgo = new Date(now.getTime() - reviewEveryMs);
  const noReplanAhead = or(and(isNull(replanDueAt), isNull(replanId)), lte(replanDueAt, longAgo));
  const claimed = await db
    .update(dispatchState)
    .set({ reviewDueAt: new Date(now.getTime() + reviewEveryMs) })
    .where(and(or(isNull(reviewDueAt), lte(reviewDueAt, now)), noReplanAhead))
    .returning({ reviewDueAt });
  if (claimed.length === 0) return 0;

  const { today } = await companyDay(db, now);
  // The day at a yard may be one behind the office's.
  const crew = await readActiveCrew(db, addDays(today, -1));
  const mowerById = new Map(crew.map((mower) => [mower.id, mower]));
  const bases = crew.flatMap(({ base }) => base ?? []);
  const jobs = await readJobs(
    db,
    and(isUnfinishedJob, lte(orders.plannedDate, addDays(today, daysReviewed))),
  );
  await wantForecasts(db, [...bases, ...jobs], now);
  const outlook = await Outlook.read(db, now, jobs);
  const { stranded = [], waiting = [] } = Object.groupBy(
    jobs.filter((job) => job.status !== 'in_progress' && job.mowerId !== null && job.payBy === null),
    (job) => (outlook.isStranded(job, mowerById.get(job.mowerId!)) ? 'stranded' : 'waiting'),
  );
  const instantAt = rememberInstants();

  const toTell = waiting.filter((job) => {
    const { today: yardToday, tomorrow } = outlook.daysAt(job);
    if (job.plannedDate === yardToday) return job.announcedAt === null;
    if (job.plannedDate !== tomorrow || now < instantAt(yardToday, job, announcementHour)) return false;
    return job.announcedAt === null || job.announcedAt < instantAt(yardToday, job, 0);
  });
  const missed = waiting.filter(
    (job) => job.announcedAt !== null && now >= instantAt(addDays(job.plannedDate!, 1), job, apologyHour),
  );
  await db.transaction(async (tx) => {
    await announceDays(tx, deps, toTell, 'dayAnnounced');
    await reportMissedDays(tx, deps, missed);
    await slotAgain(
      tx,
      deps,
      stranded.map(({ id }) => id),
    );
  });

  const isAtRisk = (job: JobRow) => {
    const { today: yardToday } = outlook.daysAt(job);
    const { plannedDate, serviceByDate } = job;
    if (plannedDate === null || serviceByDate < yardToday || isPlannedLate(job)) return false;
    if (plannedDate < yardToday) return true;
    if (serviceByDate === yardToday && now >= instantAt(yardToday, job, worryHour)) return true;
    const wetDays = outlook.wetDaysAt(job);
    const isLost = (day: Day) => wetDays.includes(day) || !anyoneCanCome(crew, day, outlook.closuresAt(job));
    return wetDays.includes(plannedDate) && daysFrom(plannedDate, serviceByDate).every(isLost);
  };
  await markAtRisk(deps, waiting.filter(isAtRisk));
  return 1;
}

async function markAtRisk({ db, clock }: Deps, atRisk: JobRow[]) {
  const flagged = await db.select().from(orderFlags).where(eq(orderFlags.flag, 'at_risk'));
  const noLongerAtRisk = new Set(flagged.map(({ orderId }) => orderId));
  for (const job of atRisk) {
    if (noLongerAtRisk.delete(job.id)) continue;
    await db.transaction(async (tx) => {
      const order = await lockOrder(tx, job.id);
      const isSame = order.status === job.status && order.plannedDate === job.plannedDate;
      if (isSame) await raiseFlag(tx, job.id, 'at_risk', clock.now());
    });
  }
  for (const orderId of noLongerAtRisk) await clearFlags(db, orderId, ['at_risk']);
}

/** Thousands of jobs share a handful of these, and each takes a while to work out. */
function rememberInstants() {
  const instants = new Map<string, Date>();
  return (day: Day, { timeZone }: JobRow, hour: number) => {
    const key = `${day} ${timeZone} ${hour}`;
    const instant = instants.get(key) ?? instantOf(day, timeZone, hour);
    instants.set(key, instant);
    return instant;
  };
}
