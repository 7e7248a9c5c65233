import { addDays, daysFrom, laterDay } from '@lawn/domain/services/days';
import { isPlannedLate } from '@lawn/domain/services/workdays';
import { and, gte, isNotNull, ne } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { orders } from '../../../types/tables/orders.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { isActiveMower, readCrew } from '../../workdays/readCrew.ts';
import { companyDay } from '../companyDay.ts';
import type { Problem } from '../planner/problem.ts';
import { readTimesAmong } from '../roads/readDriving.ts';
import { Outlook, routesOf } from '../schedule/Outlook.ts';
import { readJobs, readUsualMowers, type JobRow } from '../schedule/readJobs.ts';

/** Every unstarted job that has a place after today. One that has none yet is in the queue to be slotted. */
export async function readReplannedJobs(db: Queryable, now: Date) {
  const { today } = await companyDay(db, now);
  const which = and(
    isUnfinishedJob,
    ne(orders.status, 'in_progress'),
    isNotNull(orders.mowerId),
    // The day at a yard may be one behind the office's.
    gte(orders.plannedDate, today),
  );
  const jobs = await readJobs(db, which);
  const outlook = await Outlook.read(db, now, jobs);
  const firstDay = jobs.reduce(
    (first, job) => earlierOf(first, outlook.daysAt(job).tomorrow),
    addDays(today, 1),
  );
  return { which, outlook, firstDay, jobs: jobs.filter((job) => (job.plannedDate ?? '') >= firstDay) };
}

const earlierOf = (a: string, b: string) => (a < b ? a : b);

export async function readProblem(db: Queryable, now: Date) {
  const { which, outlook, firstDay, jobs: all } = await readReplannedJobs(db, now);
  const lastDay = all.map((job) => job.serviceByDate).reduce(laterDay, firstDay);
  // A job that overfills its day takes no room from the others, but one that was put after its span does.
  const overfills = (job: JobRow) => job.fitsNowhere && !isPlannedLate(job) && !job.orderPinned;
  const jobs = all.filter(
    (job) => job.plannedDate! <= lastDay && !(overfills(job) && outlook.isSettled(job)),
  );
  const days = daysFrom(firstDay, lastDay);
  const crew = await readCrew(db, firstDay, isActiveMower);
  const usualMowers = await readUsualMowers(db, which);
  const problem: Problem = {
    days,
    mowers: crew.map((mower) => outlook.toPlanMower(mower, days)),
    jobs: jobs.map((job) => ({
      ...outlook.toPlanJob(job, days),
      usualMowerId: usualMowers.get(job.id),
      keepsOrder: job.orderPinned,
    })),
    routes: routesOf(jobs.filter((job) => !overfills(job))),
    roadTimes: await readTimesAmong(db, [...crew.flatMap(({ base }) => base ?? []), ...jobs]),
  };
  return { problem, versions: new Map(all.map(({ id, version }) => [id, version])) };
}
