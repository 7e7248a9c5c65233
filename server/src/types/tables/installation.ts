import { sql } from 'drizzle-orm';
import { bigint, boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written when the database is first used. */
export const installation = pgTable(
  'installation',
  {
    id: boolean().primaryKey().default(true),
    kind: text({ enum: ['demo', 'production'] }).notNull(),
    /** How far the demo's clock runs ahead of real time. */
    clockOffsetMs: bigint({ mode: 'number' }).notNull().default(0),
  },
  (t) => [check('installation_has_one_row', sql`${t.id}`)],
);
export type InstallationKind = (typeof installation.$inferSelect)['kind'];
