import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { day, instant } from './columns.ts';

/** One row at most, and none in a company that works all year. */
export const season = pgTable(
  'season',
  {
    only: boolean().primaryKey().default(true),
    opensOn: text().notNull(),
    closesOn: text().notNull(),
    wakeWeeks: integer().notNull(),
  },
  (t) => [check('season_is_one_row', sql`${t.only}`)],
);

/** One row at most: the rise that is to come, or else the last. */
export const priceRise = pgTable(
  'price_rise',
  {
    only: boolean().primaryKey().default(true),
    basisPoints: integer().notNull(),
    roundsToDollar: boolean().notNull(),
    startsOn: day().notNull(),
    /** Null once it is made. */
    dueAt: instant(),
  },
  (t) => [check('price_rise_is_one_row', sql`${t.only}`)],
);
