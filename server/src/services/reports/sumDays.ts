import { addDays, instantOf } from '@lawn/domain/services/days';
import type { Point } from '@lawn/domain/types/address';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, gte, inArray, lt, or, sql, type Column, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../types/database.ts';
import { mowers } from '../../types/tables/dispatch.ts';
import { orders } from '../../types/tables/orders.ts';
import { payments, refunds } from '../../types/tables/payments.ts';
import type { reportMoney, reportWork } from '../../types/tables/reports.ts';
import { yards } from '../../types/tables/yards.ts';
import { routeDriveMinutes } from '../dispatch/planner/driving.ts';
import { countWhere, sumOf } from './sums.ts';

/** Picks the rows whose instant falls on one of some days, which are in order, and names each row's day. */
function daysIn(days: Day[], timeZone: string) {
  const starts = days.map((day) => instantOf(day, timeZone).toISOString());
  const covers = (at: Column, day: Day) =>
    and(gte(at, instantOf(day, timeZone)), lt(at, instantOf(addDays(day, 1), timeZone)));
  return {
    cover: (at: Column) => or(...days.map((day) => covers(at, day))),
    dayOf: (at: Column) =>
      sql<Day>`(${sql.param(days)}::text[])[width_bucket(${at}, ${sql.param(starts)}::timestamptz[])]`,
  };
}
type Days = ReturnType<typeof daysIn>;

const firstColumn = sql`1`;

export const isTaken = inArray(payments.status, ['captured', 'refunded']);
export const isTip = eq(payments.kind, 'tip');
const isForWork = eq(payments.kind, 'service');

/** The tax within some part of an order's bill. */
const taxIn = (cents: SQL | Column) =>
  sql`coalesce(round((${cents})::numeric * ${orders.billedTaxCents} / nullif(${orders.billedTotalCents}, 0)), 0)`;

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

function sumCharges(db: Queryable, days: Days) {
  const tax = taxIn(payments.amountCents);
  return db
    .select({
      day: days.dayOf(payments.capturedAt),
      region: orders.region,
      mowerId: orders.mowerId,
      workCents: sumOf(sql`${payments.amountCents} - ${tax}`, isForWork),
      taxCents: sumOf(tax, isForWork),
      tipCents: sumOf(payments.amountCents, isTip),
    })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(and(isTaken, days.cover(payments.capturedAt)))
    .groupBy(firstColumn, orders.region, orders.mowerId);
}

function sumRefunds(db: Queryable, days: Days) {
  const earlier = alias(refunds, 'earlier');
  const refundedBefore = db
    .select({ cents: sumOf(earlier.amountCents) })
    .from(earlier)
    .where(
      and(
        eq(earlier.orderId, refunds.orderId),
        eq(earlier.paymentId, refunds.paymentId),
        eq(earlier.status, 'succeeded'),
        sql`(${earlier.succeededAt}, ${earlier.position}) < (${refunds.succeededAt}, ${refunds.position})`,
      ),
    );
  // Rounding the running total, not each refund, makes a charge refunded in parts give back exactly its tax.
  const tax = sql`(${taxIn(sql`${refundedBefore} + ${refunds.amountCents}`)} - ${taxIn(sql`${refundedBefore}`)})`;
  return db
    .select({
      day: days.dayOf(refunds.succeededAt),
      region: orders.region,
      mowerId: orders.mowerId,
      refundedWorkCents: sumOf(sql`${refunds.amountCents} - ${tax}`, isForWork),
      refundedTaxCents: sumOf(tax, isForWork),
      refundedTipCents: sumOf(refunds.amountCents, isTip),
      refunds: countWhere(sql`true`),
    })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(and(eq(refunds.status, 'succeeded'), days.cover(refunds.succeededAt)))
    .groupBy(firstColumn, orders.region, orders.mowerId);
}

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

/** Sums those days, which are in order, from the orders, payments and refunds themselves. */
export async function sumDays(db: Queryable, wanted: Day[], timeZone: string) {
  const days = daysIn(wanted, timeZone);
  const jobs = await sumJobs(db, days);
  const charges = await sumCharges(db, days);
  const refunded = await sumRefunds(db, days);

  const money: (typeof reportMoney.$inferInsert)[] = [...charges, ...refunded];
  const work: (typeof reportWork.$inferInsert)[] = [
    ...jobs.map(({ lat, lng, stops, ...sums }) => ({
      ...sums,
      driveSeconds: Math.round(
        60 * routeDriveMinutes(lat === null || lng === null ? null : { lat, lng }, stops ?? []),
      ),
    })),
    ...charges.map(({ day, mowerId, tipCents }) => ({ day, mowerId, netTipCents: tipCents })),
    ...refunded.map(({ day, mowerId, refundedTipCents }) => ({
      day,
      mowerId,
      netTipCents: -refundedTipCents,
    })),
  ];
  return {
    money: merge(money, (row) => `${row.day} ${row.region}`),
    work: merge(
      work.filter((row) => row.netTipCents !== 0),
      (row) => `${row.day} ${row.mowerId}`,
    ),
  };
}
