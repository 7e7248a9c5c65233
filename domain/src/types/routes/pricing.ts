import { companyChangeSchema, companyInputSchema, companySchema } from '../company.ts';
import { companyRulesSchema } from '../companyRules.ts';
import { pageOf } from '../fields.ts';
import {
  priceChangeSchema,
  savedTaxRateSchema,
  savedZipsSchema,
  servedZipsEditSchema,
  servicePriceSchema,
  setServicePriceSchema,
  taxPlaceSchema,
  taxRateSchema,
} from '../price.ts';
import { noContent, shortListQuery, type Routes } from './route.ts';

export const pricingRoutes = {
  'GET /prices': {
    access: 'signedIn',
    summary: 'The price of each service and lawn size',
    query: shortListQuery,
    replies: { 200: pageOf(servicePriceSchema) },
  },
  'PUT /prices': {
    access: 'owner',
    summary: 'Set one price',
    body: setServicePriceSchema,
    replies: { 200: servicePriceSchema },
  },
  'PATCH /prices': {
    access: 'owner',
    summary: 'Change part of one price',
    body: priceChangeSchema,
    replies: { 200: servicePriceSchema },
  },
  'GET /tax-rates': {
    access: ['agent'],
    summary: 'The tax rates',
    query: shortListQuery,
    replies: { 200: pageOf(savedTaxRateSchema) },
  },
  'PUT /tax-rates': {
    access: 'owner',
    summary: 'Set the tax rate of a state or a ZIP',
    body: taxRateSchema,
    replies: { 200: savedTaxRateSchema },
  },
  'DELETE /tax-rates': {
    access: 'owner',
    summary: 'Remove the tax rate of a state or a ZIP',
    query: taxPlaceSchema,
    replies: noContent,
  },
  'GET /served-zips': {
    access: ['agent'],
    summary: 'The ZIPs that are served',
    replies: { 200: savedZipsSchema },
  },
  'PUT /served-zips': {
    access: 'owner',
    summary: 'Replace the ZIPs that are served, or with `previous` apply only the difference',
    body: servedZipsEditSchema,
    replies: { 200: savedZipsSchema },
  },
  'GET /company': { access: 'signedIn', summary: "The company's details", replies: { 200: companySchema } },
  'GET /company/rules': {
    access: ['mower', 'agent'],
    summary: 'The rules for overgrown grass, quotes and short notice',
    replies: { 200: companyRulesSchema },
  },
  'PATCH /company/rules': {
    access: 'owner',
    summary: 'Change some of those rules',
    body: companyRulesSchema.partial(),
    replies: { 200: companyRulesSchema },
  },
  'PUT /company': {
    access: 'owner',
    summary: "Set the company's details",
    body: companyInputSchema,
    replies: { 200: companySchema },
  },
  'PATCH /company': {
    access: 'owner',
    summary: "Change some of the company's details",
    body: companyChangeSchema,
    replies: { 200: companySchema },
  },
} as const satisfies Routes;
