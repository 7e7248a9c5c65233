import { z } from 'zod';
import { idSchema } from './fields.ts';

const receiptRowSchema = z.object({
  label: z.string(),
  note: z.string().optional(),
  /** Below zero for money that went back. */
  amountCents: z.int(),
  strong: z.boolean().optional(),
});
export type ReceiptRow = z.infer<typeof receiptRowSchema>;

/** Already worded, so that the screen, the email and the printed page cannot differ. */
const receiptSchema = z.object({
  orderId: idSchema,
  companyName: z.string(),
  heading: z.string(),
  /** The customer's name, then the yard's address. */
  billedTo: z.array(z.string()),
  /** The work, its totals, and then the money that moved. */
  sections: z.array(z.array(receiptRowSchema)),
  /** Charges and tips, less the refunds that have been made. */
  paidCents: z.int(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const printableReceiptSchema = receiptSchema.extend({ html: z.string(), text: z.string() });
export type PrintableReceipt = z.infer<typeof printableReceiptSchema>;
