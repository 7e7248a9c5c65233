import {
  sizeTierSchema,
  unknownService,
  type ServiceCode,
  type ServicePrice,
} from '@lawn/domain/types/price';
import type { Catalog, Service } from '@lawn/domain/types/service';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { servicePrices } from '../../types/tables/pricing.ts';
import { services } from '../../types/tables/services.ts';
import { badInput, found } from '../http/failures.ts';
import { prepared } from '../sql/prepared.ts';
import { columnsOf, jsonListOf, jsonOf } from '../sql/sqlJson.ts';

export const serviceColumns = columnsOf(
  services,
  'code',
  'name',
  'nameEs',
  'description',
  'descriptionEs',
  'taxable',
  'isUsual',
  'byQuote',
  'months',
  'mowerIds',
  'retired',
);

/** The catalog as one value to select, with only the prices that match. */
export const catalogWith = (prices: SQL) =>
  jsonOf<Catalog>({
    services: jsonListOf(jsonOf<Service>(serviceColumns), {
      from: services,
      where: sql`true`,
      orderBy: services.position,
    }),
    prices: jsonListOf(
      jsonOf<ServicePrice>(
        columnsOf(servicePrices, 'serviceCode', 'sizeTier', 'priceCents', 'active', 'minutes'),
      ),
      { from: servicePrices, where: prices, orderBy: servicePrices.serviceCode },
    ),
    minimumCents: sql`(select minimum_cents from price_rules)`,
    largestLawnSqFt: sql`(select largest_lawn_sq_ft from price_rules)`,
  });

const selectCatalog = prepared('read_catalog', (db) =>
  db.select({ catalog: catalogWith(sql`true`) }).from(sql`(select) as once`),
);

/** Its prices are in the menu's order, and then by size. */
export async function readCatalog(db: Queryable): Promise<Catalog> {
  const { catalog } = found((await selectCatalog(db))[0]);
  const codes = catalog.services.map(({ code }) => code);
  const rank = ({ serviceCode, sizeTier }: ServicePrice) =>
    codes.indexOf(serviceCode) * sizeTierSchema.options.length + sizeTierSchema.options.indexOf(sizeTier);
  return { ...catalog, prices: catalog.prices.sort((a, b) => rank(a) - rank(b)) };
}

/** The services that are not retired, and their prices. */
export async function readOffered(db: Queryable) {
  const catalog = await readCatalog(db);
  const offered = catalog.services.filter(({ retired }) => !retired);
  const prices = catalog.prices.filter(({ serviceCode }) => offered.some(({ code }) => code === serviceCode));
  return { services: offered, prices };
}

/** A code that no service has ever had is bad input. */
export function checkKnown(catalog: Pick<Catalog, 'services'>, codes: ServiceCode[], field: string) {
  if (!codes.every((code) => catalog.services.some((service) => service.code === code)))
    throw badInput({ [field]: unknownService });
}
