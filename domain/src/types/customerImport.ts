import { z } from 'zod';
import { addressInputSchema } from './address.ts';
import {
  daySchema,
  emailSchema,
  idSchema,
  instantSchema,
  listOf,
  phoneSchema,
  text,
  weekdaysSchema,
} from './fields.ts';
import { chosenMeaningsSchema, importColumnSchema } from './importColumns.ts';
import { officeNotesSchema } from './officeNotes.ts';
import { createPlanSchema } from './plan.ts';
import { mostServices, priceCentsSchema, servicesSchema, sizeTierSchema } from './price.ts';
import { lawnSqFtSchema } from './service.ts';
import { nameSchema } from './user.ts';
import { languageSchema } from './wording.ts';

export const mostImportRows = 20_000;
export const mostImportBytes = 15_000_000;
export const mostGateNoteCharacters = 300;

/** Rows are saved a batch at a time, so that each request is short and a large file shows its progress. */
export const importBatchRows = 250;

/** How a file's bytes stand for letters. Excel's plain CSV on Windows is the second, and nothing in the file says so. */
export const importEncodingSchema = z.enum(['utf-8', 'windows-1252']);

export const importOptionsSchema = z.object({
  encoding: importEncodingSchema.default('utf-8'),
  /** For yards that give none. */
  size: sizeTierSchema.optional(),
  columns: chosenMeaningsSchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** What one visit with exactly these services costs before tax. */
const visitPriceSchema = z.object({ services: servicesSchema, priceCents: priceCentsSchema });
export type VisitPrice = z.infer<typeof visitPriceSchema>;

/** A customer with one yard, or with none, as a file's row was understood. */
export const importRowSchema = z.object({
  /** As a spreadsheet numbers it. A row with two addresses is read as two, of one number. */
  row: z.int().min(1),
  name: nameSchema,
  email: emailSchema.nullable(),
  phone: phoneSchema.nullable(),
  language: languageSchema.default('en'),
  officeNotes: officeNotesSchema.default(''),
  /** A yard needs both its address and its size. */
  address: addressInputSchema.nullable(),
  sizeTier: sizeTierSchema.nullable(),
  isSizeGuessed: z.boolean().default(false),
  gateNotes: text(mostGateNoteCharacters).or(z.literal('')),
  hasDog: z.boolean().default(false),
  avoidWeekdays: weekdaysSchema.refine((weekdays) => weekdays.length < 7).default([]),
  services: servicesSchema.nullable(),
  everyWeeks: createPlanSchema.shape.everyWeeks.nullable(),
  nextDate: daySchema.nullable(),
  /** For one visit with those services, before tax. */
  priceCents: priceCentsSchema.nullable(),
  otherPrices: listOf(mostServices, z.array(visitPriceSchema)).default([]),

  /** An agent has said that the yard is in this state, whatever its ZIP. */
  isStateOverruled: z.boolean().optional(),
  confirmedSizeTier: sizeTierSchema.optional(),
  largerThanSqFt: lawnSqFtSchema.optional(),
  /** Which of its yard's plans this is. Only a row that says so gives a lawn a second one. */
  planNumber: z.int().min(2).max(99).optional(),
  preferredWeekday: z.int().min(0).max(6).optional(),
  isAllYear: z.boolean().optional(),
  isPaused: z.boolean().optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** A row with an error is left out. A note says what was repaired or skipped. */
const importRemarkSchema = z.object({
  row: z.int(),
  kind: z.enum(['error', 'note']),
  /** The note is of something that could not be saved in its place, and went to the office's notes. */
  isSetAside: z.boolean().optional(),
  message: z.string(),
});
export type ImportRemark = z.infer<typeof importRemarkSchema>;

// prettier-ignore
export const changeableFields = [
  'name', 'email', 'phone', 'officeNotes', 'address', 'sizeTier', 'gateNotes', 'services', 'everyWeeks', 'nextDate',
  'priceCents',
] as const;
export type ChangeableField = (typeof changeableFields)[number];

/** A row that is already here, and now says something else. */
export type ImportChange = { fields: ChangeableField[]; here: ImportRow; inFile: ImportRow };

const importCountsSchema = z.object({
  customers: z.int(),
  yards: z.int(),
  plans: z.int(),
  /** Rows that add nothing. */
  alreadyHere: z.int(),
  /** Rows whose changes were taken. */
  changed: z.int(),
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
  /** To send with each batch of these rows. */
  importId: idSchema,
  columns: z.array(importColumnSchema),
  /** Why no row can be read until a column is corrected. */
  columnProblem: z.string().nullable(),
  /** Yards that give no size, whether or not a default was sent. */
  sizelessYards: z.int(),
  rows: z.array(z.custom<ImportRow>()),
  changes: z.array(z.custom<ImportChange>()),
  /** Some rows were left out for letters that another encoding may read. */
  hasUnreadLetters: z.boolean(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importBatchSchema = z.object({
  rows: listOf(importBatchRows, z.array(importRowSchema).min(1)),
  invite: z.boolean().default(false),
  /** The numbers of the rows whose changed values replace what is here. */
  takeChanges: listOf(importBatchRows, z.array(z.int())).default([]),
  /** The same for all batches of a file, so that they can be undone together. */
  importId: idSchema.optional(),
  fileName: text(255).optional(),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;

export const pastImportSchema = importCountsSchema
  .pick({ customers: true, yards: true, plans: true })
  .extend({
    id: idSchema,
    fileName: z.string(),
    createdAt: instantSchema,
    undoneAt: instantSchema.nullable(),
  });
export type PastImport = z.infer<typeof pastImportSchema>;

/** One call undoes a few customers. `kept` is known once it is done: those who have done something since. */
export const undoStepSchema = z.object({ undone: z.int(), isDone: z.boolean(), kept: z.int() });

/** Counts of the customers whose plans were imported. */
export const moveInSchema = z.object({
  customers: z.int(),
  invited: z.int(),
  signedIn: z.int(),
  started: z.int(),
  toInvite: z.int(),
  toPhone: z.int(),
});
export type MoveIn = z.infer<typeof moveInSchema>;

export const customerToPhoneSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  reason: z.enum(['noEmail', 'noAnswer', 'notStarted']),
  /** The earliest of their waiting plans' dates. */
  nextDate: daySchema,
});
export type CustomerToPhone = z.infer<typeof customerToPhoneSchema>;
