import { isOtherAddress } from '@lawn/domain/services/addresses';
import type { SizeTier } from '@lawn/domain/types/price';
import type { YardChange } from '@lawn/domain/types/yard';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { yards, type YardRow } from '../../types/tables/yards.ts';
import { found } from '../http/failures.ts';
import { stateColumns } from './checkZip.ts';
import { pinColumns } from './pinColumns.ts';

/** The customer's own yard, or a 404. */
export async function findYard(db: Queryable, customerId: string, id: string) {
  const [yard] = await db
    .select()
    .from(yards)
    .where(and(eq(yards.id, id), eq(yards.ownerId, customerId), isNull(yards.deletedAt)));
  return found(yard);
}

const alters = (yard: YardRow, change: YardChange, fields: (keyof YardChange & keyof YardRow)[]) =>
  fields.some((field) => change[field] !== undefined && change[field] !== yard[field]);

/** Whether the yard would be somewhere else. */
export const isMove = (yard: YardRow, change: YardChange) =>
  isOtherAddress(yard, { ...yard, ...change }) || alters(yard, change, ['lat', 'lng']);

export async function updateYard(tx: Tx, deps: Deps, yard: YardRow, change: YardChange) {
  // A state and ZIP that are left alone hold up no other change, even where they disagree.
  const isStateAsked = change.overruleState || alters(yard, change, ['region', 'postalCode']);
  const state = isStateAsked ? stateColumns({ ...yard, ...change }) : {};
  const pin = alters(yard, change, ['line1', 'city', 'region', 'postalCode', 'lat', 'lng'])
    ? await pinColumns(deps, { lat: change.lat ?? yard.lat, lng: change.lng ?? yard.lng })
    : {};
  // The id keeps the statement whole when nothing else is set.
  await tx
    .update(yards)
    .set({ ...change, ...state, ...pin, ...(change.sizeTier && { isSizeGuessed: false }), id: yard.id })
    .where(eq(yards.id, yard.id));
  if (isMove(yard, change) || alters(yard, change, ['region', 'postalCode', 'sizeTier', 'largerThanSqFt'])) {
    await deps.jobs.enqueue(tx, { name: 'pricesChanged', payload: { yardId: yard.id } });
  }
}

/** The row stays for its past orders, but nobody needs the way through its gate any more. */
export async function markYardDeleted(tx: Tx, { clock }: Deps, yard: Pick<YardRow, 'id'>) {
  await tx
    .update(yards)
    .set({ deletedAt: clock.now(), gateNotes: '', geocodeDueAt: null })
    .where(eq(yards.id, yard.id));
}

export async function confirmYardSize(tx: Tx, yardId: string, confirmedSizeTier: SizeTier | null) {
  await tx.update(yards).set({ confirmedSizeTier }).where(eq(yards.id, yardId));
}
