import type { Api } from '../../../types/area.ts';
import type { Deps } from '../../../types/deps.ts';
import { serve } from '../../http/serve.ts';
import { actOnOrder } from '../actOnOrder.ts';
import { acceptWork } from './completeAsReported.ts';
import { reportWork } from './reportWork.ts';

export function workReportRoutes(api: Api, deps: Deps) {
  serve(api, 'POST /orders/:id/work-reports', ({ caller, params, body }) =>
    reportWork(deps, caller, params.id, body),
  );

  serve(api, 'POST /orders/:id/accept-work', ({ caller, params, body }) =>
    actOnOrder(deps, caller, params.id, (tx, order) => acceptWork(tx, deps, order, caller, body)),
  );
}
