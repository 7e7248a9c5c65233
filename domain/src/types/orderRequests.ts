import { z } from 'zod';
import { centsSchema, daySchema, idSchema, listOf, optionalText, text } from './fields.ts';
import { accessProblemSchema } from './order.ts';
import { mostServices, serviceCodeSchema, servicesSchema } from './price.ts';
import { problem } from './wording.ts';

const aboveZero = problem({ en: 'Enter an amount above zero', es: 'Escribe un importe mayor que cero' });

export const payOrderSchema = z.object({ paymentMethodId: idSchema, expectedTotalCents: centsSchema });
export type PayOrder = z.infer<typeof payOrderSchema>;

export const confirmOrderSchema = payOrderSchema.extend({
  yardId: idSchema,
  services: servicesSchema,
  serviceByDate: daySchema,
});
export type ConfirmOrder = z.infer<typeof confirmOrderSchema>;

export const cancelOrderSchema = z.object({ reason: optionalText(300) });

export const rescheduleOrderSchema = z.object({ serviceByDate: daySchema });

/** One limit, since a note written for Complete goes with a delay instead if the job is put off. */
const noteSchema = optionalText(500);

export const completeOrderSchema = z.object({
  /** The total that the Mower's phone showed. A higher one that was agreed since is not billed. */
  seenTotalCents: centsSchema.optional(),
  note: noteSchema,
  gateClosed: z.boolean().optional(),
  undone: listOf(
    mostServices,
    z.array(z.object({ serviceCode: serviceCodeSchema, reason: text(200) })),
  ).optional(),
});
export type CompleteOrder = z.infer<typeof completeOrderSchema>;

export const weatherDelaySchema = z.object({ note: noteSchema });

export const noAccessSchema = z.object({ cause: accessProblemSchema, note: noteSchema });

export const refundOrderSchema = z.object({
  /** Its cap is what is left to refund, which the refusal names. */
  amountCents: z.int().min(1, aboveZero),
  reason: text(300),
  /** Names a tip. Left out, the refund is of the charge for the work. */
  paymentId: idSchema.optional(),
});
export type RefundOrder = z.infer<typeof refundOrderSchema>;

export const redoSchema = rescheduleOrderSchema.extend({
  /** Left out, all of the order's. */
  services: servicesSchema.optional(),
  /** The Mower gets the usual share of what those services cost the first time. */
  paysMower: z.boolean().optional(),
});
export type Redo = z.infer<typeof redoSchema>;

export const writeOffSchema = z.object({ reason: text(300) });

export const ratingSchema = z.object({ stars: z.int().min(1).max(5), comment: optionalText(1000) });
export type Rating = z.infer<typeof ratingSchema>;

export const tipSchema = z.object({
  amountCents: z
    .int()
    .min(1, aboveZero)
    .max(
      50_000,
      problem({ en: 'A tip can be $500 at most', es: 'La propina puede ser de $500 como máximo' }),
    ),
  paymentMethodId: idSchema,
});
export type Tip = z.infer<typeof tipSchema>;
