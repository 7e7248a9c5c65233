import { z } from 'zod';
import { idSchema, listOf, optionalText, text } from './fields.ts';
import { mostServices, priceCentsSchema, serviceCodeSchema, servicePriceSchema } from './price.ts';
import { problem } from './wording.ts';

export const allMonths = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const serviceSchema = z.object({
  code: serviceCodeSchema,
  name: z.string(),
  /** Without Spanish, the English is shown. */
  nameEs: z.string().nullable(),
  description: z.string().nullable(),
  descriptionEs: z.string().nullable(),
  taxable: z.boolean(),
  /** Book shows it at once. The others wait behind "More services". */
  isUsual: z.boolean(),
  /** It has no list price, so the office quotes each job. */
  byQuote: z.boolean(),
  /** Those in which a service-by date may fall. January is 1. */
  months: z.array(z.int()),
  /** Who can do it. Null is every Mower, those still to be hired too. */
  mowerIds: z.array(idSchema).nullable(),
  retired: z.boolean(),
});
export type Service = z.infer<typeof serviceSchema>;

export const serviceInputSchema = z.object({
  name: text(60),
  nameEs: optionalText(60),
  description: optionalText(200),
  descriptionEs: optionalText(200),
  taxable: z.boolean().optional(),
  isUsual: z.boolean().optional(),
  byQuote: z.boolean().optional(),
  months: listOf(
    12,
    z
      .array(z.int().min(1).max(12))
      .min(1, problem({ en: 'Pick at least one month', es: 'Elige al menos un mes' }))
      .overwrite((months) => allMonths.filter((month) => months.includes(month))),
  ).optional(),
  mowerIds: listOf(
    1000,
    z
      .array(idSchema)
      .min(1, problem({ en: 'Pick at least one Mower', es: 'Elige al menos un jardinero' }))
      .overwrite((ids) => [...new Set(ids)]),
  )
    .nullable()
    .optional(),
});
export type ServiceInput = z.infer<typeof serviceInputSchema>;

export const serviceChangeSchema = serviceInputSchema.extend({ retired: z.boolean() }).partial();
export type ServiceChange = z.infer<typeof serviceChangeSchema>;

/** Services that are left out follow, in the order that they had. */
export const serviceOrderSchema = z.object({ codes: listOf(mostServices, z.array(serviceCodeSchema)) });

const lawnProblem = problem({
  en: 'Enter 1,000 square feet or more',
  es: 'Escribe 1,000 pies cuadrados o más',
});
export const lawnSqFtSchema = z.int(lawnProblem).min(1000, lawnProblem).max(10_000_000);

export const priceRulesSchema = z.object({
  /** The least that a visit costs before tax. */
  minimumCents: priceCentsSchema.nullable(),
  /** A larger lawn needs a quote. */
  largestLawnSqFt: lawnSqFtSchema.nullable(),
});
export type PriceRules = z.infer<typeof priceRulesSchema>;

export const priceRulesChangeSchema = priceRulesSchema.partial();

/** All that a price is worked out from, but for the yard. */
export const catalogSchema = priceRulesSchema.extend({
  /** In the menu's order, retired ones included. */
  services: z.array(serviceSchema),
  prices: z.array(servicePriceSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;
