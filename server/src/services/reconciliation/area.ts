import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { clearLostPayment, listLostPayments } from './lostPayments.ts';
import { sweepReconciliation } from './sweepReconciliation.ts';

export const reconciliationArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /office/lost-payments', ({ query }) => listLostPayments(deps.db, query));
    serve(api, 'POST /office/lost-payments/:id/clear', ({ caller, params }) =>
      clearLostPayment(deps, caller, params.id),
    );
  },
  sweeps: [sweepReconciliation],
};
