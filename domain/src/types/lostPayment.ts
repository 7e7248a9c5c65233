import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';

export const lostPaymentKindSchema = z.enum(['hold', 'charge', 'refund']);

/** A transaction of an order that was booked after the backup which has since been restored. */
export const lostPaymentSchema = z.object({
  id: idSchema,
  kind: lostPaymentKindSchema,
  amountCents: z.int(),
  /** The processor's. */
  transactionId: z.string(),
  /** Null where the card was lost too. */
  customer: z.object({ id: idSchema, name: z.string() }).nullable(),
  foundAt: instantSchema,
});
export type LostPayment = z.infer<typeof lostPaymentSchema>;
