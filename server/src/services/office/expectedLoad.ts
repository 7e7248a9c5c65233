import { addDays, daysFrom } from '@lawn/domain/services/days';
import { menuFor } from '@lawn/domain/services/pricing';
import { isOfferedOn } from '@lawn/domain/services/serviceMonths';
import { canCome } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import type { ExpectedLoad } from '@lawn/domain/types/roads';
import { and, count, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { plans } from '../../types/tables/plans.ts';
import { yardTimes } from '../../types/tables/roads.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { stopsOn } from '../dispatch/board/stopsOn.ts';
import { companyDay } from '../dispatch/companyDay.ts';
import { isUnfinishedJob } from '../orders/openOrders.ts';
import { dateAfter, nextVisitDate } from '../plans/rhythm.ts';
import { isActiveMower, readCrew } from '../workdays/readCrew.ts';
import { readRainOuts } from '../workdays/readWorkdays.ts';
import { minutesPerDrive, plannedMinutes, timeFactor } from '../yards/plannedMinutes.ts';

const daysShown = 28;

type Load = { count: number; minutes: number };

async function readBooked(db: Queryable, office: { today: Day; timeZone: string }) {
  const isTodays = stopsOn(office.today, office);
  const rows = await db
    .select({
      day: sql<Day | null>`(case when ${isTodays} then ${office.today}::date else ${orders.plannedDate} end)::text`,
      count: count(),
      minutes: sql<number>`sum(${plannedMinutes} + ${minutesPerDrive})::int`,
    })
    .from(orders)
    .where(sql`${isTodays} or ${isUnfinishedJob}`)
    .groupBy(sql`1`);
  return new Map(rows.map(({ day, ...load }) => [day, load]));
}

/** The plans that will book, in groups that share their dates and their work. */
function readPlanGroups(db: Queryable, lastDay: Day) {
  const { nextDate, everyWeeks, skippedDates, services } = plans;
  const shared = { nextDate, everyWeeks, skippedDates, services, sizeTier: yards.sizeTier };
  return db
    .select({ ...shared, planCount: count(), factorSum: sql<number>`sum(${timeFactor})` })
    .from(plans)
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .leftJoin(yardTimes, and(eq(yardTimes.yardId, yards.id), eq(yardTimes.sizeTier, yards.sizeTier)))
    .where(and(eq(plans.status, 'active'), isNull(plans.waitingSince), lte(plans.nextDate, lastDay)))
    .groupBy(...Object.values(shared));
}

/** Plan visits that are not yet orders, by their service-by date. */
async function readExpected(db: Queryable, today: Day, lastDay: Day) {
  const catalog = await readCatalog(db);
  const groups = await readPlanGroups(db, lastDay);
  const loads = new Map<Day, Load>();
  const byRhythm = Map.groupBy(groups, (each) => [each.nextDate, each.everyWeeks, each.skippedDates].join());
  for (const alike of byRhythm.values()) {
    const rhythm = alike[0]!;
    const firstFrom = (day: Day) => nextVisitDate(rhythm, [], day);
    for (let day = firstFrom(today); day <= lastDay; day = firstFrom(dateAfter(day, rhythm))) {
      const load = loads.get(day) ?? { count: 0, minutes: 0 };
      loads.set(day, load);
      for (const { services, sizeTier, planCount, factorSum } of alike) {
        const work = menuFor({ sizeTier }, catalog).items.filter(
          ({ service }) => services.includes(service.code) && isOfferedOn(service, day),
        );
        if (work.length === 0) continue;
        load.count += planCount;
        load.minutes += work.reduce(
          (sum, item) => sum + item.minutes * factorSum,
          planCount * minutesPerDrive,
        );
      }
    }
  }
  return loads;
}

export async function readExpectedLoad({ db, clock }: Deps): Promise<ExpectedLoad> {
  const office = await companyDay(db, clock.now());
  const { today } = office;
  const lastDay = addDays(today, daysShown - 1);
  const [booked, expected, crew, rainedOut] = await Promise.all([
    readBooked(db, office),
    readExpected(db, today, lastDay),
    readCrew(db, today, isActiveMower),
    readRainOuts(db, today),
  ]);
  return {
    days: daysFrom(today, lastDay).map((day) => ({
      day,
      jobCount: booked.get(day)?.count ?? 0,
      bookedMinutes: booked.get(day)?.minutes ?? 0,
      expectedCount: expected.get(day)?.count ?? 0,
      expectedMinutes: Math.round(expected.get(day)?.minutes ?? 0),
      availableMinutes: crew
        .filter((mower) => canCome(mower, day, { rainedOut }))
        .reduce((sum, mower) => sum + mower.minutesPerDay, 0),
    })),
  };
}
