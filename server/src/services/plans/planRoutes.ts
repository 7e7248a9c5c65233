import { pageOf, pageQuerySchema } from '@lawn/domain/types/fields';
import {
  changePlanSchema,
  createPlanSchema,
  planSchema,
  resumePlanSchema,
  skipVisitSchema,
} from '@lawn/domain/types/plan';
import { z } from 'zod';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { asCardAttempt } from '../cards/cardAttempts.ts';
import { idParams } from '../http/validation.ts';
import { createPlan } from './createPlan.ts';
import { actOnPlan, planActions } from './planActions.ts';
import { listPlans, readPlan } from './planViews.ts';

const config = { access: 'customer' } as const;
const onePlan = { params: idParams, response: { 200: planSchema } };

const plainActions = [
  ['pause', 'Cancel the unstarted visits, and book no more until resumed'],
  ['end', 'Cancel the unstarted visits, and end the plan'],
] as const;

export function planRoutes(api: Api, deps: Deps) {
  api.get(
    '/plans',
    {
      config,
      schema: {
        summary: 'Repeat plans, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(planSchema) },
      },
    },
    ({ caller, query }) => listPlans(deps, caller, query),
  );
  api.post(
    '/plans',
    {
      config,
      schema: {
        summary: 'Start a plan, and book its first visit',
        body: createPlanSchema,
        response: { 201: planSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await asCardAttempt(deps, caller, () => createPlan(deps, caller, body))),
  );
  api.get(
    '/plans/:id',
    { config, schema: { summary: 'One plan, with its coming visits', ...onePlan } },
    ({ caller, params }) => readPlan(deps, caller, params.id),
  );
  api.patch(
    '/plans/:id',
    {
      config,
      schema: {
        summary: 'Change services, card or rhythm, or agree to a new total',
        body: changePlanSchema,
        ...onePlan,
      },
    },
    ({ caller, params, body }) => actOnPlan(deps, caller, params.id, planActions.change, body),
  );
  api.post(
    '/plans/:id/resume',
    {
      config,
      schema: {
        summary: 'Resume a paused plan, or start an imported one',
        body: resumePlanSchema,
        ...onePlan,
      },
    },
    ({ caller, params, body }) => actOnPlan(deps, caller, params.id, planActions.resume, body),
  );
  api.post(
    '/plans/:id/skip',
    {
      config,
      schema: {
        summary: 'Skip the visit that is due by a date, or else the next that has not started',
        body: skipVisitSchema,
        ...onePlan,
      },
    },
    ({ caller, params, body }) => actOnPlan(deps, caller, params.id, planActions.skip, body),
  );
  for (const [name, summary] of plainActions) {
    api.post(
      `/plans/:id/${name}`,
      { config, schema: { summary, body: z.object({}), ...onePlan } },
      ({ caller, params }) => actOnPlan(deps, caller, params.id, planActions[name]),
    );
  }
}
