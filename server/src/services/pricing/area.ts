import { companyChangeSchema, companyInputSchema, companySchema } from '@lawn/domain/types/company';
import { pageOf } from '@lawn/domain/types/fields';
import {
  priceChangeSchema,
  savedTaxRateSchema,
  savedZipsSchema,
  servedZipsEditSchema,
  servicePriceSchema,
  setServicePriceSchema,
  taxPlaceSchema,
  taxRateSchema,
} from '@lawn/domain/types/price';
import { z } from 'zod';
import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { readCompany } from '../http/readCompany.ts';
import { pageOfShortList, shortListQuery } from '../http/shortList.ts';
import { setCompany } from './company.ts';
import { listPrices, setPrice } from './prices.ts';
import { readServedZips, setServedZips } from './servedZips.ts';
import { listTaxRates, removeTaxRate, setTaxRate } from './taxRates.ts';

function priceRoutes(api: Api, deps: Deps) {
  api.get(
    '/prices',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'The price of each service and lawn size',
        querystring: shortListQuery,
        response: { 200: pageOf(servicePriceSchema) },
      },
    },
    async ({ query }) => pageOfShortList(await listPrices(deps.db), query),
  );
  api.put(
    '/prices',
    {
      config: { access: ['agent'] },
      schema: {
        summary: 'Set one price',
        body: setServicePriceSchema,
        response: { 200: servicePriceSchema },
      },
    },
    ({ caller, body }) => setPrice(deps, caller, body),
  );
  api.patch(
    '/prices',
    {
      config: { access: ['agent'] },
      schema: {
        summary: 'Change part of one price',
        body: priceChangeSchema,
        response: { 200: servicePriceSchema },
      },
    },
    ({ caller, body }) => setPrice(deps, caller, body),
  );
}

function taxRoutes(api: Api, deps: Deps) {
  api.get(
    '/tax-rates',
    {
      config: { access: ['agent'] },
      schema: {
        summary: 'The tax rates',
        querystring: shortListQuery,
        response: { 200: pageOf(savedTaxRateSchema) },
      },
    },
    ({ query }) => listTaxRates(deps.db, query),
  );
  api.put(
    '/tax-rates',
    {
      config: { access: ['agent'] },
      schema: {
        summary: 'Set the tax rate of a state or a ZIP',
        body: taxRateSchema,
        response: { 200: savedTaxRateSchema },
      },
    },
    ({ caller, body }) => setTaxRate(deps, caller, body),
  );
  api.delete(
    '/tax-rates',
    {
      config: { access: ['agent'] },
      schema: {
        summary: 'Remove the tax rate of a state or a ZIP',
        querystring: taxPlaceSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, query }, reply) => {
      await removeTaxRate(deps, caller, query);
      return reply.code(204).send();
    },
  );
}

function companyRoutes(api: Api, deps: Deps) {
  api.get(
    '/served-zips',
    {
      config: { access: ['agent'] },
      schema: { summary: 'The ZIPs that are served', response: { 200: savedZipsSchema } },
    },
    () => readServedZips(deps.db),
  );
  api.put(
    '/served-zips',
    {
      config: { access: ['agent'] },
      schema: {
        summary: 'Replace the ZIPs that are served, or with `previous` apply only the difference',
        body: servedZipsEditSchema,
        response: { 200: savedZipsSchema },
      },
    },
    ({ caller, body }) => setServedZips(deps, caller, body),
  );
  api.get(
    '/company',
    {
      config: { access: 'signedIn' },
      schema: { summary: "The company's details", response: { 200: companySchema } },
    },
    () => readCompany(deps.db),
  );
  api.put(
    '/company',
    {
      config: { access: ['agent'] },
      schema: {
        summary: "Set the company's details",
        body: companyInputSchema,
        response: { 200: companySchema },
      },
    },
    ({ caller, body }) => setCompany(deps, caller, body),
  );
  api.patch(
    '/company',
    {
      config: { access: ['agent'] },
      schema: {
        summary: "Change some of the company's details",
        body: companyChangeSchema,
        response: { 200: companySchema },
      },
    },
    ({ caller, body }) => setCompany(deps, caller, body),
  );
}

export const pricingArea: Area = {
  routes(api, deps) {
    priceRoutes(api, deps);
    taxRoutes(api, deps);
    companyRoutes(api, deps);
  },
};
