import { z } from 'zod';
import { daySchema, idSchema, instantSchema, text } from './fields.ts';

const accountName = text(100);

/** What the bookkeeper calls each account that the journal posts to. */
export const accountNamesSchema = z.object({
  processor: accountName,
  sales: accountName,
  tax: accountName,
  tips: accountName,
  refunds: accountName,
  disputes: accountName,
});
export type AccountNames = z.infer<typeof accountNamesSchema>;
export type Account = keyof AccountNames;

export const maxPayPeriodDays = 31;

export const payLineKindSchema = z.enum(['job', 'pay_change', 'tip', 'tip_returned']);

export const payStatementSchema = z.object({
  mowerId: idSchema,
  name: z.string(),
  from: daySchema,
  to: daySchema,
  jobs: z.int(),
  minutesWorked: z.int(),
  payCents: z.int(),
  /** Less those that were refunded or lost in a dispute. */
  tipCents: z.int(),
  /** Work and changes from periods that were paid before these were known. */
  carriedOverCents: z.int(),
  totalCents: z.int(),
  paidAt: instantSchema.nullable(),
});
export type PayStatement = z.infer<typeof payStatementSchema>;

export const payPeriodSchema = z.object({
  from: daySchema,
  to: daySchema,
  today: daySchema,
  statements: z.array(payStatementSchema),
});
export type PayPeriod = z.infer<typeof payPeriodSchema>;

export const markPaidSchema = z.object({
  mowerId: idSchema,
  from: daySchema,
  to: daySchema,
  expectedTotalCents: z.int(),
});
export type MarkPaid = z.infer<typeof markPaidSchema>;
