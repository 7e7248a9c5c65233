import { z } from 'zod';
import { daySchema, idSchema } from './fields.ts';
import { orderLineSchema, serviceCodeSchema, sizeTierSchema } from './price.ts';

export const earningsWeekSchema = z.object({
  /** A Monday, in the company's time zone. */
  weekStart: daySchema,
  jobs: z.int(),
  payCents: z.int(),
  /** Less the tips refunded that week, so it can be below zero. */
  tipCents: z.int(),
});
export type EarningsWeek = z.infer<typeof earningsWeekSchema>;

const earningsEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['job', 'tip', 'tip_refund']),
  day: daySchema,
  amountCents: z.int(),
  orderId: idSchema,
  orderNumber: z.int(),
  /** Those that were done. */
  services: z.array(serviceCodeSchema),
  lines: z.array(orderLineSchema),
  sizeTier: sizeTierSchema,
  ratingStars: z.int().nullable(),
});
export type EarningsEntry = z.infer<typeof earningsEntrySchema>;

export const earningsDetailSchema = earningsWeekSchema.extend({ entries: z.array(earningsEntrySchema) });
export type EarningsDetail = z.infer<typeof earningsDetailSchema>;
