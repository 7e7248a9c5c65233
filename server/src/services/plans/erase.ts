import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { plans } from '../../types/tables/plans.ts';

export async function erase(tx: Tx, _deps: Deps, userId: string) {
  await tx.delete(plans).where(eq(plans.customerId, userId));
}
