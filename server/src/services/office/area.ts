import { pageOf } from '@lawn/domain/types/fields';
import {
  attentionQuerySchema,
  auditPageSchema,
  auditQuerySchema,
  clearFlagsSchema,
  flaggedOrderSchema,
  officeCountsSchema,
  orderListItemSchema,
  orderSearchSchema,
  setupSchema,
} from '@lawn/domain/types/office';
import { z } from 'zod';
import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { agentsOnly as config } from './agentsOnly.ts';
import { clearFlags, countFlags, listFlaggedOrders } from './attention.ts';
import { customerRoutes } from './customerRoutes.ts';
import { importRoutes } from './import/importRoutes.ts';
import { listAuditEntries } from './listAuditEntries.ts';
import { readSetup } from './readSetup.ts';
import { searchOrders } from './searchOrders.ts';
import { countUnplacedYards } from './unplacedYards.ts';
import { waitingPlanRoutes } from './waitingPlanRoutes.ts';
import { countWaitingPlans } from './waitingPlans.ts';

function overviewRoutes(api: Api, { db }: Deps) {
  api.get(
    '/office/setup',
    { config, schema: { summary: 'The set-up checklist', response: { 200: setupSchema } } },
    () => readSetup(db),
  );
  api.get(
    '/office/counts',
    { config, schema: { summary: 'How much waits for an agent', response: { 200: officeCountsSchema } } },
    async () => ({
      ...(await countFlags(db)),
      ...(await countUnplacedYards(db)),
      ...(await countWaitingPlans(db)),
    }),
  );
  api.get(
    '/office/audit',
    {
      config,
      schema: {
        summary: 'What agents changed, newest first',
        querystring: auditQuerySchema,
        response: { 200: auditPageSchema },
      },
    },
    ({ query }) => listAuditEntries(db, query),
  );
}

function orderRoutes(api: Api, deps: Deps) {
  api.get(
    '/office/orders',
    {
      config,
      schema: {
        summary: 'Search orders',
        querystring: orderSearchSchema,
        response: { 200: pageOf(orderListItemSchema) },
      },
    },
    ({ query }) => searchOrders(deps.db, query),
  );
  api.get(
    '/office/attention',
    {
      config,
      schema: {
        summary: 'Flagged orders, the longest waiting first',
        querystring: attentionQuerySchema,
        response: { 200: pageOf(flaggedOrderSchema) },
      },
    },
    ({ query }) => listFlaggedOrders(deps.db, query),
  );
  api.post(
    '/office/attention/clear',
    {
      config,
      schema: {
        summary: 'Clear flags of one order or many',
        body: clearFlagsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      await clearFlags(deps, caller, body);
      return reply.code(204).send();
    },
  );
}

export const officeArea: Area = {
  routes(api, deps) {
    overviewRoutes(api, deps);
    orderRoutes(api, deps);
    customerRoutes(api, deps);
    waitingPlanRoutes(api, deps);
    importRoutes(api, deps);
  },
};
