import { lostPaymentKindSchema } from '@lawn/domain/types/lostPayment';
import { bigserial, boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { cents, instant, oneOf } from './columns.ts';

/** One row, for the nightly comparison with the processor's records. */
export const reconciliation = pgTable('reconciliation', {
  id: boolean().primaryKey().default(true),
  dueAt: instant().notNull(),
  comparedUntil: instant().notNull(),
  /** The database's life when it was last looked at. A new one calls for a comparison at once. */
  comparedIn: text(),
});

/** Transactions of ours whose orders a restore has lost. A cleared one stays, so that it is not listed again. */
export const lostPayments = pgTable('lost_payments', {
  id: uuid().primaryKey().defaultRandom(),
  sequence: bigserial({ mode: 'number' }).unique(),
  transactionId: text().notNull().unique(),
  orderId: uuid().notNull(),
  customerId: userRef(),
  kind: text(oneOf(lostPaymentKindSchema)).notNull(),
  amountCents: cents().notNull(),
  foundAt: instant().notNull(),
  clearedAt: instant(),
});
