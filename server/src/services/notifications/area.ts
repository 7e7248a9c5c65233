import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { sweepSummaries } from './dailySummary.ts';
import { notify, retryDeliveries } from './notify.ts';
import { countPhoneCalls, finishPhoneCall, listPhoneCalls } from './phoneCalls.ts';
import { sweepStaleCalls } from './sweepStaleCalls.ts';

export const notificationsArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /phone-calls', ({ query }) => listPhoneCalls(deps, query));
    serve(api, 'GET /phone-calls/count', () => countPhoneCalls(deps));
    serve(api, 'POST /phone-calls/:id/done', ({ params }) => finishPhoneCall(deps, params.id));
  },
  jobs: { notify },
  sweeps: [retryDeliveries, sweepSummaries, sweepStaleCalls],
};
