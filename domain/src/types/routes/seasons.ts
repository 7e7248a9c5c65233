import { pageOf } from '../fields.ts';
import { planSchema, springPlanSchema } from '../plan.ts';
import {
  priceRiseSchema,
  raisedPlanSchema,
  raisedPlansQuerySchema,
  risePreviewSchema,
  riseQuerySchema,
  savedPriceRiseSchema,
} from '../priceRise.ts';
import { savedSeasonSchema, seasonPlansSchema, seasonSchema } from '../season.ts';
import type { Routes } from './route.ts';

export const seasonsRoutes = {
  'GET /season': {
    access: 'signedIn',
    summary: 'The part of the year in which plans have visits, or null for all of it',
    replies: { 200: savedSeasonSchema },
  },
  'PUT /season': {
    access: 'owner',
    summary: 'Set the season. Plans rest outside it',
    body: seasonSchema,
    replies: { 200: savedSeasonSchema },
  },
  'DELETE /season': {
    access: 'owner',
    summary: 'Work all year. Resting plans go on at once',
    replies: { 200: savedSeasonSchema },
  },
  'GET /season/plans': {
    access: ['agent'],
    summary: 'How many plans rest, and how many have opted out',
    replies: { 200: seasonPlansSchema },
  },
  'POST /plans/spring': {
    access: 'customer',
    summary: 'Out of season, sign up for a plan that begins when it opens. No card is held',
    body: springPlanSchema,
    replies: { 201: planSchema },
  },
  'GET /price-rise': {
    access: ['agent'],
    summary: 'The price rise that is to come, or else the last',
    replies: { 200: savedPriceRiseSchema },
  },
  'POST /price-rise': {
    access: 'owner',
    summary: 'Raise every price by a percentage from a date, in place of any rise that is to come',
    body: priceRiseSchema,
    replies: { 200: savedPriceRiseSchema },
  },
  'DELETE /price-rise': {
    access: 'owner',
    summary: 'Call off the rise that is to come',
    replies: { 200: savedPriceRiseSchema },
  },
  'GET /price-rise/preview': {
    access: 'owner',
    summary: 'What a rise would do to the price list and to plans',
    query: riseQuerySchema,
    replies: { 200: risePreviewSchema },
  },
  'GET /price-rise/plans': {
    access: 'owner',
    summary: "The plans that a rise would make dearer, by their customers' names",
    query: raisedPlansQuerySchema,
    replies: { 200: pageOf(raisedPlanSchema) },
  },
} as const satisfies Routes;
