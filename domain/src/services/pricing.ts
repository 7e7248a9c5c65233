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

const subtotalOf = (lines: PriceLine[]) => lines.reduce((sum, line) => sum + line.priceCents, 0);

function totalsOf(lines: PriceLine[], rateBasisPoints: number): Totals {
  const subtotalCents = subtotalOf(lines);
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

/** The most that a customer has agreed to pay, and the prices that made it up, where they are known. */
export type AgreedPrice = { totalCents: number; lines: PriceLine[] };

/** Shares a subtotal among the lines in proportion to their prices, to the cent. */
function scaledTo(subtotalCents: number, lines: PriceLine[]) {
  let [leftCents, leftWeight] = [subtotalCents, subtotalOf(lines)];
  return lines.map((line, index) => {
    const share = Math.round((leftCents * line.priceCents) / leftWeight);
    const linesAfter = lines.length - index - 1;
    const priceCents = Math.max(1, Math.min(share, leftCents - linesAfter));
    leftCents -= priceCents;
    leftWeight -= line.priceCents;
    return { ...line, priceCents };
  });
}

/** Today's quote, or where that is higher the agreed total, with tax worked out of it at today's rate. */
export function withinAgreed(today: Quote, agreed: AgreedPrice, rateBasisPoints: number): Quote {
  const { totalCents } = agreed;
  if (today.totalCents <= totalCents) return today;
  const beforeTax = Math.round((totalCents * 1_000_000) / (1_000_000 + Math.round(rateBasisPoints * 100)));
  const subtotalCents = Math.max(beforeTax, today.lines.length);
  const lines = today.lines.map(
    (line) => agreed.lines.find(({ serviceCode }) => serviceCode === line.serviceCode) ?? line,
  );
  return {
    ...today,
    lines: scaledTo(subtotalCents, lines),
    subtotalCents,
    taxCents: totalCents - subtotalCents,
    totalCents,
  };
}

/** What a finished job costs: only the services that were done, with their tax. */
export function billFor(
  order: Totals & { lines: PriceLine[]; rateBasisPoints: number },
  undone: ServiceCode[],
): Totals {
  const done = order.lines.filter((line) => !undone.includes(line.serviceCode));
  if (done.length < order.lines.length) return totalsOf(done, order.rateBasisPoints);
  // Tax that was worked out of an agreed total can be a cent from the tax on its subtotal.
  const { subtotalCents, taxCents, totalCents } = order;
  return { subtotalCents, taxCents, totalCents };
}
