import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { asCardAttempt } from '../cards/cardAttempts.ts';
import { serve } from '../http/serve.ts';
import { acceptQuote } from './acceptQuote.ts';
import { closeQuote, sweepQuotes } from './closeQuote.ts';
import { createQuote, offerQuote } from './offerQuote.ts';
import { countQuotes, listQuotes, readQuote } from './quoteViews.ts';
import { requestQuote, suggestWork } from './requestQuote.ts';

function askingRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /quotes', ({ caller, query }) => listQuotes(deps.db, caller, query));
  serve(api, 'GET /quotes/count', () => countQuotes(deps.db));
  serve(api, 'GET /quotes/:id', ({ caller, params }) => readQuote(deps.db, caller, params.id));
  serve(api, 'POST /quote-requests', ({ caller, body }) => requestQuote(deps, caller, body));
  serve(api, 'POST /orders/:id/suggest-work', ({ caller, params, body }) =>
    suggestWork(deps, caller, params.id, body.request),
  );
}

function answeringRoutes(api: Api, deps: Deps) {
  serve(api, 'POST /quotes', ({ caller, body }) => createQuote(deps, caller, body));
  serve(api, 'POST /quotes/:id/offer', ({ caller, params, body }) =>
    offerQuote(deps, caller, params.id, body),
  );
  serve(api, 'POST /quotes/:id/accept', ({ caller, params, body }) =>
    asCardAttempt(deps, caller, () => acceptQuote(deps, caller, params.id, body)),
  );
  serve(api, 'POST /quotes/:id/decline', ({ caller, params }) =>
    closeQuote(deps, caller, params.id, 'declined'),
  );
  serve(api, 'POST /quotes/:id/withdraw', ({ caller, params }) =>
    closeQuote(deps, caller, params.id, 'withdrawn'),
  );
}

export const quotesArea: Area = {
  routes(api, deps) {
    askingRoutes(api, deps);
    answeringRoutes(api, deps);
  },
  sweeps: [sweepQuotes],
};
