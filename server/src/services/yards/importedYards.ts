import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { yards, type YardRow } from '../../types/tables/yards.ts';
import { insertMany } from '../sql/insertMany.ts';
import { stateColumns } from './checkZip.ts';

type NewYard = Omit<typeof yards.$inferInsert, 'createdAt'> & { overruleState?: boolean };

/** Many yards at once, whose pins are then looked up in the background. The caller keeps their owners under the cap. */
export function insertUnplacedYards(tx: Tx, { clock }: Deps, added: NewYard[]) {
  const now = clock.now();
  const rows = added.map((yard) => ({ ...yard, ...stateColumns(yard), geocodeDueAt: now, createdAt: now }));
  return insertMany(tx, yards, rows);
}

export async function replacePrices(
  tx: Tx,
  { jobs }: Deps,
  yardId: string,
  prices: Pick<YardRow, 'ownPrices' | 'setPrices'>,
) {
  await tx.update(yards).set(prices).where(eq(yards.id, yardId));
  await jobs.enqueue(tx, { name: 'pricesChanged', payload: { yardId } });
}

/** For yards that were added by mistake and never used. Their addresses go too, so that they can be imported again. */
export async function takeBackYards(tx: Tx, { clock }: Deps, ids: string[]) {
  await tx
    .update(yards)
    .set({ line1: '', line2: null, gateNotes: '', geocodeDueAt: null, deletedAt: clock.now() })
    .where(inArray(yards.id, ids));
}
