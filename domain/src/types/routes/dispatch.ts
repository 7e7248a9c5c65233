import {
  assignOrderSchema,
  boardSchema,
  dayQuerySchema,
  forecastSchema,
  moveOptionsSchema,
  mowerRouteSchema,
  rainOutSchema,
  rainOutSummarySchema,
  replanSchema,
} from '../dispatch.ts';
import { orderDetailSchema } from '../order.ts';
import { availabilityQuerySchema, availabilitySchema } from '../workdays.ts';
import { idParams, noContent, type Routes } from './route.ts';

const dayParams = dayQuerySchema.required();

export const dispatchRoutes = {
  'GET /route': {
    access: ['mower'],
    summary: "One day of the Mower's stops, in driving order",
    query: dayQuerySchema,
    replies: { 200: mowerRouteSchema },
  },
  'GET /yards/:id/availability': {
    access: 'customer',
    summary: 'The days on which a Mower could come to a yard',
    params: idParams,
    query: availabilityQuerySchema,
    replies: { 200: availabilitySchema },
  },
  'GET /board': {
    access: ['agent'],
    summary: "One day's routes",
    query: dayQuerySchema,
    replies: { 200: boardSchema },
  },
  'GET /orders/:id/move-options': {
    access: ['agent'],
    summary: 'Who has room for a job, and when',
    params: idParams,
    replies: { 200: moveOptionsSchema },
  },
  'POST /orders/:id/assign': {
    access: ['agent'],
    summary: 'Give a job to a Mower, and perhaps a day',
    params: idParams,
    body: assignOrderSchema,
    replies: { 200: orderDetailSchema },
  },
  'GET /replan': {
    access: ['agent'],
    summary: "A replan's progress, and what the last one saved",
    replies: { 200: replanSchema },
  },
  'POST /replan': {
    access: ['agent'],
    summary: 'Plan the coming days afresh, in the background',
    replies: { 202: replanSchema },
  },
  'GET /rain-outs/:day': {
    access: ['agent'],
    summary: 'What raining out a day would do',
    params: dayParams,
    replies: { 200: rainOutSummarySchema },
  },
  'POST /rain-outs/:day': {
    access: ['agent'],
    summary: 'Rain out a day',
    params: dayParams,
    body: rainOutSchema,
    replies: { 200: rainOutSummarySchema },
  },
  'DELETE /rain-outs/:day': {
    access: ['agent'],
    summary: 'Open a rained-out day for work again',
    params: dayParams,
    replies: noContent,
  },
  'GET /yards/:id/forecast': {
    access: 'customer',
    summary: 'The chance of rain at a yard, as last fetched',
    params: idParams,
    replies: { 200: forecastSchema },
  },
} as const satisfies Routes;
