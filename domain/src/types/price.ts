import { z } from 'zod';
import { postalCodeSchema, regionSchema } from './address.ts';
import { blankable, centsSchema, listOf } from './fields.ts';
import { problem } from './wording.ts';

export const unknownService = { en: 'There is no such service', es: 'Ese servicio no existe' };

/** Made from a service's first name, and kept through every rename. */
export const serviceCodeSchema = z.string().regex(/^[a-z][a-z0-9_]{0,39}$/, problem(unknownService));
export type ServiceCode = z.infer<typeof serviceCodeSchema>;

/** The line that brings a visit up to the minimum. No service has this code. */
export const minimumCode = 'minimum';
/** A line of quoted work that is none of the services. */
export const quotedCode = 'quote';

export const sizeTierSchema = z.enum(['small', 'medium', 'large']);
export type SizeTier = z.infer<typeof sizeTierSchema>;

/** On the menu, retired ones included, and so in any one list of a request. */
export const mostServices = 100;

/** Each service once. */
export const servicesSchema = listOf(
  mostServices,
  z
    .array(serviceCodeSchema)
    .min(1, problem({ en: 'Pick at least one service', es: 'Elige al menos un servicio' }))
    .overwrite((chosen) => [...new Set(chosen)]),
);

export const mostPriceCents = 1_000_000;
export const priceCentsSchema = z.int().min(1).max(mostPriceCents);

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

export const priceChangeSchema = setServicePriceSchema.partial({ priceCents: true });
export type PriceChange = z.infer<typeof priceChangeSchema>;

export const priceLineSchema = z.object({ serviceCode: serviceCodeSchema, priceCents: priceCentsSchema });
export type PriceLine = z.infer<typeof priceLineSchema>;

/** A line as it was booked. Nothing that the office changes later reaches it. */
export const orderLineSchema = z.object({
  serviceCode: serviceCodeSchema,
  name: z.object({ en: z.string(), es: z.string() }),
  priceCents: centsSchema,
  taxable: z.boolean(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** A yard's own price for exactly these services in one visit. */
export const setPriceSchema = z
  .object({ services: servicesSchema, priceCents: priceCentsSchema })
  .refine(({ services }) => services.length > 1, {
    path: ['services'],
    error: problem({ en: 'Pick at least two services', es: 'Elige al menos dos servicios' }),
  })
  .refine(({ services, priceCents }) => priceCents >= services.length, {
    path: ['priceCents'],
    error: problem({ en: 'That is less than a cent a service', es: 'Es menos de un centavo por servicio' }),
  });
export type SetPrice = z.infer<typeof setPriceSchema>;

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

export const savedTaxRateSchema = taxRateSchema.extend({ postalCode: z.string().nullable() });

/** Names one rate: a ZIP's own, or with no ZIP the state's. */
export const taxPlaceSchema = taxRateSchema.pick({ region: true, postalCode: true });
export type TaxPlace = z.infer<typeof taxPlaceSchema>;

/** With none listed, every address that has a tax rate is served. */
export const servedZipsSchema = z.object({
  postalCodes: listOf(
    5000,
    z.array(postalCodeSchema).overwrite((zips) => [...new Set(zips)].sort()),
  ),
});
export type ServedZips = z.infer<typeof servedZipsSchema>;

export const savedZipsSchema = z.object({ postalCodes: z.array(z.string()) });

export const servedZipsEditSchema = servedZipsSchema.extend({
  /** The list that the edit began from. With it, only the difference is applied. */
  previous: servedZipsSchema.shape.postalCodes.optional(),
});
export type ServedZipsEdit = z.infer<typeof servedZipsEditSchema>;
