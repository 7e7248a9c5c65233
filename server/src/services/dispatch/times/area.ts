import type { Area } from '../../../types/area.ts';
import { serve } from '../../http/serve.ts';
import { readArrival, sayOnMyWay } from './arrival.ts';
import { sweepYardTimes } from './learnYard.ts';
import { readYardMinutes, setYardMinutes } from './yardMinutes.ts';

export const timesArea: Area = {
  routes(api, deps) {
    serve(api, 'POST /orders/:id/on-my-way', ({ caller, params }) => sayOnMyWay(deps, caller, params.id));
    serve(api, 'GET /orders/:id/arrival', ({ caller, params }) => readArrival(deps, caller, params.id));
    serve(api, 'GET /yards/:id/minutes', ({ params }) => readYardMinutes(deps.db, params.id));
    serve(api, 'PUT /yards/:id/minutes', ({ caller, params, body }) =>
      setYardMinutes(deps, caller, params.id, body),
    );
  },
  sweeps: [sweepYardTimes],
};
