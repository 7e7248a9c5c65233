import type { PriceLine } from '@lawn/domain/types/price';
import { and, eq, isNull } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { yards } from '../../types/tables/yards.ts';
import { found } from '../http/failures.ts';
import { recordPriceChange } from '../pricing/recordPriceChange.ts';
import { readYard } from './yardViews.ts';

/** Replaces a yard's own prices. A service that is left out goes back to the list price. */
export const setOwnPrices = (deps: Deps, caller: Caller, yardId: string, ownPrices: PriceLine[]) =>
  deps.db.transaction(async (tx) => {
    const [yard] = await tx
      .update(yards)
      .set({ ownPrices })
      .where(and(eq(yards.id, yardId), isNull(yards.deletedAt)))
      .returning({ ownerId: yards.ownerId });
    const centsByService = Object.fromEntries(ownPrices.map((line) => [line.serviceCode, line.priceCents]));
    await recordPriceChange(tx, deps, caller, {
      yardId,
      action: 'own_prices_changed',
      subjectId: found(yard).ownerId,
      details: { yardId, ...centsByService },
    });
    return readYard(tx, yardId);
  });
