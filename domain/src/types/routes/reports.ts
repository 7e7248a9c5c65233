import { z } from 'zod';
import { earningsDetailSchema, earningsWeekSchema } from '../earnings.ts';
import { daySchema, idSchema, pageOf, pageQuerySchema } from '../fields.ts';
import { reportNameSchema, reportQuerySchema, reportSchema } from '../reports.ts';
import type { Routes } from './route.ts';

export const reportsRoutes = {
  'GET /reports': {
    access: ['agent'],
    summary: "Every report's figures for a range of days in the company's time zone",
    query: reportQuerySchema,
    replies: { 200: reportSchema },
  },
  'GET /reports/:name/csv': {
    access: 'owner',
    summary: 'One report as a CSV file',
    params: z.object({ name: reportNameSchema }),
    query: reportQuerySchema,
    replies: {},
  },
  'GET /reports/redos': {
    access: ['agent'],
    summary: 'How many return visits were booked, by the Mower whose job was done again',
    query: reportQuerySchema.required(),
    replies: {
      200: z.object({
        mowers: z.array(
          z.object({ mowerId: idSchema.nullable(), name: z.string().nullable(), redos: z.int() }),
        ),
      }),
    },
  },
  'GET /earnings': {
    access: ['mower'],
    summary: "The Mower's jobs, pay and tips by week, newest first",
    query: pageQuerySchema,
    replies: { 200: pageOf(earningsWeekSchema) },
  },
  'GET /earnings/:day': {
    access: ['mower'],
    summary: 'Each job and tip of the week that holds that day',
    params: z.object({ day: daySchema }),
    replies: { 200: earningsDetailSchema },
  },
} as const satisfies Routes;
