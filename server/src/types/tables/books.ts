import { payLineKindSchema, type Account } from '@lawn/domain/types/books';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { cents, day, instant, oneOf } from './columns.ts';

/** Holds only the accounts that the office has renamed. */
export const accountNames = pgTable('account_names', {
  account: text().$type<Account>().primaryKey(),
  name: text().notNull(),
});

/** A statement is stored when it is marked as paid, and neither it nor its lines change afterwards. */
export const payStatements = pgTable(
  'pay_statements',
  {
    id: uuid().primaryKey(),
    mowerId: userRef().notNull(),
    firstDay: day().notNull(),
    lastDay: day().notNull(),
    paidAt: instant().notNull(),
  },
  (t) => [index().on(t.lastDay)],
);

export const payLines = pgTable(
  'pay_lines',
  {
    statementId: uuid()
      .notNull()
      .references(() => payStatements.id),
    /** The id of the order, tip, refund or dispute that the line pays for. */
    sourceId: text().notNull(),
    kind: text(oneOf(payLineKindSchema)).notNull(),
    orderNumber: integer().notNull(),
    day: day().notNull(),
    minutes: integer().notNull(),
    amountCents: cents().notNull(),
  },
  (t) => [primaryKey({ columns: [t.statementId, t.sourceId] }), index().on(t.sourceId)],
);
export type PayLine = Omit<typeof payLines.$inferSelect, 'statementId'>;
