import { z } from 'zod';
import { pageOf } from '../fields.ts';
import {
  catalogSchema,
  priceRulesChangeSchema,
  priceRulesSchema,
  serviceChangeSchema,
  serviceInputSchema,
  serviceOrderSchema,
  serviceSchema,
} from '../service.ts';
import { setPriceChangeSchema, yardSchema } from '../yard.ts';
import { idParams, shortListQuery, type Routes } from './route.ts';

export const servicesRoutes = {
  'GET /catalog': {
    access: 'signedIn',
    summary: 'The services, retired ones too, their prices, the minimum and the largest lawn',
    replies: { 200: catalogSchema },
  },
  'GET /services': {
    access: 'signedIn',
    summary: "The services on offer, in the menu's order",
    query: shortListQuery,
    replies: { 200: pageOf(serviceSchema) },
  },
  'POST /services': {
    access: 'owner',
    summary: 'Add a service',
    body: serviceInputSchema,
    replies: { 201: serviceSchema },
  },
  'PATCH /services/:code': {
    access: 'owner',
    summary: 'Change, retire or bring back a service',
    params: z.object({ code: z.string().max(40) }),
    body: serviceChangeSchema,
    replies: { 200: serviceSchema },
  },
  'PUT /services/order': {
    access: 'owner',
    summary: "Set the menu's order",
    body: serviceOrderSchema,
    replies: { 200: catalogSchema },
  },
  'PATCH /price-rules': {
    access: 'owner',
    summary: "Set or clear a visit's minimum and the largest lawn for list prices",
    body: priceRulesChangeSchema,
    replies: { 200: priceRulesSchema },
  },
  'PUT /yards/:id/prices/set': {
    access: 'owner',
    summary: "Set or remove a yard's own price for a set of services",
    params: idParams,
    body: setPriceChangeSchema,
    replies: { 200: yardSchema },
  },
} as const satisfies Routes;
