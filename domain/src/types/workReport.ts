import { z } from 'zod';
import { centsSchema, daySchema, idSchema, instantSchema, listOf, optionalText } from './fields.ts';
import { mostServices, serviceCodeSchema } from './price.ts';

/** Looser than Complete's limits, since a draft is sent as it was left. */
export const reportTextLength = 2000;

/** What a Mower noted on the phone and could not send with Complete. */
export const reportWorkSchema = z.object({
  /** As the phone had them, so that the server can tell whether the job has moved since. */
  rescheduleCount: z.int().min(0),
  /** Left out, these are only notes, and complete nothing. */
  done: z
    .object({
      at: z.iso.datetime({ offset: true }),
      serviceByDate: daySchema,
      plannedDate: daySchema.nullable(),
    })
    .optional(),
  seenTotalCents: centsSchema.optional(),
  note: optionalText(reportTextLength),
  gateClosed: z.boolean().optional(),
  undone: listOf(
    mostServices,
    z.array(z.object({ serviceCode: serviceCodeSchema, reason: optionalText(reportTextLength) })),
  ).optional(),
});
export type ReportWork = z.infer<typeof reportWorkSchema>;

/** `added` to an order that it did not complete, or `with_office` for an agent to decide. */
export const workOutcomeSchema = z.enum(['completed', 'added', 'with_office']);

export const workReceiptSchema = z.object({ outcome: workOutcomeSchema });
export type WorkReceipt = z.infer<typeof workReceiptSchema>;

export const workReportSchema = workReceiptSchema.extend({
  id: idSchema,
  mowerId: idSchema,
  mowerName: z.string(),
  /** The time that counts. Null for notes alone. */
  doneAt: instantSchema.nullable(),
  note: z.string().nullable(),
  gateClosed: z.boolean().nullable(),
  undone: z.array(z.object({ serviceCode: serviceCodeSchema, reason: z.string() })),
  receivedAt: instantSchema,
});
export type WorkReport = z.infer<typeof workReportSchema>;

export const acceptWorkSchema = z.object({ reportId: idSchema });
export type AcceptWork = z.infer<typeof acceptWorkSchema>;
