import type { OfferCut } from '@lawn/domain/types/waitingPlan';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { plans } from '../../types/tables/plans.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { priceOf, readPricedPlans } from './pricedPlans.ts';

/** How many active plans an edit would pause. It changes nothing. */
export async function countPlansPausedBy(
  db: Queryable,
  { postalCodes, removedTaxRate, removedPrices = [], largestLawnSqFt }: OfferCut,
) {
  // These CTEs shadow the tables of the same names, so that `yardRate` sees the data as it would be after the edit.
  const edited = [
    postalCodes &&
      db.$with('served_zips', {}).as(sql`select unnest(${sql.param(postalCodes)}::text[]) as postal_code`),
    removedTaxRate &&
      db
        .$with('tax_rates', {})
        .as(
          sql`select * from tax_rates where (region, postal_code) <> (${removedTaxRate.region}, ${removedTaxRate.postalCode ?? ''})`,
        ),
  ].filter((table) => table !== undefined);
  const today = await readCatalog(db);
  const catalog = {
    ...today,
    prices: today.prices.filter(
      (price) =>
        !removedPrices.some(
          (gone) => gone.serviceCode === price.serviceCode && gone.sizeTier === price.sizeTier,
        ),
    ),
    largestLawnSqFt: largestLawnSqFt ?? today.largestLawnSqFt,
  };
  const groups = await readPricedPlans(db.with(...edited), eq(plans.status, 'active'));
  const paused = groups.filter((group) => !priceOf(group, catalog));
  return { planCount: paused.reduce((sum, { planCount }) => sum + planCount, 0) };
}
