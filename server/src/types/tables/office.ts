import { sql } from 'drizzle-orm';
import { boolean, customType, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

/** When a customer was last invited, so that running an import again invites nobody twice. */
export const invitations = pgTable(
  'invitations',
  {
    customerId: userRef().primaryKey(),
    sentAt: instant().notNull(),
    reminderCount: integer().notNull().default(0),
    /** When to remind them of a plan that still waits. Null once mail has had its chance, and it is time to phone. */
    followUpAt: instant(),
  },
  (t) => [
    index()
      .on(t.followUpAt)
      .where(sql`${t.followUpAt} is not null`),
  ],
);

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
