import { isLargerSize } from '@lawn/domain/services/priceChanges';
import type { SizeTier } from '@lawn/domain/types/price';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { OrderRow } from '../../../types/tables/orders.ts';
import { yards } from '../../../types/tables/yards.ts';
import { found } from '../../http/failures.ts';
import { confirmYardSize, updateYard } from '../../yards/yardChanges.ts';
import { clearFlags } from '../flags.ts';

/** Gives an order's yard at least that size. Any plan there is then asked about its new price. */
export async function raiseYardSize(
  tx: Tx,
  deps: Deps,
  order: OrderRow,
  sizeTier: SizeTier,
  isConfirmed: boolean,
) {
  const yard = found((await tx.select().from(yards).where(eq(yards.id, order.yardId)))[0]);
  if (isLargerSize(sizeTier, yard.sizeTier)) await updateYard(tx, deps, yard, { sizeTier });
  if (!isConfirmed) return;
  if (isLargerSize(sizeTier, yard.confirmedSizeTier ?? 'small')) await confirmYardSize(tx, yard.id, sizeTier);
  await clearFlags(tx, order.id, ['larger_lawn']);
}
