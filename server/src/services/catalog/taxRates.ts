import type { PageQuery } from '@lawn/domain/types/fields';
import type { TaxPlace, TaxRate } from '@lawn/domain/types/price';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { taxRates } from '../../types/tables/pricing.ts';
import { found } from '../http/failures.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { recordPriceChange } from './recordPriceChange.ts';

const toTaxRate = (row: typeof taxRates.$inferSelect) => ({ ...row, postalCode: row.postalCode || null });

/** By state, each state's own rate ahead of its ZIPs'. */
export async function listTaxRates(db: Queryable, query: PageQuery) {
  const after = readCursor(query, z.tuple([z.string(), z.string()]));
  const rows = await db
    .select()
    .from(taxRates)
    .where(after && sql`(${taxRates.region}, ${taxRates.postalCode}) > (${after[0]}, ${after[1]})`)
    .orderBy(taxRates.region, taxRates.postalCode)
    .limit(query.limit + 1);
  return toPage(rows.map(toTaxRate), query, (rate) => [rate.region, rate.postalCode ?? '']);
}

export const setTaxRate = (deps: Deps, caller: Caller, input: TaxRate) =>
  deps.db.transaction(async (tx) => {
    const row = { ...input, postalCode: input.postalCode ?? '' };
    await tx
      .insert(taxRates)
      .values(row)
      .onConflictDoUpdate({ target: [taxRates.region, taxRates.postalCode], set: row });
    await recordPriceChange(tx, deps, caller, { action: 'tax_rate_changed', details: toTaxRate(row) });
    return toTaxRate(row);
  });

export const removeTaxRate = (deps: Deps, caller: Caller, place: TaxPlace) =>
  deps.db.transaction(async (tx) => {
    const [removed] = await tx
      .delete(taxRates)
      .where(and(eq(taxRates.region, place.region), eq(taxRates.postalCode, place.postalCode ?? '')))
      .returning();
    const details = toTaxRate(found(removed));
    await recordPriceChange(tx, deps, caller, { action: 'tax_rate_removed', details });
  });
