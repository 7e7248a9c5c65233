import { servicesDone } from '@lawn/domain/services/workDone';
import type { MowerRoute } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, gt, min, ne } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Deps } from '../../../types/deps.ts';
import { users } from '../../../types/tables/auth.ts';
import { orders } from '../../../types/tables/orders.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { jobJson } from '../../orders/orderViews.ts';
import { readCrew } from '../../workdays/readCrew.ts';
import { rainChancesAt } from '../../workdays/readRainChances.ts';
import { companyDay } from '../companyDay.ts';
import { legsOf, readDrivingAndLines } from '../roads/readDriving.ts';
import { drivingOrder, minutesOf, pointsOf, stopPoint, stopsOn } from './stopsOn.ts';

export async function readRoute({ db, clock }: Deps, caller: Caller, askedDay?: Day): Promise<MowerRoute> {
  const office = await companyDay(db, clock.now());
  const day = askedDay ?? office.today;
  const isTheirs = eq(orders.mowerId, caller.userId);
  const [mower] = await readCrew(db, day, eq(users.id, caller.userId));
  const base = mower?.base ?? null;
  const rows = await db
    .select({ job: jobJson, point: stopPoint, undone: orders.undone, undoneLater: orders.undoneLater })
    .from(orders)
    .where(and(isTheirs, stopsOn(day, office)))
    .orderBy(...drivingOrder);
  const [next] = await db
    .select({ day: min(orders.plannedDate) })
    .from(orders)
    .where(and(isTheirs, isUnfinishedJob, ne(orders.status, 'in_progress'), gt(orders.plannedDate, day)));

  const stops = rows.map(({ point, job }) => ({ point, workMinutes: job.workMinutes }));
  const places = [base, ...stops.map(({ point }) => point)].filter((place) => place !== null);
  const jobs = rows.map(({ job }) => job);
  const legs = legsOf(base, pointsOf(stops));
  const { driving, lineAlong } = await readDrivingAndLines(db, legs);
  // The way out of a finished stop would show its address.
  const left = stops.filter((_, index) => jobs[index]?.status !== 'completed');
  const legsLeft = left.length === stops.length ? legs : legsOf(base, pointsOf(left)).slice(base ? 1 : 0);
  return {
    day,
    today: office.today,
    nextDay: next?.day ?? null,
    base,
    stops: jobs.filter((job) => job.status !== 'completed'),
    finished: rows
      .filter(({ job }) => job.status === 'completed')
      .map(({ job: { yard: _yard, customer: _customer, ...order }, undone, undoneLater }) => ({
        ...order,
        address: null,
        services: servicesDone({ services: order.services, undone, undoneLater }),
      })),
    ...minutesOf(driving, base, stops),
    line: lineAlong(legsLeft),
    rainChance: (await rainChancesAt(db, ...places))[day] ?? null,
  };
}
