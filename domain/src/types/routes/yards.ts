import { addressInputSchema, mapTilesSchema } from '../address.ts';
import { pageOf } from '../fields.ts';
import {
  geocodedSchema,
  ownPricesChangeSchema,
  ownPricesSchema,
  yardInputSchema,
  yardSchema,
} from '../yard.ts';
import { idParams, shortListQuery, type Routes } from './route.ts';

export const yardsRoutes = {
  'GET /yards': {
    access: 'customer',
    summary: "The customer's yards",
    query: shortListQuery,
    replies: { 200: pageOf(yardSchema) },
  },
  'GET /yards/:id': {
    access: 'customer',
    summary: 'One yard',
    params: idParams,
    replies: { 200: yardSchema },
  },
  'POST /yards': {
    access: 'customer',
    summary: 'Add a yard',
    body: yardInputSchema,
    replies: { 201: yardSchema },
  },
  'PUT /yards/:id/prices': {
    access: 'owner',
    summary: "Replace a yard's own prices",
    params: idParams,
    body: ownPricesSchema,
    replies: { 200: yardSchema },
  },
  'PATCH /yards/:id/prices': {
    access: 'owner',
    summary: "Change some of a yard's own prices",
    params: idParams,
    body: ownPricesChangeSchema,
    replies: { 200: yardSchema },
  },
  'GET /map-tiles': {
    access: 'signedIn',
    summary: "Where the web map's tiles come from",
    replies: { 200: mapTilesSchema },
  },
  'POST /geocode': {
    access: ['homeowner', 'agent'],
    summary: 'Find the pin of an address',
    body: addressInputSchema,
    replies: { 200: geocodedSchema },
  },
} as const satisfies Routes;
