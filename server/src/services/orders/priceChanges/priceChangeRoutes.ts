import type { Api } from '../../../types/area.ts';
import type { Deps } from '../../../types/deps.ts';
import { asCardAttempt } from '../../cards/cardAttempts.ts';
import { serve } from '../../http/serve.ts';
import { actOnOrder } from '../actOnOrder.ts';
import { acceptPriceChange, closePriceChange } from './answerPriceChange.ts';
import { confirmReportedSize, leaveForOffice, reportYard } from './reportYard.ts';

export function priceChangeRoutes(api: Api, deps: Deps) {
  serve(api, 'POST /orders/:id/price-change', ({ caller, params, body }) =>
    actOnOrder(deps, caller, params.id, (tx, order) => reportYard(tx, deps, order, caller, body)),
  );
  serve(api, 'POST /orders/:id/price-change/accept', ({ caller, params, body }) =>
    asCardAttempt(deps, caller, () => acceptPriceChange(deps, caller, params.id, body.expectedTotalCents)),
  );
  serve(api, 'POST /orders/:id/price-change/decline', ({ caller, params }) =>
    actOnOrder(deps, caller, params.id, (tx, order) => closePriceChange(tx, deps, order, caller, 'declined')),
  );
  serve(api, 'POST /orders/:id/price-change/withdraw', ({ caller, params }) =>
    actOnOrder(deps, caller, params.id, (tx, order) =>
      closePriceChange(tx, deps, order, caller, 'withdrawn'),
    ),
  );
  serve(api, 'POST /orders/:id/price-change/leave', ({ caller, params }) =>
    actOnOrder(deps, caller, params.id, (tx, order) => leaveForOffice(tx, deps, order, caller)),
  );
  serve(api, 'POST /orders/:id/price-change/confirm-size', ({ caller, params }) =>
    actOnOrder(deps, caller, params.id, (tx, order) => confirmReportedSize(tx, deps, order, caller)),
  );
}
