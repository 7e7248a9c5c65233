import type { PriceLine, ServiceCode, ServicePrice, Totals } from '../types/price.ts';
import { serviceCodeSchema } from '../types/price.ts';
import type { Yard } from '../types/yard.ts';

export type MenuItem = PriceLine & { minutes: number };
export type Quote = Totals & { lines: PriceLine[]; workMinutes: number };

/** The services on offer for one yard, in the menu's order, at its own prices where it has them. */
export function menuFor(yard: Pick<Yard, 'sizeTier' | 'ownPrices'>, prices: ServicePrice[]): MenuItem[] {
  return serviceCodeSchema.options.flatMap((serviceCode) => {
    const listed = prices.find(
      (price) => price.serviceCode === serviceCode && price.sizeTier === yard.sizeTier,
    );
    if (!listed?.active) return [];
    const { priceCents } = yard.ownPrices.find((price) => price.serviceCode === serviceCode) ?? listed;
    return { serviceCode, priceCents, minutes: listed.minutes };
  });
}

/** A share of an amount, worked in whole numbers so that a half cent always rounds up. */
export function shareOf(cents: number, basisPoints: number) {
  const millionths = Math.round(basisPoints * 100);
  return Math.floor((cents * millionths + 500_000) / 1_000_000);
}

function totalsOf(lines: PriceLine[], rateBasisPoints: number): Totals {
  const subtotalCents = lines.reduce((sum, line) => sum + line.priceCents, 0);
  const taxCents = shareOf(subtotalCents, rateBasisPoints);
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** Prices the chosen services. One that is not on the menu has no line. */
export function quote(menu: MenuItem[], services: ServiceCode[], rateBasisPoints: number): Quote {
  const chosen = menu.filter((item) => services.includes(item.serviceCode));
  const lines = chosen.map(({ serviceCode, priceCents }) => ({ serviceCode, priceCents }));
  const workMinutes = chosen.reduce((sum, item) => sum + item.minutes, 0);
  return { lines, workMinutes, ...totalsOf(lines, rateBasisPoints) };
}

/** What a finished job costs: only the services that were done, with their tax. */
export const billFor = (order: { lines: PriceLine[]; rateBasisPoints: number }, undone: ServiceCode[]) =>
  totalsOf(
    order.lines.filter((line) => !undone.includes(line.serviceCode)),
    order.rateBasisPoints,
  );
