import { z } from 'zod';
import { centsSchema, daySchema, idSchema, instantSchema } from './fields.ts';
import { orderStatusSchema } from './order.ts';
import { confirmOrderSchema } from './orderRequests.ts';
import { serviceCodeSchema, servicesSchema } from './price.ts';

const everyWeeksSchema = z.literal([1, 2, 3, 4]);
export type EveryWeeks = z.infer<typeof everyWeeksSchema>;

/** 0 is Sunday, and null is any day. */
const preferredWeekdaySchema = z.int().min(0).max(6).nullable();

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
  preferredWeekday: preferredWeekdaySchema,
  paymentMethodId: idSchema.nullable(),
  status: planStatusSchema,
  pauseReason: pauseReasonSchema.nullable(),
  /** The first day on which a visit may be due again. The plan then resumes by itself. */
  pausedUntil: daySchema.nullable(),
  /** Whether it has no visits outside the company's season, if there is one. */
  restsInWinter: z.boolean(),
  /** While it rests, its first service-by date of the new season. It stays active meanwhile. */
  wakesOn: daySchema.nullable(),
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

const preferences = {
  preferredWeekday: preferredWeekdaySchema.optional(),
  restsInWinter: z.boolean().optional(),
};

export const createPlanSchema = confirmOrderSchema.extend({ everyWeeks: everyWeeksSchema, ...preferences });
export type CreatePlan = z.infer<typeof createPlanSchema>;

export const springPlanSchema = createPlanSchema.omit({ serviceByDate: true, restsInWinter: true });
export type SpringPlan = z.infer<typeof springPlanSchema>;

export const pausePlanSchema = z.object({ until: daySchema.nullish() });
export type PausePlan = z.infer<typeof pausePlanSchema>;

/** Sending `expectedTotalCents` is the customer's yes to that total. */
export const resumePlanSchema = z
  .object({ paymentMethodId: idSchema, expectedTotalCents: centsSchema })
  .partial();

export const skipVisitSchema = z.object({ serviceByDate: daySchema.optional() });
export type SkipVisit = z.infer<typeof skipVisitSchema>;

export const changePlanSchema = resumePlanSchema.extend({
  services: servicesSchema.optional(),
  everyWeeks: everyWeeksSchema.optional(),
  ...preferences,
});
export type ChangePlan = z.infer<typeof changePlanSchema>;
