import { bigserial, index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { SummaryItem } from '../summary.ts';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

/** Routine news that waits for the daily summary of a customer with many yards. */
export const summaryItems = pgTable(
  'summary_items',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    userId: userRef().notNull(),
    notice: jsonb().$type<SummaryItem>().notNull(),
    dueAt: instant().notNull(),
  },
  (t) => [index().on(t.dueAt), index().on(t.userId)],
);
