import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, cents } from './columns.ts';

export const logo = pgTable(
  'logo',
  {
    only: boolean().primaryKey().default(true),
    png: bytes().notNull(),
    /** A hash of the picture, which goes in its address so that it can be cached for good. */
    version: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (t) => [check('logo_is_one_row', sql`${t.only}`)],
);

export const refundLimit = pgTable(
  'refund_limit',
  { only: boolean().primaryKey().default(true), limitCents: cents() },
  (t) => [check('refund_limit_is_one_row', sql`${t.only}`)],
);
