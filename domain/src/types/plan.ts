import { z } from 'zod';
import { centsSchema, daySchema, idSchema, instantSchema } from './fields.ts';
import { orderStatusSchema } from './order.ts';
import { confirmOrderSchema } from './orderRequests.ts';
import { serviceCodeSchema, servicesSchema } from './price.ts';

const everyWeeksSchema = z.literal([1, 2, 3, 4]);
export type EveryWeeks = z.infer<typeof everyWeeksSchema>;

export const planStatusSchema = z.enum(['active', 'paused', 'ended']);

/** `imported` waits for a card and the customer's yes; `unavailable` means the yard or a service is no longer offered. */
export const pauseReasonSchema = z.enum(['requested', 'card_declined', 'imported', 'unavailable']);
export type PauseReason = z.infer<typeof pauseReasonSchema>;

export const planSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  yardId: idSchema,
  services: z.array(serviceCodeSchema),
  everyWeeks: everyWeeksSchema,
  paymentMethodId: idSchema.nullable(),
  status: planStatusSchema,
  pauseReason: pauseReasonSchema.nullable(),
  /** A visit's total as last agreed. */
  totalCents: centsSchema,
  /** A higher total that waits for the customer's yes. Visits go on at `totalCents` meanwhile. */
  proposedTotalCents: centsSchema.nullable(),
  /** The order whose payment due is holding up an active plan. */
  owingOrderId: idSchema.nullable(),
  /** The service-by dates still to come that were skipped. */
  skippedDates: z.array(daySchema),
  /** The coming visits, soonest first. One that is not yet booked has no order. */
  visits: z.array(
    z.object({
      serviceByDate: daySchema,
      orderId: idSchema.nullable(),
      status: orderStatusSchema.nullable(),
    }),
  ),
  createdAt: instantSchema,
});
export type Plan = z.infer<typeof planSchema>;

export const createPlanSchema = confirmOrderSchema.extend({ everyWeeks: everyWeeksSchema });
export type CreatePlan = z.infer<typeof createPlanSchema>;

/** Sending `expectedTotalCents` is the customer's yes to that total. */
export const resumePlanSchema = z
  .object({ paymentMethodId: idSchema, expectedTotalCents: centsSchema })
  .partial();

export const skipVisitSchema = z.object({ serviceByDate: daySchema.optional() });
export type SkipVisit = z.infer<typeof skipVisitSchema>;

export const changePlanSchema = resumePlanSchema.extend({
  services: servicesSchema.optional(),
  everyWeeks: everyWeeksSchema.optional(),
});
export type ChangePlan = z.infer<typeof changePlanSchema>;
