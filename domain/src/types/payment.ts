import { z } from 'zod';
import { centsSchema, idSchema, instantSchema, text } from './fields.ts';

export const paymentMethodSchema = z.object({
  id: idSchema,
  userId: idSchema,
  processorToken: z.string(),
  brand: z.string(),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int(),
  isDefault: z.boolean(),
  /** The bank declined the last payment that was tried on it. */
  wasDeclined: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const cardLabelSchema = paymentMethodSchema.pick({ brand: true, last4: true });

export const addPaymentMethodSchema = z.object({ nonce: text(4096) });

/** `pending` means that the processor's answer is not yet known. */
export const paymentStatusSchema = z.enum([
  'pending',
  'authorized',
  'captured',
  'voided',
  'refunded',
  'failed',
]);

/** `price_change` is the hold for a higher total. It becomes `service` when that total becomes the order's. */
export const paymentKindSchema = z.enum(['service', 'tip', 'price_change']);

/** Why a payment ended with nothing taken, where nobody asked for that. */
export const paymentProblemSchema = z.enum(['declined', 'unanswered', 'hold_lapsed']);

export const paymentSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  methodId: idSchema,
  kind: paymentKindSchema,
  /** What is held, and after capture what was taken. */
  amountCents: centsSchema,
  refundedCents: centsSchema,
  processorTxnId: z.string().nullable(),
  status: paymentStatusSchema,
  problem: paymentProblemSchema.nullable(),
  /** Null for a Mower. */
  card: cardLabelSchema.nullable(),
  /** When the hold would lapse. It is voided some hours before. */
  holdExpiresAt: instantSchema.nullable(),
  at: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const refundStatusSchema = z.enum(['pending', 'succeeded', 'failed']);

export const refundSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  paymentId: idSchema,
  amountCents: centsSchema,
  reason: z.string().nullable(),
  status: refundStatusSchema,
  at: instantSchema,
});
export type Refund = z.infer<typeof refundSchema>;
