import { eq } from 'drizzle-orm';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { mowers, timeOff } from '../../../types/tables/dispatch.ts';
import { releaseJobs } from '../../orders/assignments.ts';

/** A Mower's base is often their home. */
export async function erase(tx: Tx, deps: Deps, userId: string) {
  await tx.update(mowers).set({ baseLat: null, baseLng: null }).where(eq(mowers.userId, userId));
  await tx.delete(timeOff).where(eq(timeOff.mowerId, userId));
  await releaseJobs(tx, deps, userId);
}
