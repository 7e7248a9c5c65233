import { pageOf, pageQuerySchema } from '@lawn/domain/types/fields';
import {
  customerChangeSchema,
  customerListItemSchema,
  customerSchema,
  customerSearchSchema,
  newCustomerSchema,
  unplacedYardSchema,
} from '@lawn/domain/types/office';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { idParams } from '../http/validation.ts';
import { agentsOnly as config } from './agentsOnly.ts';
import { addCustomer, changeCustomer, inviteCustomer } from './customerChanges.ts';
import { readCustomer } from './readCustomer.ts';
import { searchCustomers } from './searchCustomers.ts';
import { listUnplacedYards, listYardsInOtherState } from './unplacedYards.ts';

const oneCustomer = { params: idParams, response: { 200: customerSchema } };

export function customerRoutes(api: Api, deps: Deps) {
  api.get(
    '/office/customers',
    {
      config,
      schema: {
        summary: 'Search customers',
        querystring: customerSearchSchema,
        response: { 200: pageOf(customerListItemSchema) },
      },
    },
    ({ query }) => searchCustomers(deps.db, query),
  );
  api.post(
    '/office/customers',
    {
      config,
      schema: {
        summary: 'Add a customer who books by phone',
        body: newCustomerSchema,
        response: { 201: customerSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await addCustomer(deps, caller, body)),
  );
  api.get(
    '/office/customers/:id',
    { config, schema: { summary: 'One customer', ...oneCustomer } },
    ({ params }) => readCustomer(deps.db, params.id),
  );
  api.patch(
    '/office/customers/:id',
    {
      config,
      schema: { summary: "Change a customer's details", body: customerChangeSchema, ...oneCustomer },
    },
    ({ caller, params, body }) => changeCustomer(deps, caller, params.id, body),
  );
  api.post(
    '/office/customers/:id/invite',
    { config, schema: { summary: 'Invite a customer to the app', ...oneCustomer } },
    ({ caller, params }) => inviteCustomer(deps, caller, params.id),
  );
  api.get(
    '/office/unplaced-yards',
    {
      config,
      schema: {
        summary: 'Imported yards whose pin was not found',
        querystring: pageQuerySchema,
        response: { 200: pageOf(unplacedYardSchema) },
      },
    },
    ({ query }) => listUnplacedYards(deps.db, query),
  );
  api.get(
    '/office/states-to-check',
    {
      config,
      schema: {
        summary: "Yards whose state is not their ZIP's",
        querystring: pageQuerySchema,
        response: { 200: pageOf(unplacedYardSchema) },
      },
    },
    ({ query }) => listYardsInOtherState(deps.db, query),
  );
}
