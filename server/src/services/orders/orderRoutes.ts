import { pageOf, pageQuerySchema } from '@lawn/domain/types/fields';
import { jobSchema, orderDetailSchema, orderSchema } from '@lawn/domain/types/order';
import { confirmOrderSchema } from '@lawn/domain/types/orderRequests';
import type { FastifyReply } from 'fastify';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { asCardAttempt } from '../cards/cardAttempts.ts';
import { notFound } from '../http/failures.ts';
import { idParams } from '../http/validation.ts';
import { mayRead } from './changeOrder.ts';
import { confirmOrder } from './confirmOrder.ts';
import { listJobs, listOrdersAsJson } from './orderLists.ts';
import { readOrder } from './orderViews.ts';

const sendJson = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').send(json);

export function orderRoutes(api: Api, deps: Deps) {
  api.post(
    '/orders/confirm',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Book a job and hold its total on a card',
        body: confirmOrderSchema,
        response: { 201: orderDetailSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await asCardAttempt(deps, caller, () => confirmOrder(deps, caller, body))),
  );

  api.get(
    '/orders',
    {
      config: { access: ['homeowner', 'agent'] },
      schema: {
        summary: 'Orders, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(orderSchema) },
      },
    },
    async ({ caller, query }, reply) => sendJson(reply, await listOrdersAsJson(deps.db, caller, query)),
  );

  api.get(
    '/orders/:id',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'One order, with its history and money',
        params: idParams,
        response: { 200: orderDetailSchema },
      },
    },
    async ({ caller, params }) => {
      const order = await readOrder(deps.db, caller, params.id);
      if (!mayRead(caller, order)) throw notFound();
      return order;
    },
  );

  api.get(
    '/jobs',
    {
      config: { access: ['mower'] },
      schema: {
        summary: "A Mower's unfinished jobs, by service-by date",
        querystring: pageQuerySchema,
        response: { 200: pageOf(jobSchema) },
      },
    },
    ({ caller, query }) => listJobs(deps.db, caller.userId, query),
  );
}
