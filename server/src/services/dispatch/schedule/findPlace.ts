import { daysFrom } from '@lawn/domain/services/days';
import { canCome } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import { and, between, eq, gt, inArray, ne, not, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { orders } from '../../../types/tables/orders.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import type { CrewMember } from '../../workdays/readCrew.ts';
import { plannedMinutes } from '../../yards/plannedMinutes.ts';
import { planRoutes } from '../planner/planRoutes.ts';
import { legsOf, readLegTimes, type Leg } from '../roads/readDriving.ts';
import { routesOf, type Outlook } from './Outlook.ts';
import { hasFlag, readJobs, readUsualMowers, type JobRow } from './readJobs.ts';

/** Room between the stops of a route, so that adding one rewrites no other. */
export const stopGap = 2 ** 16;

export type Place = { mowerId: string; plannedDate: Day; stopIndex: number };
export type Choice = { crew: CrewMember[]; earliest: Day; serviceBy: Day };

export const onDay = (day: Day) => ({ earliest: day, serviceBy: day });

/** The legs of the routes as they stand, and those that the job could add to them. */
function legsAround(job: JobRow, crew: CrewMember[], others: JobRow[]): Leg[] {
  const bases = new Map(crew.map(({ id, base }) => [id, base]));
  const routes = Map.groupBy(others, (other) => `${other.mowerId} ${other.plannedDate}`);
  const places = [...bases.values(), ...others].filter((place) => place !== null);
  return [
    ...[...routes.values()].flatMap((stops) => legsOf(bases.get(stops[0]!.mowerId!) ?? null, stops)),
    ...places.flatMap((place) => legsOf(place, [job])),
  ];
}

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
      // Work done today has used today's hours. A job that overfills its day is already before the office.
      earliest <= outlook.daysAt(job).today ? undefined : isUnfinishedJob,
      or(not(hasFlag('no_fit')), gt(orders.plannedDate, orders.serviceByDate)),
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
      roadTimes: await readLegTimes(db, legsAround(job, crew, others)),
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

/**
 * For a job that has no gap: the end of the driest, emptiest of these days on which the first possible Mower can come.
 * A choice of one day that nobody works is taken as it is, so pass one only where that is meant.
 */
export async function leastBadPlace(
  db: Queryable,
  outlook: Outlook,
  job: JobRow,
  choice: Choice,
): Promise<Place> {
  const days = daysFrom(choice.earliest, choice.serviceBy);
  const workedBy = (mower: CrewMember) => days.filter((day) => canCome(mower, day, outlook.closuresAt(job)));
  const mower = choice.crew.find((each) => workedBy(each).length > 0) ?? choice.crew[0]!;
  const loads = await db
    .select({
      day: orders.plannedDate,
      minutes: sql<number>`sum(${plannedMinutes})`,
      lastIndex: sql<number>`max(${orders.stopIndex})`,
    })
    .from(orders)
    .where(and(eq(orders.mowerId, mower.id), isUnfinishedJob, ne(orders.id, job.id)))
    .groupBy(orders.plannedDate);
  const loadOn = (day: Day) => loads.find((load) => load.day === day);

  const wetnessOf = (day: Day) => Number(outlook.wetDaysAt(job).includes(day));
  const [plannedDate = choice.serviceBy] = workedBy(mower).sort(
    (a, b) => wetnessOf(a) - wetnessOf(b) || (loadOn(a)?.minutes ?? 0) - (loadOn(b)?.minutes ?? 0),
  );
  return { mowerId: mower.id, plannedDate, stopIndex: (loadOn(plannedDate)?.lastIndex ?? 0) + 1 };
}
