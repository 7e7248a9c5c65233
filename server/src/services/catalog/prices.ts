import {
  serviceCodeSchema,
  sizeTierSchema,
  type PriceChange,
  type ServiceCode,
  type ServicePrice,
  type SizeTier,
} from '@lawn/domain/types/price';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { servicePrices } from '../../types/tables/pricing.ts';
import { found } from '../http/failures.ts';
import { prepared } from '../sql/prepared.ts';
import { recordPriceChange } from './recordPriceChange.ts';

/** What planning assumes until the office gives its own figures. */
export const usualMinutes: Record<ServiceCode, Record<SizeTier, number>> = {
  mow: { small: 20, medium: 35, large: 55 },
  weed_eat: { small: 10, medium: 15, large: 20 },
  edge: { small: 8, medium: 12, large: 16 },
  blow: { small: 5, medium: 8, large: 12 },
};

const selectPrices = prepared('list_prices', (db) => db.select().from(servicePrices));

const byMenuOrder = (a: ServicePrice, b: ServicePrice) =>
  serviceCodeSchema.options.indexOf(a.serviceCode) - serviceCodeSchema.options.indexOf(b.serviceCode) ||
  sizeTierSchema.options.indexOf(a.sizeTier) - sizeTierSchema.options.indexOf(b.sizeTier);

export const listPrices = async (db: Queryable): Promise<ServicePrice[]> =>
  (await selectPrices(db)).sort(byMenuOrder);

/** A field that is left out keeps its value. */
export const setPrice = (deps: Deps, caller: Caller, input: PriceChange) =>
  deps.db.transaction(async (tx) => {
    const { serviceCode, sizeTier, active = true, minutes = usualMinutes[serviceCode][sizeTier] } = input;
    const [before] = await tx
      .select()
      .from(servicePrices)
      .where(and(eq(servicePrices.serviceCode, serviceCode), eq(servicePrices.sizeTier, sizeTier)))
      .for('update');
    const priceCents = input.priceCents ?? found(before).priceCents;
    const [row] = await tx
      .insert(servicePrices)
      .values({ ...input, priceCents, active, minutes })
      .onConflictDoUpdate({ target: [servicePrices.serviceCode, servicePrices.sizeTier], set: input })
      .returning();
    const saved = found(row);
    const details = { ...saved, previousPriceCents: before?.priceCents ?? null };
    await recordPriceChange(tx, deps, caller, { action: 'price_changed', details });
    return saved;
  });
