import {
  serviceCodeSchema,
  servicePriceSchema,
  sizeTierSchema,
  type PriceChange,
  type ServiceCode,
  type ServicePrice,
  type SizeTier,
} from '@lawn/domain/types/price';
import { z } from 'zod';
import { typedPriceSchema } from './typedPriceSchema';

const cellSchema = z
  .object({ priceCents: typedPriceSchema, minutes: servicePriceSchema.shape.minutes.nullish() })
  .optional();

export const sizeCellsSchema = z.partialRecord(sizeTierSchema, cellSchema);

/** The form's values: `mow.small.priceCents`. An empty price means "not offered". */
export const priceGridSchema = z.record(serviceCodeSchema, sizeCellsSchema);
type PriceGrid = z.infer<typeof priceGridSchema>;

export const findPrice = (prices: ServicePrice[], serviceCode: ServiceCode, sizeTier: SizeTier) =>
  prices.find((price) => price.serviceCode === serviceCode && price.sizeTier === sizeTier);

export function gridOf(prices: ServicePrice[]) {
  const grid: PriceGrid = {};
  for (const { serviceCode, sizeTier, active, priceCents, minutes } of prices) {
    (grid[serviceCode] ??= {})[sizeTier] = { priceCents: active ? priceCents : null, minutes };
  }
  return grid;
}

/** Only what was edited is sent, so the audit trail stays true and another agent's change is not undone. */
export const changedPrices = (before: ServicePrice[], grid: PriceGrid): PriceChange[] =>
  Object.keys(grid).flatMap((serviceCode) =>
    sizeTierSchema.options.flatMap((sizeTier) => {
      const old = findPrice(before, serviceCode, sizeTier);
      const { priceCents, minutes } = grid[serviceCode]?.[sizeTier] ?? {};
      if (!old && !priceCents) return [];
      const edited = {
        ...(priceCents && !(old?.active && old.priceCents === priceCents) && { priceCents, active: true }),
        ...(!priceCents && old?.active && { active: false }),
        ...(minutes && minutes !== old?.minutes && { minutes }),
      };
      return Object.keys(edited).length > 0 ? { serviceCode, sizeTier, ...edited } : [];
    }),
  );
