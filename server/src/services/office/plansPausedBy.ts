import type { OfferCut } from '@lawn/domain/types/waitingPlan';
import { and, count, eq, isNull, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { plans } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { yardRate } from '../catalog/yardRate.ts';

/** How many active plans an edit would pause. It changes nothing. */
export async function countPlansPausedBy(
  db: Queryable,
  { postalCodes, removedTaxRate, removedPrices = [] }: OfferCut,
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
  const losesService = removedPrices.map(({ serviceCode, sizeTier }) =>
    and(eq(yards.sizeTier, sizeTier), sql`${serviceCode} = any(${plans.services})`),
  );
  const [paused] = await db
    .with(...edited)
    .select({ plans: count() })
    .from(plans)
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .where(and(eq(plans.status, 'active'), or(isNull(yardRate), ...losesService)));
  return { planCount: paused?.plans ?? 0 };
}
