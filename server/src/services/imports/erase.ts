import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { importedRows } from '../../types/tables/imports.ts';

export async function erase(tx: Tx, _deps: Deps, userId: string) {
  await tx.delete(importedRows).where(eq(importedRows.customerId, userId));
}
