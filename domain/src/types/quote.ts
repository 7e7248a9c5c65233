import { z } from 'zod';
import { centsSchema, daySchema, idSchema, instantSchema, pageQuerySchema, text } from './fields.ts';
import { payOrderSchema } from './orderRequests.ts';
import { priceCentsSchema, serviceCodeSchema, sizeTierSchema } from './price.ts';

/** `requested` waits for the office's price, and `offered` for the customer's answer. */
export const quoteStatusSchema = z.enum([
  'requested',
  'offered',
  'accepted',
  'declined',
  'lapsed',
  'withdrawn',
]);
export type QuoteStatus = z.infer<typeof quoteStatusSchema>;

/** Whose idea the work was. */
export const quoteSourceSchema = z.enum(['customer', 'mower', 'office']);

export const quoteSchema = z.object({
  id: idSchema,
  /** Short, for quoting to support. */
  number: z.int(),
  status: quoteStatusSchema,
  source: quoteSourceSchema,
  customerId: idSchema,
  customerName: z.string(),
  yardId: idSchema,
  street: z.string(),
  sizeTier: sizeTierSchema,
  timeZone: z.string().nullable(),
  /** What was asked for or suggested. A Mower's words are for the office alone. */
  request: z.string().nullable(),
  /** From here to `goodThrough`, null until the office has priced the work. */
  description: z.string().nullable(),
  serviceCode: serviceCodeSchema.nullable(),
  minutes: z.int().nullable(),
  taxable: z.boolean().nullable(),
  priceCents: centsSchema.nullable(),
  taxCents: centsSchema.nullable(),
  totalCents: centsSchema.nullable(),
  /** The last day, at the yard, on which it can be accepted. */
  goodThrough: daySchema.nullable(),
  orderId: idSchema.nullable(),
  photoIds: z.array(idSchema),
  createdAt: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export const suggestWorkSchema = z.object({ request: text(1000) });

export const requestQuoteSchema = suggestWorkSchema.extend({ yardId: idSchema });
export type RequestQuote = z.infer<typeof requestQuoteSchema>;

export const offerSchema = z.object({
  description: text(200),
  priceCents: priceCentsSchema,
  minutes: z.int().min(1).max(600),
  /** A service of the catalog, whose Mowers alone then get the job. */
  serviceCode: serviceCodeSchema.nullable().optional(),
  /** Left out, it follows the service, and other work is taxed. */
  taxable: z.boolean().optional(),
});
export type Offer = z.infer<typeof offerSchema>;

export const newQuoteSchema = offerSchema.extend({ yardId: idSchema });
export type NewQuote = z.infer<typeof newQuoteSchema>;

export const acceptQuoteSchema = payOrderSchema.extend({ serviceByDate: daySchema });
export type AcceptQuote = z.infer<typeof acceptQuoteSchema>;

export const quoteQuerySchema = pageQuerySchema.extend({ status: quoteStatusSchema.optional() });
export type QuoteQuery = z.infer<typeof quoteQuerySchema>;

export const quoteCountsSchema = z.object({ requested: z.int(), offered: z.int() });
