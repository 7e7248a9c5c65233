import { addDays, daysFrom } from '@lawn/domain/services/days';
import { canCome } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import type { ExpectedLoad } from '@lawn/domain/types/roads';
import { count, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { readSeason } from '../company/season.ts';
import { stopsOn } from '../dispatch/board/stopsOn.ts';
import { companyDay } from '../dispatch/companyDay.ts';
import { isUnfinishedJob } from '../orders/openOrders.ts';
import { readPlanLoad } from '../plans/planLoad.ts';
import { isActiveMower, readCrew } from '../workdays/readCrew.ts';
import { readRainOuts } from '../workdays/readWorkdays.ts';
import { minutesPerDrive, plannedMinutes } from '../yards/plannedMinutes.ts';

const daysShown = 28;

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

export async function readExpectedLoad({ db, clock }: Deps): Promise<ExpectedLoad> {
  const office = await companyDay(db, clock.now());
  const { today } = office;
  const lastDay = addDays(today, daysShown - 1);
  const [catalog, season] = await Promise.all([readCatalog(db), readSeason(db)]);
  const [booked, expected, crew, rainedOut] = await Promise.all([
    readBooked(db, office),
    readPlanLoad(db, { catalog, season, today, lastDay }),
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
