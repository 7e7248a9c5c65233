import type { Api } from '../../../types/area.ts';
import type { Deps } from '../../../types/deps.ts';
import { serve } from '../../http/serve.ts';
import { findYard } from '../../yards/yardChanges.ts';
import { readReplan, replanNow } from '../replan/requestReplan.ts';
import { assignOrder, readMoveOptions } from '../schedule/assignOrder.ts';
import { readAvailability } from '../schedule/readAvailability.ts';
import { orderStops, releaseStops } from './orderStops.ts';
import { previewRainOut, rainOut, reopenDay } from './rainOut.ts';
import { readBoard } from './readBoard.ts';
import { readRoute } from './readRoute.ts';

export function boardRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /route', ({ caller, query }) => readRoute(deps, caller, query.day));
  serve(api, 'GET /yards/:id/availability', async ({ caller, params, query }) =>
    readAvailability(deps, await findYard(deps.db, caller.customerId, params.id), query),
  );
  serve(api, 'GET /board', ({ query }) => readBoard(deps, query.day));
  serve(api, 'GET /orders/:id/move-options', ({ params }) => readMoveOptions(deps, params.id));
  serve(api, 'POST /orders/:id/assign', ({ caller, params, body }) =>
    assignOrder(deps, caller, params.id, body),
  );
  serve(api, 'PUT /mowers/:id/stop-order/:day', ({ caller, params, body }) =>
    orderStops(deps, caller, params, body),
  );
  serve(api, 'DELETE /mowers/:id/stop-order/:day', ({ caller, params }) =>
    releaseStops(deps, caller, params),
  );
  serve(api, 'GET /replan', () => readReplan(deps.db));
  serve(api, 'POST /replan', ({ caller }) => replanNow(deps, caller));
  serve(api, 'GET /rain-outs/:day', ({ params }) => previewRainOut(deps, params.day));
  serve(api, 'POST /rain-outs/:day', ({ caller, params, body }) => rainOut(deps, caller, params.day, body));
  serve(api, 'DELETE /rain-outs/:day', ({ caller, params }) => reopenDay(deps, caller, params.day));
}
