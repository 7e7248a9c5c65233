import { z } from 'zod';
import { addressInputSchema } from './address.ts';
import { daySchema, emailSchema, listOf, phoneSchema } from './fields.ts';
import { createPlanSchema } from './plan.ts';
import { priceCentsSchema, servicesSchema, sizeTierSchema } from './price.ts';
import { nameSchema } from './user.ts';

export const mostImportRows = 20_000;
export const mostImportBytes = 15_000_000;

/** Rows are saved a few at a time, so that each request is short and a large file shows its progress. */
export const importBatchRows = 25;

/** How a file's bytes stand for letters. Excel's plain CSV on Windows is the second, and nothing in the file says so. */
export const importEncodingSchema = z.enum(['utf-8', 'windows-1252']);
export type ImportEncoding = z.infer<typeof importEncodingSchema>;

/** One row of a customer file, as it was understood. */
export const importRowSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int().min(1),
  name: nameSchema,
  email: emailSchema.nullable(),
  phone: phoneSchema.nullable(),
  address: addressInputSchema,
  sizeTier: sizeTierSchema,
  gateNotes: z.string().max(300),
  services: servicesSchema.nullable(),
  everyWeeks: createPlanSchema.shape.everyWeeks.nullable(),
  nextDate: daySchema.nullable(),
  /** For one visit with those services, before tax. */
  priceCents: priceCentsSchema.nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** A row with an error is left out. A note says what was repaired or skipped. */
const importRemarkSchema = z.object({
  row: z.int(),
  kind: z.enum(['error', 'note']),
  message: z.string(),
});
export type ImportRemark = z.infer<typeof importRemarkSchema>;

/** What rows add. A row that is already here adds nothing, and changes nothing. */
const importCountsSchema = z.object({
  customers: z.int(),
  yards: z.int(),
  plans: z.int(),
  alreadyHere: z.int(),
  /** In a preview, how many could be invited. */
  invitations: z.int(),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

export const importResultSchema = z.object({
  counts: importCountsSchema,
  remarks: z.array(importRemarkSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importPreviewSchema = importResultSchema.extend({
  rows: z.array(z.custom<ImportRow>()),
  /** Some rows were left out for letters that another encoding may read. */
  hasUnreadLetters: z.boolean(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importBatchSchema = z.object({
  rows: listOf(importBatchRows, z.array(importRowSchema).min(1)),
  invite: z.boolean().default(false),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;
