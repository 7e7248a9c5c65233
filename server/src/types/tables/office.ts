import { boolean, customType, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

/** When a customer was last invited, so that running an import again invites nobody twice. */
export const invitations = pgTable('invitations', {
  customerId: userRef().primaryKey(),
  sentAt: instant().notNull(),
});

const textInByteOrder = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/**
 * One word of an entry, which is a customer together with one of their yards. Each word carries what the lists are
 * sorted by, so that a search reads nothing but the index. Triggers keep it: see its migration.
 */
export const searchTerms = pgTable(
  'search_terms',
  {
    word: textInByteOrder().notNull(),
    customerId: uuid().notNull(),
    yardId: uuid(),
    /** False once the yard or the account is deleted, when the entry finds only orders. */
    isListed: boolean().notNull(),
    sortName: textInByteOrder().notNull(),
    // The yard's highest order numbers, but for those still in `searchBacklog`.
    newestOrder: integer(),
    newestCompleted: integer(),
    newestCancelled: integer(),
  },
  (t) => [
    index('search_terms_by_word').on(
      t.word,
      t.newestOrder.desc(),
      t.newestCompleted,
      t.newestCancelled,
      t.customerId,
      t.yardId,
      t.isListed,
      t.sortName,
    ),
    index().on(t.customerId, t.word),
  ],
);

/** Orders that were booked or ended since `searchTerms` was brought up to date. Triggers add them, so neither waits. */
export const searchBacklog = pgTable('search_backlog', {
  orderNumber: integer().notNull(),
  customerId: uuid().notNull(),
  yardId: uuid().notNull(),
});
