import { addressInputSchema, mapTilesSchema } from '@lawn/domain/types/address';
import { pageOf } from '@lawn/domain/types/fields';
import {
  geocodedSchema,
  ownPricesChangeSchema,
  ownPricesSchema,
  yardInputSchema,
  yardSchema,
} from '@lawn/domain/types/yard';
import type { Area } from '../../types/area.ts';
import { found } from '../http/failures.ts';
import { pageOfShortList, shortListQuery } from '../http/shortList.ts';
import { idParams } from '../http/validation.ts';
import { addYard } from './addYard.ts';
import { sweepUncheckedZips } from './checkZip.ts';
import { geocode } from './geocode.ts';
import { changeOwnPrices, setOwnPrices } from './setOwnPrices.ts';
import { sweepUnplacedYards } from './sweepUnplacedYards.ts';
import { listYards } from './yardViews.ts';

export const yardsArea: Area = {
  routes(api, deps) {
    api.get(
      '/yards',
      {
        config: { access: 'customer' },
        schema: {
          summary: "The customer's yards",
          querystring: shortListQuery,
          response: { 200: pageOf(yardSchema) },
        },
      },
      async ({ caller, query }) => pageOfShortList(await listYards(deps.db, caller.customerId), query),
    );
    api.get(
      '/yards/:id',
      {
        config: { access: 'customer' },
        schema: { summary: 'One yard', params: idParams, response: { 200: yardSchema } },
      },
      async ({ caller, params }) =>
        found((await listYards(deps.db, caller.customerId)).find((yard) => yard.id === params.id)),
    );
    api.post(
      '/yards',
      {
        config: { access: 'customer' },
        schema: { summary: 'Add a yard', body: yardInputSchema, response: { 201: yardSchema } },
      },
      async ({ caller, body }, reply) => reply.code(201).send(await addYard(deps, caller, body)),
    );
    api.put(
      '/yards/:id/prices',
      {
        config: { access: ['agent'] },
        schema: {
          summary: "Replace a yard's own prices",
          params: idParams,
          body: ownPricesSchema,
          response: { 200: yardSchema },
        },
      },
      ({ caller, params, body }) => setOwnPrices(deps, caller, params.id, body.ownPrices),
    );
    api.patch(
      '/yards/:id/prices',
      {
        config: { access: ['agent'] },
        schema: {
          summary: "Change some of a yard's own prices",
          params: idParams,
          body: ownPricesChangeSchema,
          response: { 200: yardSchema },
        },
      },
      ({ caller, params, body }) => changeOwnPrices(deps, caller, params.id, body),
    );
    api.get(
      '/map-tiles',
      {
        config: { access: 'signedIn' },
        schema: { summary: "Where the web map's tiles come from", response: { 200: mapTilesSchema } },
      },
      async () => ({ tiles: deps.settings.mapTiles }),
    );
    // A POST, so that the address stays out of access logs.
    api.post(
      '/geocode',
      {
        config: { access: ['homeowner', 'agent'] },
        schema: {
          summary: 'Find the pin of an address',
          body: addressInputSchema,
          response: { 200: geocodedSchema },
        },
      },
      ({ caller, body }) => geocode(deps, caller, { ...body, line2: null }),
    );
  },
  sweeps: [sweepUnplacedYards, sweepUncheckedZips],
};
