import { z } from 'zod';
import { centsSchema, daySchema, idSchema } from './fields.ts';

/** From the company's side: `lost` means that the bank gave the money back to the cardholder. */
export const disputeStatusSchema = z.enum(['open', 'won', 'lost']);

/** A cardholder's challenge to a charge, made through their bank. */
export const disputeSchema = z.object({
  id: z.string(),
  paymentId: idSchema,
  status: disputeStatusSchema,
  amountCents: centsSchema,
  /** The last day on which the company can answer the bank. */
  replyByDate: daySchema.nullable(),
});
export type Dispute = z.infer<typeof disputeSchema>;
