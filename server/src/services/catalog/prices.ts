import { unknownService, type PriceChange } from '@lawn/domain/types/price';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { servicePrices } from '../../types/tables/pricing.ts';
import { services } from '../../types/tables/services.ts';
import { badInput, found } from '../http/failures.ts';
import { recordPriceChange } from './recordPriceChange.ts';

/** A field that is left out keeps its value. */
export const setPrice = (deps: Deps, caller: Caller, input: PriceChange) =>
  deps.db.transaction(async (tx) => {
    const { serviceCode, sizeTier, active = true } = input;
    const [service] = await tx.select().from(services).where(eq(services.code, serviceCode));
    if (!service) throw badInput({ serviceCode: unknownService });
    const minutes = input.minutes ?? service.usualMinutes[sizeTier];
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
