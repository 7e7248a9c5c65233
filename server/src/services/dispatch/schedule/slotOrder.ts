import { dayAt, daysFrom } from '@lawn/domain/services/days';
import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { and, eq, isNull } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';
import { orders } from '../../../types/tables/orders.ts';
import { lockOrder } from '../../orders/changeOrder.ts';
import { raiseFlag } from '../../orders/flags.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { wantForecasts } from '../forecast/wantForecasts.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { routeDriveMinutes } from '../planner/driving.ts';
import type { Choice } from './findPlace.ts';
import { Outlook } from './Outlook.ts';
import { placeJob } from './placeJob.ts';
import { isActiveMower, readCrew, worksOn, type CrewMember } from './readCrew.ts';
import { hasFlag, readJobs, type JobRow } from './readJobs.ts';

/** In a large company only so many Mowers' routes are read at first. */
const nearbyMowerCount = 20;

/** Finds a job its Mower and day. Run again, it moves the job only to a better place, and never a settled one. */
export const slotOrder = (deps: Deps, { orderId }: { orderId: string }) =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now();
    await lockDispatch(tx);
    await lockOrder(tx, orderId);
    const [job] = await readJobs(tx, and(eq(orders.id, orderId), isUnfinishedJob));
    if (!job) return;
    await wantForecasts(tx, [job], now);
    const outlook = await Outlook.read(tx, now, [job]);
    if (outlook.isSettled(job)) return;

    const { today } = outlook.daysAt(job);
    const crew = nearestFirst(await readCrew(tx, today, isActiveMower), job);
    if (crew.length === 0) return raiseFlag(tx, orderId, 'no_mower', now);

    // It may have been started before its turn in the queue came.
    const isStarted = !unstartedStatuses.includes(job.status);
    const span = isStarted ? { earliest: today, serviceBy: today } : outlook.spanOf(job);
    const isNew = job.mowerId === null && job.plannedDate === null;
    const own = crew.find((mower) => (isNew ? isSole(deps, mower) : mower.id === job.mowerId));
    const canKeep = own && daysFrom(span.earliest, span.serviceBy).some((day) => worksOn(own, day));
    if (own && (isStarted || (canKeep && (isNew || job.mowerPinned)))) {
      const choices: [Choice] = [{ crew: [own], ...span }];
      return placeJob(tx, deps, outlook, job, { choices, pinMower: isNew, mayOverfill: isStarted });
    }

    const preferred: Choice[] = [];
    if (own && canKeep) preferred.push({ crew: [own], ...span });
    if (job.announcedAt && job.plannedDate && job.plannedDate >= today) {
      preferred.push({ crew, earliest: job.plannedDate, serviceBy: job.plannedDate });
    }
    if (crew.length > nearbyMowerCount) preferred.push({ crew: crew.slice(0, nearbyMowerCount), ...span });
    await placeJob(tx, deps, outlook, job, { choices: [...preferred, { crew, ...span }] });
  });

const isSole = ({ settings }: Deps, mower: CrewMember) =>
  settings.soleMowerEmail !== null && mower.email === settings.soleMowerEmail;

const nearestFirst = (crew: CrewMember[], job: JobRow) =>
  crew
    .map((mower) => ({ mower, minutes: routeDriveMinutes(mower.base, [job]) }))
    .sort((a, b) => a.minutes - b.minutes)
    .map(({ mower }) => mower);

/** Hands out the jobs that were booked while there was no Mower, once there is one. */
export async function sweepMowerless(deps: Deps) {
  const waiting = await deps.db
    .select({ orderId: orders.id })
    .from(orders)
    .where(and(isNull(orders.mowerId), isUnfinishedJob, hasFlag('no_mower')))
    .orderBy(orders.serviceByDate)
    .limit(50);
  if (waiting.length === 0) return 0;
  const crew = await readCrew(deps.db, dayAt(deps.clock.now(), 'UTC'), isActiveMower);
  if (crew.length === 0) return 0;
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
