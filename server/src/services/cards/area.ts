import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { pageOfShortList } from '../http/shortList.ts';
import { addCard } from './addCard.ts';
import { asCardAttempt } from './cardAttempts.ts';
import { savedCards } from './savedCards.ts';
import { serveCardForm } from './serveCardForm.ts';
import { setDefaultCard } from './setDefaultCard.ts';
import { sweepVaultDeletions } from './vaultDeletions.ts';

export const cardsArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /payment-methods', async ({ caller, query }) =>
      pageOfShortList(await savedCards(deps.db, caller.customerId), query),
    );
    serve(api, 'POST /payment-methods', ({ caller, body }) =>
      asCardAttempt(deps, caller, () => addCard(deps, caller, body)),
    );
    serve(api, 'POST /payment-methods/:id/default', ({ caller, params }) =>
      setDefaultCard(deps, caller, params.id),
    );
    serve(api, 'GET /card-form', (request, reply) => serveCardForm(deps, request, reply));
  },
  sweeps: [sweepVaultDeletions],
};
