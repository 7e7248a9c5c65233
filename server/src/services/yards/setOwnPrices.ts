import { serviceCodeSchema, type PriceLine } from '@lawn/domain/types/price';
import type { OwnPricesChange } from '@lawn/domain/types/yard';
import { and, eq, isNull } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { yards } from '../../types/tables/yards.ts';
import { recordPriceChange } from '../catalog/recordPriceChange.ts';
import { found } from '../http/failures.ts';
import { readYard } from './yardViews.ts';

const byService = (lines: PriceLine[]) =>
  Object.fromEntries(lines.map((line) => [line.serviceCode, line.priceCents]));

/** A service that is left out keeps its price, and null goes back to the list price. */
export const changeOwnPrices = (deps: Deps, caller: Caller, yardId: string, change: OwnPricesChange) =>
  deps.db.transaction(async (tx) => {
    const [row] = await tx
      .select({ ownerId: yards.ownerId, ownPrices: yards.ownPrices })
      .from(yards)
      .where(and(eq(yards.id, yardId), isNull(yards.deletedAt)))
      .for('no key update');
    const yard = found(row);
    const centsByService = { ...byService(yard.ownPrices), ...change };
    const ownPrices = serviceCodeSchema.options.flatMap((serviceCode) => {
      const priceCents = centsByService[serviceCode];
      return priceCents ? { serviceCode, priceCents } : [];
    });
    await tx.update(yards).set({ ownPrices }).where(eq(yards.id, yardId));
    await recordPriceChange(tx, deps, caller, {
      yardId,
      action: 'own_prices_changed',
      subjectId: yard.ownerId,
      details: { yardId, ...byService(ownPrices) },
    });
    return readYard(tx, yardId);
  });

const listPrices = Object.fromEntries(serviceCodeSchema.options.map((serviceCode) => [serviceCode, null]));

/** Replaces a yard's own prices. A service that is left out goes back to the list price. */
export const setOwnPrices = (deps: Deps, caller: Caller, yardId: string, ownPrices: PriceLine[]) =>
  changeOwnPrices(deps, caller, yardId, { ...listPrices, ...byService(ownPrices) });
