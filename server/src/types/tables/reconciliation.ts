import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';

/** One row, for the nightly comparison with the processor's records. */
export const reconciliation = pgTable('reconciliation', {
  id: boolean().primaryKey().default(true),
  dueAt: instant().notNull(),
  comparedUntil: instant().notNull(),
  /** The database's life when it was last looked at. A new one calls for a comparison at once. */
  comparedIn: text(),
});
