import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { tickets } from '../../types/tables/support.ts';
import { oweAccessChange } from './chatAccess.ts';

/** Messages go with their tickets. What an agent wrote to customers is those customers' to keep. */
export async function erase(tx: Tx, { chat, clock }: Deps, userId: string) {
  await tx.delete(tickets).where(eq(tickets.userId, userId));
  if (chat) await oweAccessChange(tx, userId, clock.now());
}
