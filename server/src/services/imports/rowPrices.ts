import { isSameSet, menuFor, quote } from '@lawn/domain/services/pricing';
import { nameIn } from '@lawn/domain/services/serviceNames';
import type { ImportRow, VisitPrice } from '@lawn/domain/types/customerImport';
import type { Catalog } from '@lawn/domain/types/service';
import type { Wording } from '@lawn/domain/types/wording';

const listedFor = ({ sizeTier, services }: ImportRow, catalog: Catalog) =>
  sizeTier
    ? menuFor({ sizeTier }, catalog).items.filter(({ serviceCode }) => services?.includes(serviceCode))
    : [];

function needsQuote(row: ImportRow, catalog: Catalog) {
  const { sizeTier, largerThanSqFt, services, priceCents } = row;
  if (!sizeTier || !services || priceCents !== null || catalog.largestLawnSqFt === null) return false;
  const menu = menuFor({ sizeTier, largerThanSqFt, ...priceColumns(pricesOf(row)) }, catalog);
  return quote(menu, services, 0).lines.length === 0;
}

/** A plan or an own price needs its services to be on offer. */
export function objectionToWork(row: ImportRow, catalog: Catalog): Wording | undefined {
  if (row.everyWeeks === null && row.priceCents === null) return undefined;
  const listed = listedFor(row, catalog);
  const unlisted = (row.services ?? ['mow']).find(
    (code) => !listed.some((item) => item.serviceCode === code),
  );
  if (unlisted) {
    return {
      en: `You have no price for ${nameIn(catalog.services, unlisted).en.toLowerCase()} on a lawn of this size. Set one in Prices and area`,
      es: `No tienes precio de ${nameIn(catalog.services, unlisted).es.toLowerCase()} para un césped de este tamaño. Ponlo en Precios y zona`,
    };
  }
  if (needsQuote(row, catalog)) {
    return {
      en: 'This lawn is past your largest for list prices, so its plan needs a price of its own',
      es: 'Este césped supera el máximo para los precios de lista, así que su plan necesita un precio propio',
    };
  }
  if (row.priceCents === null || row.priceCents >= listed.length) return undefined;
  return {
    en: 'The price is less than a cent a service',
    es: 'El precio es de menos de un centavo por servicio',
  };
}

export const pricesOf = ({ services, priceCents, otherPrices }: ImportRow): VisitPrice[] => [
  ...(services && priceCents ? [{ services, priceCents }] : []),
  ...otherPrices.filter((other) => !(services && priceCents && isSameSet(other.services, services))),
];

/** A visit's price is for its services as a whole, so any other set costs list prices. */
export const priceColumns = (prices: VisitPrice[]) => ({
  setPrices: prices.filter(
    ({ services, priceCents }) => services.length > 1 && priceCents >= services.length,
  ),
  ownPrices: prices.flatMap(({ services: [serviceCode, ...more], priceCents }) =>
    serviceCode && more.length === 0 ? { serviceCode, priceCents } : [],
  ),
});
