import { pauseReasonSchema, planStatusSchema, type EveryWeeks } from '@lawn/domain/types/plan';
import type { PriceLine } from '@lawn/domain/types/price';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { paymentMethods } from './cards.ts';
import { cents, day, instant, oneOf } from './columns.ts';
import { yards } from './yards.ts';

export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey().defaultRandom(),
    customerId: userRef().notNull(),
    yardId: uuid()
      .notNull()
      .references(() => yards.id),
    services: text().array().notNull(),
    everyWeeks: integer().$type<EveryWeeks>().notNull(),
    /** 0 is Sunday. */
    preferredWeekday: integer(),
    paymentMethodId: uuid().references(() => paymentMethods.id),
    status: text(oneOf(planStatusSchema)).notNull(),
    pauseReason: text(oneOf(pauseReasonSchema)),
    pausedUntil: day(),
    /** The visit whose decline paused the plan. Paying for it resumes the plan. */
    declinedOrderId: uuid(),
    /** Since when it has been paused, or, while active, held up by a payment that is due. */
    waitingSince: instant(),

    totalCents: cents().notNull(),
    /** Each service's price as agreed. Null where only the total is known. */
    agreedLines: jsonb().$type<PriceLine[]>(),
    /** The total before a price cut, kept until a visit is booked at the lower price so that the cut can be undone. */
    totalBeforeCutCents: cents(),
    proposedTotalCents: cents(),
    proposedAt: instant(),
    /** How often, and when last, the customer was asked about the proposed total. */
    askedCount: integer().notNull().default(0),
    askedAt: instant(),

    restsInWinter: boolean().notNull().default(true),
    /** While it rests, the first date of its rhythm that fell outside the season. */
    restsFrom: day(),
    /** The first date of the new season, as its customer was told it. */
    toldWakeDate: day(),

    skippedDates: day().array().notNull().default([]),
    /** The service-by date of the first visit that is not yet an order. */
    nextDate: day().notNull(),
    /** When the plan is next to be reviewed: to book that visit, or to remind its customer. */
    dueAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.customerId, t.createdAt),
    index().on(t.yardId),
    index('plans_waiting')
      .on(t.customerId)
      .where(sql`${t.pauseReason} = 'imported'`),
    index('plans_needing_someone')
      .on(t.id)
      .where(sql`coalesce(${t.waitingSince}, ${t.proposedAt}) is not null`),

    index()
      .on(t.dueAt)
      .where(sql`${t.dueAt} is not null`),
  ],
);
export type PlanRow = typeof plans.$inferSelect;
