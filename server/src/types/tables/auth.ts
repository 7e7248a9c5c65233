import { roleSchema } from '@lawn/domain/types/user';
import { languageSchema } from '@lawn/domain/types/wording';
import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from './columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: text(oneOf(roleSchema)).notNull(),
    isOwner: boolean().notNull().default(false),
    name: text().notNull(),
    email: text().unique(),
    emailConfirmedAt: instant(),
    phone: text(),
    passwordHash: text(),
    language: text(oneOf(languageSchema)).notNull().default('en'),
    notify: boolean().notNull().default(true),
    /** About a customer, for agents' eyes only. */
    officeNotes: text().notNull().default(''),
    deactivatedAt: instant(),
    deletedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('customers_by_name')
      .on(sql`search_fold(${t.name}) collate "C"`, t.id)
      .where(sql`${t.role} = 'homeowner' and ${t.deletedAt} is null`),
    index('agents')
      .on(t.id)
      .where(sql`${t.role} = 'agent'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const userRef = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userRef().notNull(),
    lastUsedAt: instant().notNull(),
    /** Set by a sign-in by code, after which a forgotten password may be replaced. */
    resetAllowedUntil: instant(),
  },
  (t) => [index().on(t.userId), index().on(t.lastUsedAt)],
);

/** One for each network that asked for it. A code is made as it is mailed, so only its hash is ever stored. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    userId: userRef().notNull(),
    network: text().notNull().default(''),
    sequence: bigserial({ mode: 'number' }),
    /** New with each request, so that a slow send cannot overwrite a later one. */
    requestId: uuid().notNull(),
    codeHash: text(),
    expiresAt: instant().notNull(),
    /** Null once mailed. */
    sendDueAt: instant(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.network] })],
);

/** An address that an account has just left, kept for long enough to tell it so. */
export const formerEmails = pgTable('former_emails', {
  id: uuid().primaryKey(),
  userId: userRef().notNull(),
  email: text().notNull(),
  wasConfirmed: boolean().notNull(),
  changedAt: instant().notNull(),
});
