import { z } from 'zod';
import { idSchema, instantSchema, listOf, pageQuerySchema } from './fields.ts';
import { pauseReasonSchema, planSchema } from './plan.ts';
import { servedZipsSchema, servicePriceSchema, taxPlaceSchema } from './price.ts';

/** With `price_rise` the visits go on. With any other reason none is booked. */
export const waitReasonSchema = z.enum(['price_rise', 'payment_due', ...pauseReasonSchema.options]);
export type WaitReason = z.infer<typeof waitReasonSchema>;

export const waitingPlanSchema = planSchema
  .pick({
    id: true,
    services: true,
    everyWeeks: true,
    totalCents: true,
    proposedTotalCents: true,
    owingOrderId: true,
    pausedUntil: true,
  })
  .extend({
    customer: z.object({ id: idSchema, name: z.string(), phone: z.string().nullable() }),
    street: z.string(),
    reason: waitReasonSchema,
    since: instantSchema,
    /** How often the customer has been asked about the proposed total. */
    askedCount: z.int(),
  });
export type WaitingPlan = z.infer<typeof waitingPlanSchema>;

export const waitingPlansQuerySchema = pageQuerySchema.extend({ reason: waitReasonSchema.optional() });

/** An edit that may take yards or services off offer. */
export const offerCutSchema = z
  .object({
    /** The served ZIPs as they would be. */
    postalCodes: servedZipsSchema.shape.postalCodes,
    removedTaxRate: taxPlaceSchema,
    largestLawnSqFt: z.int().min(1),
    removedPrices: listOf(1000, z.array(servicePriceSchema.pick({ serviceCode: true, sizeTier: true }))),
  })
  .partial();
export type OfferCut = z.infer<typeof offerCutSchema>;

export const pausedPlansSchema = z.object({ planCount: z.int() });
