import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { deliveries, devices, outbox, phoneCalls } from '../../types/tables/notifications.ts';
import { summaryItems } from '../../types/tables/summaries.ts';

export async function erase(tx: Tx, _deps: Deps, userId: string) {
  for (const table of [devices, deliveries, phoneCalls, outbox, summaryItems])
    await tx.delete(table).where(eq(table.userId, userId));
}
