import { addDays, instantOf } from '@lawn/domain/services/days';
import type { Point } from '@lawn/domain/types/address';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, gte, lt, or, sql, type Column, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { mowers } from '../../types/tables/dispatch.ts';
import { orders } from '../../types/tables/orders.ts';
import type { reportMoney, reportWork } from '../../types/tables/reports.ts';
import { yards } from '../../types/tables/yards.ts';
import { legsOf, readDriving } from '../dispatch/roads/readDriving.ts';
import { chargesIn, disputesIn, refundsIn, type Movements } from './movements.ts';
import { countWhere, sumOf } from './sums.ts';

/** Picks the rows whose instant falls on one of some days, which are in order, and names each row's day. */
function daysIn(days: Day[], timeZone: string) {
  const starts = days.map((day) => instantOf(day, timeZone).toISOString());
  const covers = (at: Column, day: Day) =>
    and(gte(at, instantOf(day, timeZone)), lt(at, instantOf(addDays(day, 1), timeZone)));
  return {
    cover: (at: Column) => or(...days.map((day) => covers(at, day))),
    dayOf: (at: SQLWrapper) =>
      sql<Day>`(${sql.param(days)}::text[])[width_bucket(${at}, ${sql.param(starts)}::timestamptz[])]`,
  };
}
type Days = ReturnType<typeof daysIn>;

const firstColumn = sql`1`;

function sumJobs(db: Queryable, days: Days) {
  const stars = (count: number) => countWhere(eq(orders.ratingStars, count));
  return db
    .select({
      day: days.dayOf(orders.completedAt),
      mowerId: orders.mowerId,
      jobs: countWhere(sql`true`),
      onTimeJobs: countWhere(
        sql`(${orders.completedAt} at time zone ${orders.timeZone})::date <= ${orders.serviceByDate}`,
      ),
      delayedJobs: countWhere(gte(orders.rescheduleCount, 1)),
      oneStar: stars(1),
      twoStars: stars(2),
      threeStars: stars(3),
      fourStars: stars(4),
      fiveStars: stars(5),
      payCents: sumOf(orders.mowerPayCents),
      lat: mowers.baseLat,
      lng: mowers.baseLng,
      stops: sql<Point[] | null>`json_agg(json_build_object('lat', ${yards.lat}, 'lng', ${yards.lng})
        order by ${orders.completedAt}, ${orders.number}) filter (where ${yards.lat} is not null)`,
    })
    .from(orders)
    .innerJoin(yards, eq(yards.id, orders.yardId))
    .leftJoin(mowers, eq(mowers.userId, orders.mowerId))
    .where(days.cover(orders.completedAt))
    .groupBy(firstColumn, orders.mowerId, mowers.userId);
}

const sumMoney = (db: Queryable, days: Days, moved: Movements) =>
  db
    .select({
      day: days.dayOf(moved.at),
      region: moved.region,
      postalCode: moved.postalCode,
      mowerId: moved.mowerId,
      work: sumOf(moved.workCents),
      taxable: sumOf(moved.taxableCents),
      tax: sumOf(moved.taxCents),
      tip: sumOf(moved.tipCents),
      count: countWhere(sql`true`),
    })
    .from(moved)
    .groupBy(sql`1, 2, 3, 4`);

/** Adds up the numbers of rows that agree on the key. */
function merge<Row extends object>(rows: Row[], keyOf: (row: Row) => string): Row[] {
  return [...Map.groupBy(rows, keyOf).values()].map((group) => {
    const merged: Record<string, unknown> = {};
    for (const [name, value] of group.flatMap((row) => Object.entries(row))) {
      merged[name] = typeof value === 'number' ? Number(merged[name] ?? 0) + value : value;
    }
    return merged as Row;
  });
}

const baseAt = (lat: number | null, lng: number | null) =>
  lat === null || lng === null ? null : { lat, lng };

/** Sums those days, which are in order, from the orders, payments, refunds and disputes themselves. */
export async function sumDays(db: Queryable, wanted: Day[], timeZone: string) {
  const days = daysIn(wanted, timeZone);
  const jobs = await sumJobs(db, days);
  const driving = await readDriving(
    db,
    jobs.flatMap(({ lat, lng, stops }) => legsOf(baseAt(lat, lng), stops ?? [])),
  );
  const charges = await sumMoney(db, days, chargesIn(db, days.cover));
  const refunded = await sumMoney(db, days, refundsIn(db, days.cover));
  const lost = (await sumMoney(db, days, disputesIn(db, days.cover))).filter(
    (row) => row.work || row.tax || row.tip,
  );

  const money: (typeof reportMoney.$inferInsert)[] = [
    ...charges.map(({ work, tax, tip, taxable, ...place }) => ({
      ...place,
      workCents: work,
      taxCents: tax,
      tipCents: tip,
      taxableCents: taxable,
    })),
    ...refunded.map(({ work, tax, tip, taxable, count, ...place }) => ({
      ...place,
      refundedWorkCents: work,
      refundedTaxCents: tax,
      refundedTipCents: tip,
      taxableCents: -taxable,
      refunds: count,
    })),
    ...lost.map(({ work, tax, tip, taxable, ...place }) => ({
      ...place,
      disputedWorkCents: work,
      disputedTaxCents: tax,
      disputedTipCents: tip,
      taxableCents: -taxable,
    })),
  ];
  const work: (typeof reportWork.$inferInsert)[] = [
    ...jobs.map(({ lat, lng, stops, ...sums }) => ({
      ...sums,
      driveSeconds: Math.round(60 * driving.routeMinutes(baseAt(lat, lng), stops ?? [])),
    })),
    ...charges.map(({ day, mowerId, tip }) => ({ day, mowerId, netTipCents: tip })),
    ...[...refunded, ...lost].map(({ day, mowerId, tip }) => ({ day, mowerId, netTipCents: -tip })),
  ];
  return {
    money: merge(money, (row) => `${row.day} ${row.region} ${row.postalCode}`),
    work: merge(
      work.filter((row) => row.netTipCents !== 0),
      (row) => `${row.day} ${row.mowerId}`,
    ),
  };
}
