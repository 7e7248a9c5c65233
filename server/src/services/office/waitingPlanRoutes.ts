import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { serve } from '../http/serve.ts';
import { countPlansPausedBy } from './plansPausedBy.ts';
import { listWaitingPlans } from './waitingPlans.ts';

export function waitingPlanRoutes(api: Api, { db }: Deps) {
  serve(api, 'GET /office/plans', ({ query }) => listWaitingPlans(db, query));
  serve(api, 'POST /office/plans/paused-by', ({ body }) => countPlansPausedBy(db, body));
}
