import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { day, instant } from './columns.ts';

// These tables are a cache of sums over orders, payments, refunds and disputes, and may be emptied at any time.

/** Written by triggers: the moment that a changed job, charge, refund or dispute is counted at. */
export const reportChanges = pgTable('report_changes', { at: instant().notNull() });

/** The days that have been summed, and the zone that said where each began and ended. */
export const reportDays = pgTable('report_days', {
  day: day().primaryKey(),
  timeZone: text().notNull(),
});

const summedDay = () =>
  day()
    .notNull()
    .references(() => reportDays.day, { onDelete: 'cascade' });
const count = () => integer().notNull().default(0);
const centsSum = () => bigint({ mode: 'number' }).notNull().default(0);

export const reportMoney = pgTable(
  'report_money',
  {
    day: summedDay(),
    region: text().notNull(),
    postalCode: text().notNull().default(''),
    workCents: centsSum(),
    taxCents: centsSum(),
    tipCents: centsSum(),
    refundedWorkCents: centsSum(),
    refundedTaxCents: centsSum(),
    refundedTipCents: centsSum(),
    refunds: count(),
    disputedWorkCents: centsSum(),
    disputedTaxCents: centsSum(),
    disputedTipCents: centsSum(),
    taxableCents: centsSum(),
  },
  (t) => [primaryKey({ columns: [t.day, t.region, t.postalCode] })],
);

export const reportWork = pgTable(
  'report_work',
  {
    day: summedDay(),
    mowerId: uuid(),
    jobs: count(),
    onTimeJobs: count(),
    delayedJobs: count(),
    oneStar: count(),
    twoStars: count(),
    threeStars: count(),
    fourStars: count(),
    fiveStars: count(),
    driveSeconds: count(),
    payCents: count(),
    netTipCents: count(),
  },
  (t) => [index().on(t.day), index().on(t.mowerId, t.day)],
);
