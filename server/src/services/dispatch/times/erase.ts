import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { yardTimes } from '../../../types/tables/roads.ts';
import { yards } from '../../../types/tables/yards.ts';

export async function erase(tx: Tx, _deps: Deps, userId: string) {
  const theirs = tx.select({ id: yards.id }).from(yards).where(eq(yards.ownerId, userId));
  await tx.delete(yardTimes).where(inArray(yardTimes.yardId, theirs));
}
