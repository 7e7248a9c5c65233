import { menuFor, quote, type PricedYard } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import type { Catalog } from '@lawn/domain/types/service';
import { count, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { plans } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { yardRate } from '../catalog/yardRate.ts';
import { columnsOf } from '../sql/sqlJson.ts';

/** With the tax rate, all that decides what a plan's visit costs. */
const pricingColumns = {
  ...columnsOf(plans, 'services', 'everyWeeks', 'status', 'totalCents'),
  ...columnsOf(yards, 'sizeTier', 'ownPrices', 'setPrices', 'largerThanSqFt'),
};

/** Plans in groups that cost the same, so that an edit can be tried on all of them quickly. */
export const readPricedPlans = (db: Pick<Queryable, 'select'>, which: SQL) =>
  db
    .select({
      ...pricingColumns,
      rate: yardRate,
      planIds: sql<string[]>`json_agg(${plans.id})`,
      planCount: count(),
    })
    .from(plans)
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .where(which)
    .groupBy(...Object.values(pricingColumns), yards.region, yards.postalCode);

/** Null where the visit is not on offer. */
export function priceOf(
  plan: PricedYard & { services: ServiceCode[]; rate: number | null },
  catalog: Catalog,
) {
  const priced = plan.rate === null ? null : quote(menuFor(plan, catalog), plan.services, plan.rate);
  return priced?.services.length === plan.services.length ? priced : null;
}
