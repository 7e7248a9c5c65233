import { sql } from 'drizzle-orm';
import { boolean, customType, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

/** When a customer was last invited, so that running an import again invites nobody twice. */
export const invitations = pgTable('invitations', {
  customerId: userRef().primaryKey(),
  sentAt: instant().notNull(),
});

const textInByteOrder = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** A customer together with one of their yards, and what the office's lists sort them by. */
const entryColumns = {
  customerId: uuid().notNull(),
  yardId: uuid(),
  // The yard's highest order numbers, but for those still in `searchBacklog`.
  newestOrder: integer(),
  newestCompleted: integer(),
  newestCancelled: integer(),
  /** False once the yard or the account is deleted, when the entry finds only orders. */
  isListed: boolean().notNull(),
  sortName: textInByteOrder().notNull(),
};

/** Triggers keep this and `searchTerms`: see the migrations. */
export const searchEntries = pgTable(
  'search_entries',
  {
    ...entryColumns,
    /** Each has a space before it. */
    words: textInByteOrder().notNull(),
  },
  (t) => [
    index().on(t.customerId),
    index().on(t.yardId),
    index('search_entries_by_name')
      .on(t.sortName, t.customerId)
      .where(sql`${t.isListed}`),
    ...[t.newestOrder, t.newestCompleted, t.newestCancelled].map((newest) => index().on(newest.desc())),
    // New words wait in a list that each search reads through, so it is as short as PostgreSQL allows.
    index('search_entries_by_beginning')
      .using('gin', sql`search_beginnings(${t.words})`)
      .with({ gin_pending_list_limit: 64 }),
  ],
);

/** An entry again for each of its words, so that a search for one word reads nothing but a range of the index. */
export const searchTerms = pgTable(
  'search_terms',
  {
    word: textInByteOrder().notNull(),
    /** The entry's word that sorts just before this one, or an empty one. */
    wordBefore: textInByteOrder().notNull(),
    ...entryColumns,
  },
  (t) => [
    index().on(t.customerId),
    index('search_terms_by_word').on(
      t.word,
      t.newestOrder.desc(),
      t.newestCompleted,
      t.newestCancelled,
      t.customerId,
      t.yardId,
      t.isListed,
      t.wordBefore,
      t.sortName,
    ),
  ],
);

/** Orders that were booked or ended since `searchEntries` was brought up to date. Triggers add them, so neither waits. */
export const searchBacklog = pgTable('search_backlog', {
  orderNumber: integer().notNull(),
  customerId: uuid().notNull(),
  yardId: uuid().notNull(),
});
