import type { ServedZips } from '@lawn/domain/types/price';
import { sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { servedZips } from '../../types/tables/pricing.ts';
import { recordPriceChange } from './recordPriceChange.ts';

export async function readServedZips(db: Queryable): Promise<ServedZips> {
  const rows = await db.select().from(servedZips).orderBy(servedZips.postalCode);
  return { postalCodes: rows.map((row) => row.postalCode) };
}

/** Replaces the whole list. */
export const setServedZips = (deps: Deps, caller: Caller, { postalCodes }: ServedZips) =>
  deps.db.transaction(async (tx) => {
    // Two lists saved at once would otherwise merge. Readers are not held up.
    await tx.execute(sql`lock table ${servedZips} in exclusive mode`);
    await tx.delete(servedZips);
    if (postalCodes.length > 0)
      await tx.insert(servedZips).values(postalCodes.map((postalCode) => ({ postalCode })));
    const details = { count: postalCodes.length };
    await recordPriceChange(tx, deps, caller, { action: 'served_zips_changed', details });
    return { postalCodes };
  });
