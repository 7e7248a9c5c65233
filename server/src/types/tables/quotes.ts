import { quoteSourceSchema, quoteStatusSchema } from '@lawn/domain/types/quote';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { cents, day, instant, oneOf } from './columns.ts';
import { orderRef } from './orders.ts';
import { basisPoints } from './pricing.ts';
import { yards } from './yards.ts';

/** A quote changes only while its customer is locked. */
export const quotes = pgTable(
  'quotes',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: integer().generatedByDefaultAsIdentity({ startWith: 101 }).unique(),
    status: text(oneOf(quoteStatusSchema)).notNull(),
    source: text(oneOf(quoteSourceSchema)).notNull(),
    customerId: userRef().notNull(),
    yardId: uuid()
      .notNull()
      .references(() => yards.id),
    request: text(),
    createdAt: instant().notNull(),

    // The offer.
    description: text(),
    serviceCode: text(),
    priceCents: cents(),
    minutes: integer(),
    taxable: boolean(),
    /** As offered, and then as accepted. While the offer stands, the yard's present rate applies. */
    rateBasisPoints: basisPoints(),
    goodThrough: day(),
    lapsesAt: instant(),
    /** When to remind the customer, and after that `lapsesAt`. */
    dueAt: instant(),
    orderId: orderRef(),
  },
  (t) => [
    index().on(t.customerId, t.number),
    index().on(t.status, t.number),
    index()
      .on(t.dueAt)
      .where(sql`${t.dueAt} is not null`),
  ],
);
export type QuoteRow = typeof quotes.$inferSelect;
