import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { serve } from '../http/serve.ts';
import { changeYard, deleteCard, deleteYard, readYardUse } from './yardAndCardChanges.ts';

/** These live here, not with yards and cards, because each changes the customer's orders and plans in the same step. */
export function yardAndCardRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /yards/:id/use', ({ caller, params }) => readYardUse(deps, caller, params.id));
  serve(api, 'PATCH /yards/:id', ({ caller, params, body }) => changeYard(deps, caller, params.id, body));
  serve(api, 'DELETE /yards/:id', ({ caller, params }) => deleteYard(deps, caller, params.id));
  serve(api, 'DELETE /payment-methods/:id', ({ caller, params }) => deleteCard(deps, caller, params.id));
}
