import { minimumCode } from '../types/price.ts';
import type { OrderLine, PriceLine, ServiceCode, SetPrice, Totals } from '../types/price.ts';
import type { Catalog, Service } from '../types/service.ts';
import type { Yard } from '../types/yard.ts';
import { isTierPast } from './lawnSizes.ts';
import { nameOf } from './serviceNames.ts';

export type PricedYard = Pick<Yard, 'sizeTier'> &
  Partial<Pick<Yard, 'ownPrices' | 'setPrices' | 'largerThanSqFt'>>;

export type MenuItem = PriceLine & { minutes: number; isOwnPrice: boolean; service: Service };

export type Menu = {
  items: MenuItem[];
  /** On offer, with no price until the office gives one. */
  byQuote: Service[];
  setPrices: SetPrice[];
  minimumCents: number | null;
  /** The lawn is too large for list prices. Only the yard's own can be booked. */
  needsQuote: boolean;
};

export type Quote = Totals & { services: ServiceCode[]; lines: OrderLine[]; workMinutes: number };

export const isSameSet = (a: ServiceCode[], b: ServiceCode[]) =>
  a.length === b.length && a.every((code) => b.includes(code));

const isTooLarge = (yard: PricedYard, limitSqFt: number | null) =>
  limitSqFt !== null && (isTierPast(yard.sizeTier, limitSqFt) ?? (yard.largerThanSqFt ?? 0) >= limitSqFt);

/** The services on offer for one yard, in the menu's order, at its own prices where it has them. */
export function menuFor(yard: PricedYard, catalog: Catalog): Menu {
  const offered = catalog.services.filter(({ retired }) => !retired);
  const prices = catalog.prices.filter(({ sizeTier, active }) => active && sizeTier === yard.sizeTier);
  const items = offered.flatMap((service) => {
    const listed = prices.find(({ serviceCode }) => serviceCode === service.code);
    if (!listed || service.byQuote) return [];
    const own = yard.ownPrices?.find(({ serviceCode }) => serviceCode === service.code);
    const { serviceCode, priceCents } = own ?? listed;
    return { serviceCode, priceCents, minutes: listed.minutes, isOwnPrice: own !== undefined, service };
  });
  const isListed = (code: ServiceCode) => items.some(({ serviceCode }) => serviceCode === code);
  return {
    items,
    byQuote: offered.filter(({ byQuote }) => byQuote),
    setPrices: yard.setPrices?.filter(({ services }) => services.every(isListed)) ?? [],
    minimumCents: catalog.minimumCents,
    needsQuote: isTooLarge(yard, catalog.largestLawnSqFt),
  };
}

/** A share of an amount, worked in whole numbers so that a half cent always rounds up. */
export function shareOf(cents: number, basisPoints: number) {
  const millionths = Math.round(basisPoints * 100);
  return Math.floor((cents * millionths + 500_000) / 1_000_000);
}

const subtotalOf = (lines: PriceLine[]) => lines.reduce((sum, line) => sum + line.priceCents, 0);

/** The part of a subtotal that is taxed. */
const taxedCentsOf = (lines: OrderLine[]) => subtotalOf(lines.filter(({ taxable }) => taxable));

export function totalsOf(lines: OrderLine[], rateBasisPoints: number): Totals {
  const subtotalCents = subtotalOf(lines);
  const taxCents = shareOf(taxedCentsOf(lines), rateBasisPoints);
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** Shares a subtotal among the lines in proportion to their prices, to the cent. */
function scaledTo(subtotalCents: number, lines: OrderLine[]) {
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

const isMinimum = ({ serviceCode }: PriceLine) => serviceCode === minimumCode;

/** It is taxed if any of the visit's services is. */
const minimumLine = (priceCents: number, work: OrderLine[]): OrderLine => ({
  serviceCode: minimumCode,
  name: { en: 'To reach the visit minimum', es: 'Para llegar al mínimo por visita' },
  priceCents,
  taxable: work.some(({ taxable }) => taxable),
});

/** A visit that is all at the yard's own prices costs just those: neither the minimum nor the largest lawn applies. */
function linesFor(menu: Menu, chosen: MenuItem[]): OrderLine[] {
  const lines = chosen.map(({ serviceCode, priceCents, service }) => ({
    serviceCode,
    name: nameOf(service),
    priceCents,
    taxable: service.taxable,
  }));
  const codes = chosen.map(({ serviceCode }) => serviceCode);
  const set = menu.setPrices.find(({ services }) => isSameSet(services, codes));
  if (set) return scaledTo(set.priceCents, lines);
  if (chosen.every(({ isOwnPrice }) => isOwnPrice)) return lines;
  if (menu.needsQuote) return [];
  const shortCents = (menu.minimumCents ?? 0) - subtotalOf(lines);
  return shortCents > 0 ? [...lines, minimumLine(shortCents, lines)] : lines;
}

/** Prices the chosen services. One that is not on the menu is left out, and so are all where they need a quote. */
export function quote(menu: Menu, services: ServiceCode[], rateBasisPoints: number): Quote {
  const chosen = menu.items.filter((item) => services.includes(item.serviceCode));
  const lines = linesFor(menu, chosen);
  const priced = lines.length > 0 ? chosen : [];
  return {
    services: priced.map(({ serviceCode }) => serviceCode),
    lines,
    workMinutes: priced.reduce((sum, item) => sum + item.minutes, 0),
    ...totalsOf(lines, rateBasisPoints),
  };
}

/** The most that a customer has agreed to pay, and the prices that made it up, where they are known. */
export type AgreedPrice = { totalCents: number; lines: PriceLine[] };

/** Today's quote, or where that is higher the agreed total, with tax worked out of it at today's rate. */
export function withinAgreed(today: Quote, agreed: AgreedPrice, rateBasisPoints: number): Quote {
  const { totalCents } = agreed;
  if (today.totalCents <= totalCents) return today;
  const work = today.lines
    .filter((line) => !isMinimum(line))
    .map((line) => {
      const { priceCents } = agreed.lines.find(({ serviceCode }) => serviceCode === line.serviceCode) ?? line;
      return { ...line, priceCents };
    });
  const lines = [
    ...work,
    ...agreed.lines.filter(isMinimum).map(({ priceCents }) => minimumLine(priceCents, work)),
  ];
  const taxedShare = taxedCentsOf(lines) / subtotalOf(lines);
  const taxMillionths = Math.round(rateBasisPoints * 100) * taxedShare;
  const beforeTax = Math.round((totalCents * 1_000_000) / (1_000_000 + taxMillionths));
  const subtotalCents = Math.max(beforeTax, lines.length);
  return {
    ...today,
    lines: scaledTo(subtotalCents, lines),
    subtotalCents,
    taxCents: totalCents - subtotalCents,
    totalCents,
  };
}

/** The lines of the services that were done. The minimum's stays as booked, unless nothing was. */
export function billedLines(order: { lines: OrderLine[] }, undone: ServiceCode[]) {
  const done = order.lines.filter((line) => !undone.includes(line.serviceCode));
  return done.every(isMinimum) ? [] : done;
}

/** What a finished job costs: only the services that were done, with their tax. */
export function billFor(
  order: Totals & { lines: OrderLine[]; rateBasisPoints: number },
  undone: ServiceCode[],
): Totals {
  const done = billedLines(order, undone);
  if (done.length < order.lines.length) return totalsOf(done, order.rateBasisPoints);
  // Tax that was worked out of an agreed total can be a cent from the tax on its subtotal.
  const { subtotalCents, taxCents, totalCents } = order;
  return { subtotalCents, taxCents, totalCents };
}
