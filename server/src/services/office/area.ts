import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { serve } from '../http/serve.ts';
import { countLostPayments } from '../reconciliation/lostPayments.ts';
import { agentRoutes } from './agentRoutes.ts';
import { clearFlags, countFlags, listFlaggedOrders } from './attention.ts';
import { customerRoutes } from './customerRoutes.ts';
import { readExpectedLoad } from './expectedLoad.ts';
import { listAuditEntries } from './listAuditEntries.ts';
import { readSetup } from './readSetup.ts';
import { searchOrders } from './searchOrders.ts';
import { countUnplacedYards } from './unplacedYards.ts';
import { waitingPlanRoutes } from './waitingPlanRoutes.ts';
import { countWaitingPlans } from './waitingPlans.ts';

function overviewRoutes(api: Api, { db }: Deps) {
  serve(api, 'GET /office/setup', () => readSetup(db));
  serve(api, 'GET /office/counts', async () => ({
    ...(await countFlags(db)),
    ...(await countLostPayments(db)),
    ...(await countUnplacedYards(db)),
    ...(await countWaitingPlans(db)),
  }));
  serve(api, 'GET /office/audit', ({ caller, query }) => listAuditEntries(db, caller, query));
}

function orderRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /office/orders', ({ query }) => searchOrders(deps.db, query));
  serve(api, 'GET /office/attention', ({ query }) => listFlaggedOrders(deps.db, query));
  serve(api, 'POST /office/attention/clear', ({ caller, body }) => clearFlags(deps, caller, body));
}

export const officeArea: Area = {
  routes(api, deps) {
    overviewRoutes(api, deps);
    serve(api, 'GET /office/expected-load', () => readExpectedLoad(deps));
    orderRoutes(api, deps);
    customerRoutes(api, deps);
    agentRoutes(api, deps);
    waitingPlanRoutes(api, deps);
  },
};
