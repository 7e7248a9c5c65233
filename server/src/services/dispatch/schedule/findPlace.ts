import { daysFrom } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { and, between, eq, inArray, ne, not, sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { orders } from '../../../types/tables/orders.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { planRoutes } from '../planner/planRoutes.ts';
import { routesOf, type Outlook } from './Outlook.ts';
import type { CrewMember } from './readCrew.ts';
import { hasFlag, readJobs, readUsualMowers, type JobRow } from './readJobs.ts';

/** Room between the stops of a route, so that adding one rewrites no other. */
export const stopGap = 2 ** 16;

export type Place = { mowerId: string; plannedDate: Day; stopIndex: number };
export type Choice = { crew: CrewMember[]; earliest: Day; serviceBy: Day };

/** The cheapest gap for a job in these Mowers' routes on these days, moving no other job. */
export async function findPlace(
  db: Queryable,
  outlook: Outlook,
  job: JobRow,
  choice: Choice,
): Promise<Place | null> {
  const { crew, earliest, serviceBy } = choice;
  const days = daysFrom(earliest, serviceBy);
  const others = await readJobs(
    db,
    and(
      between(orders.plannedDate, earliest, serviceBy),
      inArray(
        orders.mowerId,
        crew.map(({ id }) => id),
      ),
      ne(orders.id, job.id),
      // Work done today has used today's hours. A job that fits nowhere is already before the office.
      earliest <= outlook.daysAt(job).today ? undefined : isUnfinishedJob,
      not(hasFlag('no_fit')),
    ),
  );
  const usualMowerId =
    crew.length > 1 ? (await readUsualMowers(db, eq(orders.id, job.id))).get(job.id) : undefined;

  const { routes } = planRoutes(
    {
      days,
      mowers: crew.map((mower) => outlook.toPlanMower(mower, days)),
      jobs: [
        ...others.map(({ id, lat, lng, workMinutes: minutes }) => {
          return { id, lat, lng, minutes, earliest, serviceBy, pinned: true };
        }),
        {
          ...outlook.toPlanJob(job, days),
          earliest,
          serviceBy,
          usualMowerId,
          onlyMowerId: undefined,
          pinned: false,
        },
      ],
      routes: routesOf(others),
    },
    { seed: 1 },
  );
  const route = routes.find(({ jobIds }) => jobIds.includes(job.id));
  if (!route) return null;

  const position = route.jobIds.indexOf(job.id);
  const indexAt = (offset: number) =>
    others.find(({ id }) => id === route.jobIds[position + offset])?.stopIndex;
  const after = indexAt(1);
  const before = indexAt(-1) ?? (after ?? stopGap) - 2 * stopGap;
  const stopIndex = Math.floor((before + (after ?? before + 2 * stopGap)) / 2);
  return { mowerId: route.mowerId, plannedDate: route.day, stopIndex };
}

/** For a job that has no gap: the end of the least bad day of the first Mower who works on any of them. */
export async function forcePlace(
  db: Queryable,
  outlook: Outlook,
  job: JobRow,
  choice: Choice,
): Promise<Place> {
  const days = daysFrom(choice.earliest, choice.serviceBy);
  const crew = choice.crew.map((mower) => outlook.toPlanMower(mower, days));
  const mower = crew.find(({ daysOff = [] }) => daysOff.length < days.length) ?? crew[0]!;
  const loads = await db
    .select({
      day: orders.plannedDate,
      minutes: sql<number>`sum(${orders.workMinutes})`,
      lastIndex: sql<number>`max(${orders.stopIndex})`,
    })
    .from(orders)
    .where(and(eq(orders.mowerId, mower.id), isUnfinishedJob, ne(orders.id, job.id)))
    .groupBy(orders.plannedDate);
  const loadOn = (day: Day) => loads.find((load) => load.day === day);

  const { avoidDays, wetDays } = outlook.toPlanJob(job, days);
  const drawbacksOf = (day: Day) =>
    [mower.daysOff, avoidDays, wetDays].reduce((rank, bad) => 2 * rank + Number(bad?.includes(day)), 0);
  const [plannedDate = choice.serviceBy] = days.sort(
    (a, b) => drawbacksOf(a) - drawbacksOf(b) || (loadOn(a)?.minutes ?? 0) - (loadOn(b)?.minutes ?? 0),
  );
  return { mowerId: mower.id, plannedDate, stopIndex: (loadOn(plannedDate)?.lastIndex ?? 0) + 1 };
}
