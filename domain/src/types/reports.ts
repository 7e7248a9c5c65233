import { z } from 'zod';
import { daySchema, idSchema } from './fields.ts';

/** Net figures can fall below zero, and a year's can pass what one amount may be. */
const sum = z.int();

const moneyFiguresSchema = z.object({
  /** Charged for work, before tax. */
  workCents: sum,
  taxCents: sum,
  tipCents: sum,
  refundedWorkCents: sum,
  refundedTaxCents: sum,
  refundedTipCents: sum,
  refunds: sum,
  /** Taken back by banks in lost disputes. */
  disputedWorkCents: sum,
  disputedTaxCents: sum,
  disputedTipCents: sum,
  /** The part of revenue that came from taxable services. */
  taxableCents: sum,
});
export type MoneyFigures = z.infer<typeof moneyFiguresSchema>;

const workFiguresSchema = z.object({
  jobs: sum,
  onTimeJobs: sum,
  /** Put off at least once, by weather or by a yard that could not be entered. */
  delayedJobs: sum,
  /** How many jobs were rated one star, two stars and so on. */
  ratings: z.array(sum).length(5),
  driveSeconds: sum,
  /** Only owners are sent pay and tips. */
  payCents: sum.optional(),
  /** Less those refunded or lost in a dispute. */
  netTipCents: sum.optional(),
});
export type WorkFigures = z.infer<typeof workFiguresSchema>;

const figuresSchema = moneyFiguresSchema.extend(workFiguresSchema.shape);

/** Left out, the report covers the 30 days that end today. */
export const reportQuerySchema = z.object({ from: daySchema, to: daySchema }).partial();
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const maxReportDays = 366;

export const reportSchema = z.object({
  from: daySchema,
  to: daySchema,
  today: daySchema,
  timeZone: z.string(),
  totals: figuresSchema,
  /** What one of `periods` spans. The first and last are cut to the report's dates. */
  grain: z.enum(['day', 'week', 'month']),
  periods: z.array(figuresSchema.extend({ from: daySchema, to: daySchema })),
  regions: z.array(moneyFiguresSchema.extend({ region: z.string() })),
  /** The ZIP is empty for an account that was deleted before ZIPs were kept. */
  postalCodes: z.array(moneyFiguresSchema.extend({ region: z.string(), postalCode: z.string() })),
  /** The Mower is null for jobs that an agent completed with nobody assigned. */
  mowers: z.array(workFiguresSchema.extend({ mowerId: idSchema.nullable(), name: z.string().nullable() })),
});
export type Report = z.infer<typeof reportSchema>;

export const reportNameSchema = z.enum([
  'revenue',
  'refunds',
  'tax',
  'tax-by-zip',
  'on-time',
  'ratings',
  'driving',
  'pay',
]);
export type ReportName = z.infer<typeof reportNameSchema>;
