import type { Reply } from '@lawn/domain/types/routes/table';
import type { FastifyReply } from 'fastify';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { maySeeOrder } from '../auth/maySeeOrder.ts';
import { asCardAttempt } from '../cards/cardAttempts.ts';
import { notFound } from '../http/failures.ts';
import { serve } from '../http/serve.ts';
import { confirmOrder } from './confirmOrder.ts';
import { listJobs, listOrdersAsJson } from './orderLists.ts';
import { readOrder } from './orderViews.ts';

/** PostgreSQL has built the reply's JSON, which goes out as it is. */
function asOrderPage(reply: FastifyReply, json: string) {
  reply.type('application/json; charset=utf-8');
  return json as unknown as Reply<'GET /orders'>;
}

export function orderRoutes(api: Api, deps: Deps) {
  serve(api, 'POST /orders/confirm', ({ caller, body }) =>
    asCardAttempt(deps, caller, () => confirmOrder(deps, caller, body)),
  );

  serve(api, 'GET /orders', async ({ caller, query }, reply) =>
    asOrderPage(reply, await listOrdersAsJson(deps.db, caller, query)),
  );

  serve(api, 'GET /orders/:id', async ({ caller, params }) => {
    const order = await readOrder(deps.db, caller, params.id);
    if (!maySeeOrder(caller, order)) throw notFound();
    return order;
  });

  serve(api, 'GET /jobs', ({ caller, query }) => listJobs(deps.db, caller.userId, query));
}
