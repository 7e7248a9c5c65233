import { boolean, customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

/** When a customer was last invited, so that running an import again invites nobody twice. */
export const invitations = pgTable('invitations', {
  customerId: userRef().primaryKey(),
  sentAt: instant().notNull(),
});

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The words by which the office finds a customer together with one of their yards. Triggers keep it: see the migrations. */
export const searchEntries = pgTable(
  'search_entries',
  {
    customerId: uuid().notNull(),
    yardId: uuid(),
    /** False once the yard or the account is deleted, when the entry finds only orders. */
    isListed: boolean().notNull(),
    words: tsvector().notNull(),
  },
  (t) => [index().on(t.customerId), index().on(t.yardId), index().using('gin', t.words)],
);
