import { pauseReasonSchema, planStatusSchema, type EveryWeeks } from '@lawn/domain/types/plan';
import { serviceCodeSchema } from '@lawn/domain/types/price';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    services: text(oneOf(serviceCodeSchema)).array().notNull(),
    everyWeeks: integer().$type<EveryWeeks>().notNull(),
    paymentMethodId: uuid().references(() => paymentMethods.id),
    status: text(oneOf(planStatusSchema)).notNull(),
    pauseReason: text(oneOf(pauseReasonSchema)),
    /** The visit whose decline paused the plan. Paying for it resumes the plan. */
    declinedOrderId: uuid(),
    totalCents: cents().notNull(),
    proposedTotalCents: cents(),
    /** The service-by date of the first visit that is not yet an order. */
    nextDate: day().notNull(),
    /** When that visit is to be booked. */
    dueAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.customerId, t.createdAt),
    index().on(t.yardId),
    index('plans_waiting')
      .on(t.customerId)
      .where(sql`${t.pauseReason} = 'imported'`),

    index()
      .on(t.dueAt)
      .where(sql`${t.dueAt} is not null`),
  ],
);
export type PlanRow = typeof plans.$inferSelect;
