import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { quotes } from '../../types/tables/quotes.ts';

export async function erase(tx: Tx, _deps: Deps, customerId: string) {
  await tx.delete(quotes).where(eq(quotes.customerId, customerId));
}
