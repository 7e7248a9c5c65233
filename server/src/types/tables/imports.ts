import type { ImportRow } from '@lawn/domain/types/customerImport';
import { bigserial, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

/** One file that added something, with how much. */
export const imports = pgTable('imports', {
  id: uuid().primaryKey(),
  fileName: text().notNull(),
  customers: integer().notNull(),
  yards: integer().notNull(),
  plans: integer().notNull(),
  createdAt: instant().notNull(),
  undoneAt: instant(),
});

/** What a file said of a customer and a yard. A later import knows its rows by it, whatever the office has corrected. */
export const importedRows = pgTable(
  'imported_rows',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    importId: uuid().notNull(),
    customerId: userRef().notNull(),
    yardId: uuid(),
    nameKey: text().notNull(),
    said: jsonb().$type<ImportRow>().notNull(),
    addedCustomer: boolean().notNull(),
    addedYard: boolean().notNull(),
    addedPlanId: uuid(),
  },
  (t) => [index().on(t.importId, t.customerId), index().on(t.customerId), index().on(t.nameKey)],
);
