import type { UndoneService } from '@lawn/domain/types/order';
import { workOutcomeSchema } from '@lawn/domain/types/workReport';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { cents, instant, oneOf } from './columns.ts';
import { orderRef } from './orders.ts';

/** What a Mower's phone sent about a job, other than by a timely Complete. */
export const workReports = pgTable(
  'work_reports',
  {
    id: uuid().primaryKey(),
    orderId: orderRef().notNull(),
    mowerId: userRef().notNull(),
    outcome: text(oneOf(workOutcomeSchema)).notNull(),
    /** When the phone says that the job was done, and the time that counts. Both are null for notes alone. */
    markedAt: instant(),
    doneAt: instant(),
    note: text(),
    gateClosed: boolean(),
    undone: jsonb().$type<UndoneService[]>().notNull(),
    /** The order's total as the phone had it. */
    seenTotalCents: cents(),
    /** What its unticks took off pay that was already fixed. It belongs to the period of `receivedAt`. */
    payChangeCents: cents().notNull().default(0),
    receivedAt: instant().notNull(),
  },
  (t) => [
    index().on(t.orderId, t.receivedAt),
    index('pay_changes')
      .on(t.receivedAt)
      .where(sql`${t.payChangeCents} <> 0`),
  ],
);
export type WorkReportRow = typeof workReports.$inferSelect;

/** Who once had a job, and so may still send its photos and notes. A trigger on `orders` fills it. */
export const formerMowers = pgTable(
  'former_mowers',
  { orderId: uuid().notNull(), mowerId: uuid().notNull() },
  (t) => [primaryKey({ columns: [t.orderId, t.mowerId] })],
);
