import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { asCardAttempt } from '../cards/cardAttempts.ts';
import { serve } from '../http/serve.ts';
import { createPlan } from './createPlan.ts';
import { actOnPlan, planActions } from './planActions.ts';
import { listPlans, readPlan } from './planViews.ts';

export function planRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /plans', ({ caller, query }) => listPlans(deps, caller, query));
  serve(api, 'POST /plans', ({ caller, body }) =>
    asCardAttempt(deps, caller, () => createPlan(deps, caller, body)),
  );
  serve(api, 'GET /plans/:id', ({ caller, params }) => readPlan(deps, caller, params.id));
  serve(api, 'PATCH /plans/:id', ({ caller, params, body }) =>
    actOnPlan(deps, caller, params.id, planActions.change, body),
  );
  serve(api, 'POST /plans/:id/resume', ({ caller, params, body }) =>
    actOnPlan(deps, caller, params.id, planActions.resume, body),
  );
  serve(api, 'POST /plans/:id/skip', ({ caller, params, body }) =>
    actOnPlan(deps, caller, params.id, planActions.skip, body),
  );
  serve(api, 'POST /plans/:id/pause', ({ caller, params }) =>
    actOnPlan(deps, caller, params.id, planActions.pause),
  );
  serve(api, 'POST /plans/:id/end', ({ caller, params }) =>
    actOnPlan(deps, caller, params.id, planActions.end),
  );
}
