import { neededSetupSteps, type Setup } from '@lawn/domain/types/office';
import { sizeTierSchema } from '@lawn/domain/types/price';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { found } from '../http/failures.ts';

/** Each step is read from the data itself, so the list cannot disagree with what a booking would find. */
export async function readSetup(db: Queryable): Promise<Setup> {
  const { rows } = await db.execute<Setup['done']>(sql`select
    exists (select from company) as "company",
    (select count(distinct size_tier) from service_prices where active) = ${sizeTierSchema.options.length} as "prices",
    exists (select from tax_rates) as "taxRates",
    exists (select from served_zips) as "servedZips",
    exists (
      select from mowers join users on users.id = mowers.user_id where deactivated_at is null and deleted_at is null
    ) as "mower",
    exists (select from users where role = 'homeowner' and deleted_at is null) as "customers"`);
  const done = found(rows[0]);
  return { done, isReady: neededSetupSteps.every((step) => done[step]) };
}
