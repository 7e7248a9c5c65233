import { isSameSet } from '@lawn/domain/services/pricing';
import type { PriceLine } from '@lawn/domain/types/price';
import type { OwnPricesChange, SetPriceChange } from '@lawn/domain/types/yard';
import { and, eq, isNull } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { yards } from '../../types/tables/yards.ts';
import { checkKnown, readCatalog } from '../catalog/readCatalog.ts';
import { recordPriceChange } from '../catalog/recordPriceChange.ts';
import { Failure } from '../http/Failure.ts';
import { found } from '../http/failures.ts';
import { readYard } from './yardViews.ts';

const mostSets = 10;

const tooManySets = () =>
  new Failure(409, 'too_many_sets', {
    en: `A yard can have prices for ${mostSets} sets at most. Remove one first`,
    es: `Un jardín admite precios para ${mostSets} conjuntos como máximo. Quita uno primero`,
  });

const byService = (lines: PriceLine[]) =>
  Object.fromEntries(lines.map((line) => [line.serviceCode, line.priceCents]));

async function lockYard(tx: Tx, yardId: string) {
  const [yard] = await tx
    .select({ ownerId: yards.ownerId, ownPrices: yards.ownPrices, setPrices: yards.setPrices })
    .from(yards)
    .where(and(eq(yards.id, yardId), isNull(yards.deletedAt)))
    .for('no key update');
  return found(yard);
}

const saveOwnPrices = (
  deps: Deps,
  caller: Caller,
  yardId: string,
  edit: (before: PriceLine[]) => OwnPricesChange,
) =>
  deps.db.transaction(async (tx) => {
    const yard = await lockYard(tx, yardId);
    const catalog = await readCatalog(tx);
    const centsByService = edit(yard.ownPrices);
    checkKnown(catalog, Object.keys(centsByService), 'ownPrices');
    const ownPrices = catalog.services.flatMap(({ code }) => {
      const priceCents = centsByService[code];
      return priceCents ? { serviceCode: code, priceCents } : [];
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

/** A service that is left out keeps its price, and null goes back to the list price. */
export const changeOwnPrices = (deps: Deps, caller: Caller, yardId: string, change: OwnPricesChange) =>
  saveOwnPrices(deps, caller, yardId, (before) => ({ ...byService(before), ...change }));

/** Replaces a yard's own prices. A service that is left out goes back to the list price. */
export const setOwnPrices = (deps: Deps, caller: Caller, yardId: string, ownPrices: PriceLine[]) =>
  saveOwnPrices(deps, caller, yardId, () => byService(ownPrices));

/** The yard's other sets keep their prices. */
export const changeSetPrice = (deps: Deps, caller: Caller, yardId: string, change: SetPriceChange) =>
  deps.db.transaction(async (tx) => {
    const { priceCents } = change;
    const yard = await lockYard(tx, yardId);
    const catalog = await readCatalog(tx);
    checkKnown(catalog, change.services, 'services');
    const services = catalog.services
      .map(({ code }) => code)
      .filter((code) => change.services.includes(code));
    const others = yard.setPrices.filter((set) => !isSameSet(set.services, services));
    const setPrices = priceCents === null ? others : [...others, { services, priceCents }];
    if (setPrices.length > mostSets) throw tooManySets();
    await tx.update(yards).set({ setPrices }).where(eq(yards.id, yardId));
    await recordPriceChange(tx, deps, caller, {
      yardId,
      action: 'set_price_changed',
      subjectId: yard.ownerId,
      details: { yardId, services: services.join(), priceCents },
    });
    return readYard(tx, yardId);
  });
