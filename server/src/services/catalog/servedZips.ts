import { servedZipsSchema, type ServedZips, type ServedZipsEdit } from '@lawn/domain/types/price';
import { sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { servedZips } from '../../types/tables/pricing.ts';
import { Failure } from '../http/Failure.ts';
import { recordPriceChange } from './recordPriceChange.ts';

export async function readServedZips(db: Queryable): Promise<ServedZips> {
  const rows = await db.select().from(servedZips).orderBy(servedZips.postalCode);
  return { postalCodes: rows.map((row) => row.postalCode) };
}

const zipsChanged = () =>
  new Failure(409, 'served_zips_changed', {
    en: 'Someone else has just changed the served ZIPs. Close this and open it again to see their list',
    es: 'Alguien acaba de cambiar los códigos postales. Cierra esto y ábrelo de nuevo para ver su lista',
  });

/** Makes in the current list the additions and removals that led from `previous` to `wanted`. */
function merge(previous: string[], wanted: string[], current: string[]) {
  if (current.join() === previous.join() || current.join() === wanted.join()) return wanted;
  if (wanted.join() === previous.join()) return current;
  const [before, after] = [new Set(previous), new Set(wanted)];
  const zips = new Set(current).difference(before.difference(after)).union(after.difference(before));
  const merged = servedZipsSchema.shape.postalCodes.safeParse([...zips]).data;
  // An empty list means everywhere, so merging with one or into one would give an area that neither agent chose.
  if (wanted.length === 0 || current.length === 0 || !merged?.length) throw zipsChanged();
  return merged;
}

/** Without `previous`, it replaces the whole list. */
export const setServedZips = (
  deps: Deps,
  caller: Caller,
  { postalCodes: wanted, previous }: ServedZipsEdit,
) =>
  deps.db.transaction(async (tx) => {
    // Lists are saved one at a time. Readers are not held up.
    await tx.execute(sql`lock table ${servedZips} in exclusive mode`);
    const postalCodes = previous ? merge(previous, wanted, (await readServedZips(tx)).postalCodes) : wanted;
    await tx.delete(servedZips);
    if (postalCodes.length > 0)
      await tx.insert(servedZips).values(postalCodes.map((postalCode) => ({ postalCode })));
    const details = { count: postalCodes.length };
    await recordPriceChange(tx, deps, caller, { action: 'served_zips_changed', details });
    return { postalCodes };
  });
