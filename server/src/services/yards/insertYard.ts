import type { Yard, YardInput } from '@lawn/domain/types/yard';
import { and, eq, isNull } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { yards } from '../../types/tables/yards.ts';
import { found } from '../http/failures.ts';
import { stateColumns } from './checkZip.ts';
import { mostYards, tooManyYards } from './failures.ts';
import { pinColumns } from './pinColumns.ts';

type NewYard = Omit<YardInput, 'lat' | 'lng'> &
  Partial<Pick<Yard, 'id' | 'lat' | 'lng' | 'ownPrices' | 'setPrices'>>;

/** A yard with no pin is looked up in the background. Lock the owner first, or the cap can be overshot. */
export async function insertYard(tx: Tx, deps: Deps, ownerId: string, input: NewYard) {
  const state = stateColumns(input);
  const pin = await pinColumns(deps, input);
  const owned = await tx.$count(yards, and(eq(yards.ownerId, ownerId), isNull(yards.deletedAt)));
  if (owned >= mostYards) throw tooManyYards();
  const [yard] = await tx
    .insert(yards)
    .values({ ...input, ...state, ...pin, ownerId, createdAt: deps.clock.now() })
    .returning();
  return found(yard);
}
