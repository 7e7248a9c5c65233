import { z } from 'zod';
import { postalCodeSchema, regionSchema } from './address.ts';
import { blankable, centsSchema } from './fields.ts';
import { problem } from './wording.ts';

export const serviceCodeSchema = z.enum(['mow', 'weed_eat', 'edge', 'blow']);
export type ServiceCode = z.infer<typeof serviceCodeSchema>;

export const sizeTierSchema = z.enum(['small', 'medium', 'large']);
export type SizeTier = z.infer<typeof sizeTierSchema>;

/** Each service once, in the menu's order, so that two choices of the same services compare equal. */
export const servicesSchema = z
  .array(serviceCodeSchema)
  .min(1, problem({ en: 'Pick at least one service', es: 'Elige al menos un servicio' }))
  .overwrite((chosen) => serviceCodeSchema.options.filter((code) => chosen.includes(code)));

export const priceCentsSchema = z.int().min(1).max(1_000_000);

export const servicePriceSchema = z.object({
  serviceCode: serviceCodeSchema,
  sizeTier: sizeTierSchema,
  priceCents: priceCentsSchema,
  active: z.boolean(),
  /** How long the work usually takes. */
  minutes: z.int().min(1).max(600),
});
export type ServicePrice = z.infer<typeof servicePriceSchema>;

export const setServicePriceSchema = servicePriceSchema.partial({ minutes: true, active: true });

export const priceLineSchema = z.object({ serviceCode: serviceCodeSchema, priceCents: priceCentsSchema });
export type PriceLine = z.infer<typeof priceLineSchema>;

export const totalsSchema = z.object({
  subtotalCents: centsSchema,
  taxCents: centsSchema,
  totalCents: centsSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

export const taxRateSchema = z.object({
  region: regionSchema,
  postalCode: blankable(postalCodeSchema).optional(),
  rateBasisPoints: z
    .number()
    .min(0)
    .max(10_000)
    .refine(
      (rate) => Math.round(rate * 100) / 100 === rate,
      problem({
        en: 'Use at most two decimals of a basis point',
        es: 'Usa como máximo dos decimales de punto base',
      }),
    ),
});
export type TaxRate = z.infer<typeof taxRateSchema>;
