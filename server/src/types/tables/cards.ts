import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userRef().notNull(),
    processorToken: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
    isDefault: boolean().notNull(),
    /** A removed card keeps its row, since past payments name it. */
    removedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.userId, t.createdAt),
    uniqueIndex('one_default_card')
      .on(t.userId)
      .where(sql`${t.isDefault}`),
  ],
);
export type PaymentMethodRow = typeof paymentMethods.$inferSelect;

/** What the processor is still to be told to forget. */
export const vaultDeletions = pgTable(
  'vault_deletions',
  {
    /** The card's token, or the customer's id. */
    key: text().primaryKey(),
    kind: text().$type<'card' | 'customer'>().notNull(),
    dueAt: instant().notNull(),
  },
  (t) => [index().on(t.dueAt)],
);
