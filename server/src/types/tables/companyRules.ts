import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable } from 'drizzle-orm/pg-core';

/** One row at most, and none until the office changes a rule. */
export const companyRules = pgTable(
  'company_rules',
  {
    only: boolean().primaryKey().default(true),
    overgrownPercent: integer().notNull(),
    quoteDays: integer().notNull(),
    agentsBookSoon: boolean().notNull(),
  },
  (t) => [check('company_rules_is_one_row', sql`${t.only}`)],
);
