import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { asCardAttempt } from '../cards/cardAttempts.ts';
import { serve } from '../http/serve.ts';
import { countRestingPlans } from './countRestingPlans.ts';
import { createPlan } from './createPlan.ts';
import { actOnPlan, planActions } from './planActions.ts';
import { listPlans, readPlan } from './planViews.ts';
import { signUpForSpring } from './signUpForSpring.ts';

/** A visit that stands declined is paid at once with the plan's card. */
const actWithCard: typeof actOnPlan = (deps, caller, ...rest) =>
  asCardAttempt(
    deps,
    caller,
    () => actOnPlan(deps, caller, ...rest),
    (plan) => plan.pauseReason === 'card_declined',
  );

export function planRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /plans', ({ caller, query }) => listPlans(deps, caller, query));
  serve(api, 'POST /plans', ({ caller, body }) =>
    asCardAttempt(deps, caller, () => createPlan(deps, caller, body)),
  );
  serve(api, 'POST /plans/spring', ({ caller, body }) => signUpForSpring(deps, caller, body));
  serve(api, 'GET /season/plans', () => countRestingPlans(deps.db));
  serve(api, 'GET /plans/:id', ({ caller, params }) => readPlan(deps, caller, params.id));
  serve(api, 'PATCH /plans/:id', ({ caller, params, body }) =>
    (body.paymentMethodId ? actWithCard : actOnPlan)(deps, caller, params.id, planActions.change, body),
  );
  serve(api, 'POST /plans/:id/resume', ({ caller, params, body }) =>
    actWithCard(deps, caller, params.id, planActions.resume, body),
  );
  serve(api, 'POST /plans/:id/skip', ({ caller, params, body }) =>
    actOnPlan(deps, caller, params.id, planActions.skip, body),
  );
  serve(api, 'POST /plans/:id/pause', ({ caller, params, body }) =>
    actOnPlan(deps, caller, params.id, planActions.pause, body),
  );
  serve(api, 'POST /plans/:id/end', ({ caller, params }) =>
    actOnPlan(deps, caller, params.id, planActions.end),
  );
}
