import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { printableReceipt } from './printableReceipt.ts';

export const receiptsArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /orders/:id/receipt', ({ caller, params, language }) =>
      printableReceipt(deps, caller, params.id, language),
    );
  },
};
