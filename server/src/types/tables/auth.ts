import { roleSchema } from '@lawn/domain/types/user';
import { languageSchema } from '@lawn/domain/types/wording';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from './columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  role: text(oneOf(roleSchema)).notNull(),
  name: text().notNull(),
  email: text().unique(),
  emailConfirmedAt: instant(),
  phone: text(),
  passwordHash: text(),
  language: text(oneOf(languageSchema)).notNull().default('en'),
  notify: boolean().notNull().default(true),
  deactivatedAt: instant(),
  deletedAt: instant(),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const userRef = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userRef().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);
