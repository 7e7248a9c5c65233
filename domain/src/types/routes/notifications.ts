import { z } from 'zod';
import { pageOf, pageQuerySchema } from '../fields.ts';
import { phoneCallSchema } from '../phoneCall.ts';
import { printableReceiptSchema } from '../receipt.ts';
import { idParams, noContent, type Routes } from './route.ts';

export const notificationsRoutes = {
  'GET /orders/:id/receipt': {
    access: ['homeowner', 'agent'],
    summary: "A completed order's receipt, with a page to print",
    params: idParams,
    replies: { 200: printableReceiptSchema },
  },
  'GET /phone-calls': {
    access: ['agent'],
    summary: 'What to tell customers who have no email, oldest first',
    query: pageQuerySchema,
    replies: { 200: pageOf(phoneCallSchema) },
  },
  'GET /phone-calls/count': {
    access: ['agent'],
    summary: 'How many calls are waiting',
    replies: { 200: z.object({ count: z.int() }) },
  },
  'POST /phone-calls/:id/done': {
    access: ['agent'],
    summary: 'Take a call off the list',
    params: idParams,
    replies: noContent,
  },
} as const satisfies Routes;
