import { pageOf } from '@lawn/domain/types/fields';
import {
  offerCutSchema,
  pausedPlansSchema,
  waitingPlanSchema,
  waitingPlansQuerySchema,
} from '@lawn/domain/types/waitingPlan';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { agentsOnly as config } from './agentsOnly.ts';
import { countPlansPausedBy } from './plansPausedBy.ts';
import { listWaitingPlans } from './waitingPlans.ts';

export function waitingPlanRoutes(api: Api, { db }: Deps) {
  api.get(
    '/office/plans',
    {
      config,
      schema: {
        summary: 'Plans that are stopped or wait for a yes, the longest waiting first',
        querystring: waitingPlansQuerySchema,
        response: { 200: pageOf(waitingPlanSchema) },
      },
    },
    ({ query }) => listWaitingPlans(db, query),
  );
  api.post(
    '/office/plans/paused-by',
    {
      config,
      schema: {
        summary: 'Count the plans that an edit of ZIPs, tax rates or prices would pause',
        body: offerCutSchema,
        response: { 200: pausedPlansSchema },
      },
    },
    ({ body }) => countPlansPausedBy(db, body),
  );
}
