import { sql } from 'drizzle-orm';
import { boolean, customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';
import { yards } from './yards.ts';

/** When a customer was last invited, so that running an import again invites nobody twice. */
export const invitations = pgTable('invitations', {
  customerId: userRef().primaryKey(),
  sentAt: instant().notNull(),
});

const columnOf = (type: string) => customType<{ data: string }>({ dataType: () => type })();

/** A customer together with one of their yards, as searches see them. Triggers keep it: see its migration. */
export const searchEntries = pgTable(
  'search_entries',
  {
    customerId: userRef().notNull(),
    yardId: uuid().references(() => yards.id),
    /** False once the yard or the account is deleted, when the entry finds only orders. */
    isListed: boolean().notNull(),
    sortName: columnOf('text collate "C"').notNull(),
    terms: columnOf('tsvector').notNull(),
  },
  (t) => [
    index().on(t.customerId),
    index()
      .on(t.sortName, t.customerId)
      .where(sql`${t.isListed}`),
    index().using('gin', t.terms).with({ fastupdate: 'off' }),
  ],
);
