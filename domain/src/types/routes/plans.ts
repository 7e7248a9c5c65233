import { z } from 'zod';
import { pageOf, pageQuerySchema } from '../fields.ts';
import {
  changePlanSchema,
  createPlanSchema,
  pausePlanSchema,
  planSchema,
  resumePlanSchema,
  skipVisitSchema,
} from '../plan.ts';
import { idParams, type Routes } from './route.ts';

export const plansRoutes = {
  'GET /plans': {
    access: 'customer',
    summary: 'Repeat plans, newest first',
    query: pageQuerySchema,
    replies: { 200: pageOf(planSchema) },
  },
  'POST /plans': {
    access: 'customer',
    summary: 'Start a plan, and book its first visit',
    body: createPlanSchema,
    replies: { 201: planSchema },
  },
  'GET /plans/:id': {
    access: 'customer',
    summary: 'One plan, with its coming visits',
    params: idParams,
    replies: { 200: planSchema },
  },
  'PATCH /plans/:id': {
    access: 'customer',
    summary: 'Change services, card, rhythm, weekday or resting, or agree to a new total',
    params: idParams,
    body: changePlanSchema,
    replies: { 200: planSchema },
  },
  'POST /plans/:id/resume': {
    access: 'customer',
    summary: 'Resume a paused plan, or start an imported one',
    params: idParams,
    body: resumePlanSchema,
    replies: { 200: planSchema },
  },
  'POST /plans/:id/skip': {
    access: 'customer',
    summary: 'Skip the visit that is due by a date, or else the next that has not started',
    params: idParams,
    body: skipVisitSchema,
    replies: { 200: planSchema },
  },
  'POST /plans/:id/pause': {
    access: 'customer',
    summary: 'Cancel the unstarted visits, and book no more until resumed or until a date',
    params: idParams,
    body: pausePlanSchema,
    replies: { 200: planSchema },
  },
  'POST /plans/:id/end': {
    access: 'customer',
    summary: 'Cancel the unstarted visits, and end the plan',
    params: idParams,
    body: z.object({}),
    replies: { 200: planSchema },
  },
} as const satisfies Routes;
