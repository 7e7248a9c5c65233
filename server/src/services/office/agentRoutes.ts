import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { readRefundLimit, setRefundLimit } from '../company/refundLimit.ts';
import { serve } from '../http/serve.ts';
import { pageOfShortList } from '../http/shortList.ts';
import { inviteAgent, inviteAgentAgain, readAgents, setAgentDeactivated, setIsOwner } from './agents.ts';

export function agentRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /agents', async ({ query }) => pageOfShortList(await readAgents(deps.db), query));
  serve(api, 'POST /agents', ({ caller, body }) => inviteAgent(deps, caller, body));
  serve(api, 'PATCH /agents/:id', ({ caller, params, body }) =>
    setIsOwner(deps, caller, params.id, body.isOwner),
  );
  serve(api, 'POST /agents/:id/invite', ({ caller, params }) => inviteAgentAgain(deps, caller, params.id));
  serve(api, 'POST /agents/:id/deactivate', ({ caller, params }) =>
    setAgentDeactivated(deps, caller, params.id, true),
  );
  serve(api, 'POST /agents/:id/reactivate', ({ caller, params }) =>
    setAgentDeactivated(deps, caller, params.id, false),
  );
  serve(api, 'GET /refund-limit', () => readRefundLimit(deps.db));
  serve(api, 'PUT /refund-limit', ({ caller, body }) => setRefundLimit(deps, caller, body));
}
