import {
  assignOrderSchema,
  boardSchema,
  dayQuerySchema,
  moveOptionsSchema,
  mowerRouteSchema,
  rainOutSchema,
  rainOutSummarySchema,
  replanSchema,
} from '@lawn/domain/types/dispatch';
import { orderDetailSchema } from '@lawn/domain/types/order';
import { availabilityQuerySchema, availabilitySchema } from '@lawn/domain/types/workdays';
import type { Access, Api } from '../../../types/area.ts';
import type { Deps } from '../../../types/deps.ts';
import { idParams } from '../../http/validation.ts';
import { findYard } from '../../yards/yardChanges.ts';
import { readReplan, replanNow } from '../replan/requestReplan.ts';
import { assignOrder, readMoveOptions } from '../schedule/assignOrder.ts';
import { readAvailability } from '../schedule/readAvailability.ts';
import { previewRainOut, rainOut, reopenDay } from './rainOut.ts';
import { readBoard } from './readBoard.ts';
import { readRoute } from './readRoute.ts';

const config = { access: ['agent'] satisfies Access };
const dayParams = dayQuerySchema.required();

export function boardRoutes(api: Api, deps: Deps) {
  api.get(
    '/route',
    {
      config: { access: ['mower'] },
      schema: {
        summary: "One day of the Mower's stops, in driving order",
        querystring: dayQuerySchema,
        response: { 200: mowerRouteSchema },
      },
    },
    ({ caller, query }) => readRoute(deps, caller, query.day),
  );
  api.get(
    '/yards/:id/availability',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'The days on which a Mower could come to a yard',
        params: idParams,
        querystring: availabilityQuerySchema,
        response: { 200: availabilitySchema },
      },
    },
    async ({ caller, params, query }) =>
      readAvailability(deps, await findYard(deps.db, caller.customerId, params.id), query.minutes),
  );
  api.get(
    '/board',
    {
      config,
      schema: { summary: "One day's routes", querystring: dayQuerySchema, response: { 200: boardSchema } },
    },
    ({ query }) => readBoard(deps, query.day),
  );
  api.get(
    '/orders/:id/move-options',
    {
      config,
      schema: {
        summary: 'Who has room for a job, and when',
        params: idParams,
        response: { 200: moveOptionsSchema },
      },
    },
    ({ params }) => readMoveOptions(deps, params.id),
  );
  api.post(
    '/orders/:id/assign',
    {
      config,
      schema: {
        summary: 'Give a job to a Mower, and perhaps a day',
        params: idParams,
        body: assignOrderSchema,
        response: { 200: orderDetailSchema },
      },
    },
    ({ caller, params, body }) => assignOrder(deps, caller, params.id, body),
  );
  api.get(
    '/replan',
    {
      config,
      schema: {
        summary: "A replan's progress, and what the last one saved",
        response: { 200: replanSchema },
      },
    },
    () => readReplan(deps.db),
  );
  api.post(
    '/replan',
    {
      config,
      schema: { summary: 'Plan the coming days afresh, in the background', response: { 202: replanSchema } },
    },
    async ({ caller }, reply) => reply.code(202).send(await replanNow(deps, caller)),
  );
  api.get(
    '/rain-outs/:day',
    {
      config,
      schema: {
        summary: 'What raining out a day would do',
        params: dayParams,
        response: { 200: rainOutSummarySchema },
      },
    },
    ({ params }) => previewRainOut(deps, params.day),
  );
  api.post(
    '/rain-outs/:day',
    {
      config,
      schema: {
        summary: 'Rain out a day',
        params: dayParams,
        body: rainOutSchema,
        response: { 200: rainOutSummarySchema },
      },
    },
    ({ caller, params, body }) => rainOut(deps, caller, params.day, body),
  );
  api.delete(
    '/rain-outs/:day',
    { config, schema: { summary: 'Open a rained-out day for work again', params: dayParams } },
    async ({ caller, params }, reply) => {
      await reopenDay(deps, caller, params.day);
      return reply.code(204).send();
    },
  );
}
