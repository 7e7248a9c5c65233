import { z } from 'zod';
import { centsSchema, instantSchema } from './fields.ts';
import { sizeTierSchema } from './price.ts';

const priceChangeReasonSchema = z.enum(['overgrown', 'larger_lawn']);

/** What a Mower may say of a yard. It names no price. */
export const yardReportSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('overgrown') }),
  z.object({ reason: z.literal('larger_lawn'), sizeTier: sizeTierSchema }),
]);
export type YardReport = z.infer<typeof yardReportSchema>;

export const acceptPriceSchema = z.object({ expectedTotalCents: centsSchema });

/** Only `agreed` changes what the order costs. `holding` is a yes whose hold has yet to be answered. */
const priceChangeStatusSchema = z.enum([
  'asked',
  'holding',
  'agreed',
  'declined',
  'card_declined',
  'hold_failed',
  'withdrawn',
]);

/** A higher total that the customer was asked to agree to, because her yard was not as booked. */
export const orderPriceChangeSchema = z.object({
  reason: priceChangeReasonSchema,
  sizeTier: sizeTierSchema,
  status: priceChangeStatusSchema,
  fromCents: centsSchema,
  toCents: centsSchema,
  askedAt: instantSchema,
});
export type OrderPriceChange = z.infer<typeof orderPriceChangeSchema>;
