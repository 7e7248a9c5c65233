import { menuFor } from '@lawn/domain/services/pricing';
import { serviceNames } from '@lawn/domain/services/serviceNames';
import type { ImportRow } from '@lawn/domain/types/customerImport';
import type { PriceLine, ServicePrice } from '@lawn/domain/types/price';
import type { Wording } from '@lawn/domain/types/wording';

const listedFor = ({ sizeTier, services }: ImportRow, prices: ServicePrice[]) =>
  menuFor({ sizeTier, ownPrices: [] }, prices).filter(({ serviceCode }) => services?.includes(serviceCode));

/** A plan or an own price needs its services to be on offer. */
export function objectionToWork(row: ImportRow, prices: ServicePrice[]): Wording | undefined {
  if (row.everyWeeks === null && row.priceCents === null) return undefined;
  const listed = listedFor(row, prices);
  const unlisted = (row.services ?? ['mow']).find(
    (code) => !listed.some((item) => item.serviceCode === code),
  );
  if (unlisted) {
    return {
      en: `You have no price for ${serviceNames[unlisted].en.toLowerCase()} on a lawn of this size. Set one in Prices and area`,
      es: `No tienes precio de ${serviceNames[unlisted].es.toLowerCase()} para un césped de este tamaño. Ponlo en Precios y zona`,
    };
  }
  if (row.priceCents === null || row.priceCents >= listed.length) return undefined;
  return {
    en: 'The price is less than a cent a service',
    es: 'El precio es de menos de un centavo por servicio',
  };
}

/** Shares a visit's price among its services as the list prices are shared. The parts add up to the cent. */
export function ownPricesOf(row: ImportRow, prices: ServicePrice[]): PriceLine[] {
  const listed = listedFor(row, prices);
  let listCentsLeft = listed.reduce((sum, item) => sum + item.priceCents, 0);
  if (row.priceCents === null) return [];
  let centsLeft = row.priceCents;
  return listed.map(({ serviceCode, priceCents: listCents }, index) => {
    const servicesLeft = listed.length - index - 1;
    const share = Math.round((centsLeft * listCents) / listCentsLeft);
    const priceCents = Math.min(Math.max(share, 1), centsLeft - servicesLeft);
    centsLeft -= priceCents;
    listCentsLeft -= listCents;
    return { serviceCode, priceCents };
  });
}
