import { mostPriceCents } from '../types/price.ts';
import type { RiseRule } from '../types/priceRise.ts';
import type { Catalog } from '../types/service.ts';
import type { Yard } from '../types/yard.ts';
import { shareOf } from './pricing.ts';

/** Rounding never takes a price below what it was. */
export function raisedCents(cents: number, { basisPoints, roundsToDollar }: RiseRule) {
  const raised = cents + shareOf(cents, basisPoints);
  const rounded = roundsToDollar ? Math.round(raised / 100) * 100 : raised;
  return Math.min(Math.max(rounded, cents), mostPriceCents);
}

const raised = <Priced extends { priceCents: number }>(prices: Priced[], rule: RiseRule) =>
  prices.map((price) => ({ ...price, priceCents: raisedCents(price.priceCents, rule) }));

export const raisedCatalog = (catalog: Catalog, rule: RiseRule): Catalog => ({
  ...catalog,
  prices: raised(catalog.prices, rule),
  minimumCents: catalog.minimumCents && raisedCents(catalog.minimumCents, rule),
});

export const raisedYard = <Own extends Pick<Yard, 'ownPrices' | 'setPrices'>>(
  yard: Own,
  rule: RiseRule,
): Own => ({
  ...yard,
  ownPrices: raised(yard.ownPrices, rule),
  setPrices: raised(yard.setPrices, rule),
});
