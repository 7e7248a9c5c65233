import type { SizeTier } from '@lawn/domain/types/price';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { found } from '../http/failures.ts';
import { isUnfinishedJob } from '../orders/openOrders.ts';
import { findYard, updateYard } from '../yards/yardChanges.ts';

/** Only a size that is still a guess is the Mower's to set. This job keeps its price, and a dearer plan asks for a yes. */
export const confirmLawnSize = (deps: Deps, caller: Caller, orderId: string, sizeTier: SizeTier) =>
  deps.db.transaction(async (tx) => {
    const [job] = await tx
      .select({ customerId: orders.customerId, yardId: orders.yardId })
      .from(orders)
      .where(and(eq(orders.id, orderId), eq(orders.mowerId, caller.userId), isUnfinishedJob));
    const { customerId, yardId } = found(job);
    await lockCustomer(tx, customerId);
    const yard = await findYard(tx, customerId, yardId);
    if (yard.isSizeGuessed) await updateYard(tx, deps, yard, { sizeTier });
  });
