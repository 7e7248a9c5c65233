import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { serve } from '../http/serve.ts';
import { addCustomer, changeCustomer, inviteCustomer } from './customerChanges.ts';
import { readCustomer } from './readCustomer.ts';
import { searchCustomers } from './searchCustomers.ts';
import { listUnplacedYards, listYardsInOtherState } from './unplacedYards.ts';

export function customerRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /office/customers', ({ query }) => searchCustomers(deps.db, query));
  serve(api, 'POST /office/customers', ({ caller, body }) => addCustomer(deps, caller, body));
  serve(api, 'GET /office/customers/:id', ({ params }) => readCustomer(deps.db, params.id));
  serve(api, 'PATCH /office/customers/:id', ({ caller, params, body }) =>
    changeCustomer(deps, caller, params.id, body),
  );
  serve(api, 'POST /office/customers/:id/invite', ({ caller, params }) =>
    inviteCustomer(deps, caller, params.id),
  );
  serve(api, 'GET /office/unplaced-yards', ({ query }) => listUnplacedYards(deps.db, query));
  serve(api, 'GET /office/states-to-check', ({ query }) => listYardsInOtherState(deps.db, query));
}
