import { z } from 'zod';
import { centsSchema, daySchema, idSchema, pageQuerySchema } from './fields.ts';
import { planSchema } from './plan.ts';
import { servicePriceSchema } from './price.ts';
import { problem } from './wording.ts';

const outOfRange = problem({
  en: 'Enter a percentage from 0.1 to 50',
  es: 'Escribe un porcentaje entre 0.1 y 50',
});
const basisPointsSchema = z.int(outOfRange).min(10, outOfRange).max(5000, outOfRange);

export const priceRiseSchema = z.object({
  basisPoints: basisPointsSchema,
  /** To the nearest dollar, and otherwise to the cent. */
  roundsToDollar: z.boolean().default(false),
  startsOn: daySchema,
});
export type PriceRise = z.infer<typeof priceRiseSchema>;
export type RiseRule = Omit<PriceRise, 'startsOn'>;

/** The rise that is to come, or else the last that was made. */
export const savedPriceRiseSchema = z.object({
  rise: z
    .object({ basisPoints: z.int(), roundsToDollar: z.boolean(), startsOn: daySchema, isMade: z.boolean() })
    .nullable(),
});

export const riseQuerySchema = z.object({
  basisPoints: z.coerce.number<number>().pipe(basisPointsSchema),
  rounding: z.enum(['cent', 'dollar']).default('cent'),
});
export type RiseQuery = z.infer<typeof riseQuerySchema>;

export const raisedPlansQuerySchema = pageQuerySchema.extend(riseQuerySchema.shape);

const raisedSchema = z.object({ fromCents: centsSchema, toCents: centsSchema });

export const risePreviewSchema = z.object({
  prices: z.array(servicePriceSchema.pick({ serviceCode: true, sizeTier: true }).extend(raisedSchema.shape)),
  minimum: raisedSchema.nullable(),
  ownPriceYardCount: z.int(),
  /** The plans whose visits would cost more. */
  planCount: z.int(),
  /** What four weeks of the active ones' visits would add before tax, if every customer agreed. */
  fourWeeksMoreCents: z.int(),
});
export type RisePreview = z.infer<typeof risePreviewSchema>;

/** A visit's total as agreed, and what its customer would be asked to agree to. */
export const raisedPlanSchema = planSchema.pick({ id: true, services: true, everyWeeks: true }).extend({
  customer: z.object({ id: idSchema, name: z.string() }),
  street: z.string(),
  hasOwnPrice: z.boolean(),
  ...raisedSchema.shape,
});
export type RaisedPlan = z.infer<typeof raisedPlanSchema>;
