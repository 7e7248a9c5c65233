import { daySchema } from '../fields.ts';
import {
  arrivalSchema,
  expectedLoadSchema,
  offRoadSchema,
  setYardMinutesSchema,
  stopOrderSchema,
  yardMinutesSchema,
  yardProfitPageSchema,
  yardProfitQuerySchema,
} from '../roads.ts';
import { idParams, noContent, type Routes } from './route.ts';

const mowerDayParams = idParams.extend({ day: daySchema });

export const roadsRoutes = {
  'GET /office/off-road': {
    access: ['agent'],
    summary: 'The yards and bases that the road map does not reach',
    replies: { 200: offRoadSchema },
  },
  'GET /office/expected-load': {
    access: ['agent'],
    summary: 'Booked jobs and plan visits still to be booked, by day, for four weeks',
    replies: { 200: expectedLoadSchema },
  },
  'PUT /mowers/:id/stop-order/:day': {
    access: ['agent'],
    summary: "Fix the order of a Mower's unstarted stops on a day",
    params: mowerDayParams,
    body: stopOrderSchema,
    replies: noContent,
  },
  'DELETE /mowers/:id/stop-order/:day': {
    access: ['agent'],
    summary: 'Leave the order of those stops to planning again',
    params: mowerDayParams,
    replies: noContent,
  },
  'GET /orders/:id/arrival': {
    access: ['homeowner', 'agent'],
    summary: 'On the day, how many stops come first, or how many minutes away the Mower is',
    params: idParams,
    replies: { 200: arrivalSchema },
  },
  'GET /yards/:id/minutes': {
    access: ['agent'],
    summary: "How long a yard's usual visit takes",
    params: idParams,
    replies: { 200: yardMinutesSchema },
  },
  'PUT /yards/:id/minutes': {
    access: ['agent'],
    summary: "Set the minutes to plan for a yard's usual visit, in place of the learned ones",
    params: idParams,
    body: setYardMinutesSchema,
    replies: { 200: yardMinutesSchema },
  },
  'GET /reports/yard-profit': {
    access: 'owner',
    summary: "Each yard's takings an hour, worst first, with the price that would reach a target",
    query: yardProfitQuerySchema,
    replies: { 200: yardProfitPageSchema },
  },
} as const satisfies Routes;
