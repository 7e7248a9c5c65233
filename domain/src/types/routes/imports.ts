import { z } from 'zod';
import {
  customerToPhoneSchema,
  importBatchSchema,
  importOptionsSchema,
  importPreviewSchema,
  importResultSchema,
  moveInSchema,
  pastImportSchema,
  undoStepSchema,
} from '../customerImport.ts';
import { pageOf, pageQuerySchema } from '../fields.ts';
import { sizeTierSchema } from '../price.ts';
import { idParams, noContent, type Routes } from './route.ts';

export const importsRoutes = {
  'POST /office/import/preview': {
    access: 'owner',
    summary: 'Read the CSV or .xlsx file that is the body, and save nothing',
    query: importOptionsSchema,
    takesFile: true,
    replies: { 200: importPreviewSchema },
  },
  'POST /office/import': {
    access: 'owner',
    summary: "Save some of a preview's rows",
    body: importBatchSchema,
    replies: { 200: importResultSchema },
  },
  'GET /office/imports': {
    access: 'owner',
    summary: 'Past imports, newest first',
    query: pageQuerySchema,
    replies: { 200: pageOf(pastImportSchema) },
  },
  'POST /office/imports/:id/undo': {
    access: 'owner',
    summary:
      'Remove what an import added for a few customers who have done nothing since. Repeat until it is done',
    params: idParams,
    replies: { 200: undoStepSchema },
  },
  'GET /office/move-in': {
    access: ['agent'],
    summary: 'How many customers with imported plans are invited, signed in and started',
    replies: { 200: moveInSchema },
  },
  'GET /office/move-in/to-phone': {
    access: ['agent'],
    summary: 'Those whom mail has not brought to start their plans, the soonest due first',
    query: pageQuerySchema,
    replies: { 200: pageOf(customerToPhoneSchema) },
  },
  'POST /office/move-in/invite': {
    access: ['agent'],
    summary:
      'Invite a batch of those whose plans wait and who have had no invitation. Repeat until it invites none',
    replies: { 200: z.object({ invited: z.int() }) },
  },
  'GET /office/export/customers': {
    access: 'owner',
    summary: 'Customers, yards and plans, as a CSV file that the import reads back',
    replies: {},
  },
  'PUT /orders/:id/lawn-size': {
    access: ['mower'],
    summary: 'Confirm or correct a size that an import guessed, for the visits after this one',
    params: idParams,
    body: z.object({ sizeTier: sizeTierSchema }),
    replies: noContent,
  },
} as const satisfies Routes;
