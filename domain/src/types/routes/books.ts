import { z } from 'zod';
import { accountNamesSchema, markPaidSchema, payPeriodSchema, payStatementSchema } from '../books.ts';
import { idSchema } from '../fields.ts';
import { reportQuerySchema } from '../reports.ts';
import type { Routes } from './route.ts';

export const booksRoutes = {
  'GET /reports/transactions/csv': {
    access: 'owner',
    summary: 'Every charge, tip, refund, write-off and dispute in a range of days, as a CSV file',
    query: reportQuerySchema,
    replies: {},
  },
  'GET /reports/journal/csv': {
    access: 'owner',
    summary: "A balanced journal entry for each day, as a CSV file in QuickBooks' layout",
    query: reportQuerySchema,
    replies: {},
  },
  'GET /account-names': {
    access: 'owner',
    summary: "The names of the journal's accounts",
    replies: { 200: accountNamesSchema },
  },
  'PATCH /account-names': {
    access: 'owner',
    summary: "Rename some of the journal's accounts",
    body: accountNamesSchema.partial(),
    replies: { 200: accountNamesSchema },
  },
  'GET /office/export/orders': {
    access: 'owner',
    summary: 'Every order, or those after a number, as a CSV file',
    query: z.object({ after: z.coerce.number().int().min(0).max(2_000_000_000).default(0) }),
    replies: {},
  },
  'GET /pay-statements': {
    access: 'owner',
    summary: "Each Mower's statement for a pay period, which is last week if left out",
    query: reportQuerySchema,
    replies: { 200: payPeriodSchema },
  },
  'GET /pay-statements/csv': {
    access: 'owner',
    summary: "The lines of a pay period's statements, or of one Mower's, as a CSV file",
    query: reportQuerySchema.extend({ mowerId: idSchema.optional() }),
    replies: {},
  },
  'POST /pay-statements': {
    access: 'owner',
    summary: "Mark a Mower's statement as paid, after which it never changes",
    body: markPaidSchema,
    replies: { 201: payStatementSchema },
  },
} as const satisfies Routes;
