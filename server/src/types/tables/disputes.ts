import { disputeStatusSchema } from '@lawn/domain/types/dispute';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cents, day, instant, oneOf } from './columns.ts';
import { orderRef } from './orders.ts';
import { payments } from './payments.ts';

export const disputes = pgTable(
  'disputes',
  {
    /** The processor's. */
    id: text().primaryKey(),
    orderId: orderRef().notNull(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    status: text(oneOf(disputeStatusSchema)).notNull(),
    amountCents: cents().notNull(),
    reason: text().notNull(),
    replyByDate: day(),
    reportedAt: instant().notNull(),
    /** When its status was first reported, which is its date in the books. */
    statusAt: instant().notNull(),
  },
  (t) => [index().on(t.orderId), index().on(t.statusAt)],
);
