import { menuFor } from '@lawn/domain/services/pricing';
import { isOfferedOn } from '@lawn/domain/services/serviceMonths';
import type { Day } from '@lawn/domain/types/fields';
import type { Season } from '@lawn/domain/types/season';
import type { Catalog } from '@lawn/domain/types/service';
import { and, count, eq, isNotNull, isNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { plans } from '../../types/tables/plans.ts';
import { yardTimes } from '../../types/tables/roads.ts';
import { yards } from '../../types/tables/yards.ts';
import { columnsOf } from '../sql/sqlJson.ts';
import { minutesPerDrive, timeFactor } from '../yards/plannedMinutes.ts';
import { unbookedDates } from './rhythm.ts';

type Load = { count: number; minutes: number; firstVisitCount: number };

const willBook = or(
  and(eq(plans.status, 'active'), isNull(plans.waitingSince)),
  isNotNull(plans.pausedUntil),
);

/** Plans in groups that share their dates and their work. */
function readPlanGroups(db: Queryable, which: SQL | undefined) {
  const shared = {
    ...columnsOf(plans, 'nextDate', 'everyWeeks', 'skippedDates', 'pausedUntil', 'restsInWinter', 'services'),
    sizeTier: yards.sizeTier,
  };
  return db
    .select({ ...shared, planCount: count(), factorSum: sql<number>`sum(${timeFactor})` })
    .from(plans)
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .leftJoin(yardTimes, and(eq(yardTimes.yardId, yards.id), eq(yardTimes.sizeTier, yards.sizeTier)))
    .where(which)
    .groupBy(...Object.values(shared));
}
type Group = Awaited<ReturnType<typeof readPlanGroups>>[number];

/** The work and driving of one visit to each of a group's yards. It is 0 in a month with no work. */
function minutesOf({ services, sizeTier, planCount, factorSum }: Group, catalog: Catalog, day: Day) {
  const work = menuFor({ sizeTier }, catalog).items.filter(
    ({ service }) => services.includes(service.code) && isOfferedOn(service, day),
  );
  if (work.length === 0) return 0;
  return work.reduce((sum, item) => sum + item.minutes * factorSum, planCount * minutesPerDrive);
}

export async function readVisitMinutes(db: Queryable, catalog: Catalog, planId: string, day: Day) {
  const [plan] = await readPlanGroups(db, eq(plans.id, planId));
  return plan ? minutesOf(plan, catalog, day) : 0;
}

type Span = { catalog: Catalog; season: Season | null; today: Day; lastDay: Day; exceptPlanId?: string };

/** Plan visits that are not yet orders, by their service-by date. */
export async function readPlanLoad(db: Queryable, { catalog, season, today, lastDay, exceptPlanId }: Span) {
  const others = exceptPlanId === undefined ? undefined : ne(plans.id, exceptPlanId);
  const groups = await readPlanGroups(db, and(willBook, lte(plans.nextDate, lastDay), others));
  const loads = new Map<Day, Load>();
  const byRhythm = Map.groupBy(groups, (each) =>
    [each.nextDate, each.everyWeeks, each.pausedUntil, each.restsInWinter, each.skippedDates].join(),
  );
  for (const alike of byRhythm.values()) {
    for (const day of unbookedDates(alike[0]!, [], today, season)) {
      if (day > lastDay) break;
      const load = loads.get(day) ?? { count: 0, minutes: 0, firstVisitCount: 0 };
      loads.set(day, load);
      for (const group of alike) {
        const minutes = minutesOf(group, catalog, day);
        if (minutes === 0) continue;
        load.count += group.planCount;
        load.minutes += minutes;
        if (day === group.nextDate) load.firstVisitCount += group.planCount;
      }
    }
  }
  return loads;
}
