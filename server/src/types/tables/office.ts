import { pgTable } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

/** When a customer was last invited, so that running an import again invites nobody twice. */
export const invitations = pgTable('invitations', {
  customerId: userRef().primaryKey(),
  sentAt: instant().notNull(),
});
