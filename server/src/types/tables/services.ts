import type { SizeTier } from '@lawn/domain/types/price';
import { allMonths } from '@lawn/domain/types/service';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cents } from './columns.ts';

/** A service is retired and never deleted, since plans and prices name it. */
export const services = pgTable('services', {
  code: text().primaryKey(),
  position: integer().notNull(),
  name: text().notNull(),
  nameEs: text(),
  description: text(),
  descriptionEs: text(),
  taxable: boolean().notNull().default(true),
  isUsual: boolean().notNull().default(false),
  byQuote: boolean().notNull().default(false),
  months: integer().array().notNull().default(allMonths),
  /** Null is every Mower. */
  mowerIds: uuid().array(),
  retired: boolean().notNull().default(false),
  /** What planning assumes until the office gives its own figures. */
  usualMinutes: jsonb()
    .$type<Record<SizeTier, number>>()
    .notNull()
    .default({ small: 20, medium: 30, large: 45 }),
});

/** One row at most. */
export const priceRules = pgTable(
  'price_rules',
  { only: boolean().primaryKey().default(true), minimumCents: cents(), largestLawnSqFt: integer() },
  (t) => [check('price_rules_is_one_row', sql`${t.only}`)],
);
