import { daysFrom } from '@lawn/domain/services/days';
import { canCome } from '@lawn/domain/services/workdays';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { orders } from '../../../types/tables/orders.ts';
import { lockOrder } from '../../orders/changeOrder.ts';
import { dismissFlags, raiseFlag } from '../../orders/flags.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { prepared } from '../../sql/prepared.ts';
import { canDoAll, isAble } from '../../workdays/ableMowers.ts';
import { isActiveMower, readActiveCrew, type CrewMember } from '../../workdays/readCrew.ts';
import { wantForecasts } from '../forecast/wantForecasts.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { legsOf, readDriving } from '../roads/readDriving.ts';
import { choosePlace, placeOn, type Outcome } from './choosePlace.ts';
import { keepUnpaidDay } from './keepUnpaidDay.ts';
import { Outlook } from './Outlook.ts';
import { placeJob } from './placeJob.ts';
import { hasFlag, readJobs, type JobRow } from './readJobs.ts';

/** In a large company only so many Mowers' routes are read at first. */
const nearbyMowerCount = 20;
/** From a base to a yard and back. */
const longestLocalDriveMinutes = 120;

const selectJob = prepared('select_job_to_slot', (db) =>
  readJobs(db, and(eq(orders.id, sql.placeholder('orderId')), isUnfinishedJob)),
);

/** A settled job moves only if its Mower can't come, or if it fits nowhere and nobody has set out for it. */
function mayMove(outlook: Outlook, job: JobRow, own: CrewMember | undefined) {
  if (!outlook.isSettled(job) || outlook.isStranded(job, own)) return true;
  const isAhead = job.status !== 'in_progress' && (job.plannedDate ?? '') >= outlook.daysAt(job).firstOpenDay;
  return job.fitsNowhere && isAhead && !job.dayPinned && !job.orderPinned && job.onMyWayAt === null;
}

/** Finds a job its Mower and day. Run again, it moves the job only to a better place. */
export const slotOrder = (deps: Deps, { orderId }: { orderId: string }) =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now();
    await lockDispatch(tx);
    await lockOrder(tx, orderId);
    const [job] = await selectJob(tx, { orderId });
    if (!job) return;
    await wantForecasts(tx, [job], now);
    const outlook = await Outlook.read(tx, now, [job]);
    const { today } = outlook.daysAt(job);
    const mayHaveIt = ({ id }: CrewMember) =>
      isAble(id, job) || (job.status === 'in_progress' && id === job.mowerId);
    const crew = await nearestFirst(tx, (await readActiveCrew(tx, today)).filter(mayHaveIt), job);
    const isNew = job.mowerId === null && job.plannedDate === null;
    const own = crew.find((mower) => (isNew ? deps.takesNewOrders?.(mower) : mower.id === job.mowerId));
    if (job.payBy) return keepUnpaidDay(tx, deps, outlook, job, crew);
    if (!mayMove(outlook, job, own)) return;

    if (crew.length === 0) {
      await placeJob(tx, deps, job, { place: null });
      return raiseFlag(tx, orderId, 'no_mower', now);
    }

    const isPinned = own !== undefined && (isNew || job.mowerPinned);
    // It may have been started before its turn in the queue came.
    if (job.status === 'in_progress') {
      const outcome = await placeOn(tx, outlook, job, own ? [own] : crew, today);
      return placeJob(tx, deps, job, outcome, { mowerPinned: isPinned, dayPinned: false });
    }

    const span = outlook.spanOf(job);
    const daysLeft = [outlook.toldDayOf(job) ?? [], daysFrom(span.earliest, span.serviceBy)].flat();
    const keepsPin = isPinned && daysLeft.some((day) => canCome(own, day, outlook.closuresAt(job)));
    const preferred = [];
    if (own && crew.length > 1) preferred.push([own]);
    if (crew.length > nearbyMowerCount) preferred.push(crew.slice(0, nearbyMowerCount));
    const outcome = keepsPin
      ? await choosePlace(tx, outlook, job, [own])
      : await choosePlace(tx, outlook, job, crew, preferred);
    await placeJob(tx, deps, job, outcome, { mowerPinned: keepsPin, dayPinned: false });
    // The flag is dismissed and not cleared, so that the long drive takes no room from the day's other jobs.
    if (keepsPin && deps.takesNewOrders?.(own) && (await isOutOfReach(tx, own, job, outcome)))
      await dismissFlags(tx, orderId, ['no_fit'], now);
  });

/** Whether it is the drive to a yard out of town that overfills the job's day. */
async function isOutOfReach(
  db: Queryable,
  { base, minutesPerDay }: CrewMember,
  job: JobRow,
  outcome: Outcome,
) {
  if (!outcome.noFitCauses?.includes('full') || job.workMinutes > minutesPerDay) return false;
  const driving = await readDriving(db, legsOf(base, [job]));
  return driving.routeMinutes(base, [job]) > longestLocalDriveMinutes;
}

async function nearestFirst(db: Queryable, crew: CrewMember[], job: JobRow) {
  if (crew.length < 2) return crew;
  const driving = await readDriving(
    db,
    crew.flatMap(({ base }) => legsOf(base, [job])),
  );
  return crew
    .map((mower) => ({ mower, minutes: driving.routeMinutes(mower.base, [job]) }))
    .sort((a, b) => a.minutes - b.minutes)
    .map(({ mower }) => mower);
}

const hasAbleMower = sql`exists (
  select from mowers join users on users.id = mowers.user_id where ${isActiveMower} and ${canDoAll(orders.services)}
)`;

/** Hands out the jobs that were booked while no Mower could do them, once one can. */
export async function sweepMowerless(deps: Deps) {
  const waiting = await deps.db
    .select({ orderId: orders.id })
    .from(orders)
    .where(and(isNull(orders.mowerId), isUnfinishedJob, hasFlag('no_mower'), hasAbleMower))
    .orderBy(orders.serviceByDate)
    .limit(50);
  if (waiting.length === 0) return 0;
  let slotted = 0;
  for (const job of waiting) {
    try {
      await slotOrder(deps, job);
      slotted++;
    } catch (err) {
      deps.log.error({ err, ...job }, 'A job could not be given a Mower, and will be tried again');
    }
  }
  return slotted;
}
