import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { serve } from '../http/serve.ts';
import { countPlansPausedBy } from './plansPausedBy.ts';
import { listRaisedPlans, previewPriceRise } from './previewPriceRise.ts';
import { listWaitingPlans } from './waitingPlans.ts';

export function waitingPlanRoutes(api: Api, { db }: Deps) {
  serve(api, 'GET /office/plans', ({ query }) => listWaitingPlans(db, query));
  serve(api, 'POST /office/plans/paused-by', ({ body }) => countPlansPausedBy(db, body));
  serve(api, 'GET /price-rise/preview', ({ query }) => previewPriceRise(db, query));
  serve(api, 'GET /price-rise/plans', ({ query }) => listRaisedPlans(db, query));
}
