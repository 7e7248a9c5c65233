import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { pageOfShortList } from '../http/shortList.ts';
import { listPrices, setPrice } from './prices.ts';
import { readServedZips, setServedZips } from './servedZips.ts';
import { listTaxRates, removeTaxRate, setTaxRate } from './taxRates.ts';

export const catalogArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /prices', async ({ query }) => pageOfShortList(await listPrices(deps.db), query));
    serve(api, 'PUT /prices', ({ caller, body }) => setPrice(deps, caller, body));
    serve(api, 'PATCH /prices', ({ caller, body }) => setPrice(deps, caller, body));

    serve(api, 'GET /tax-rates', ({ query }) => listTaxRates(deps.db, query));
    serve(api, 'PUT /tax-rates', ({ caller, body }) => setTaxRate(deps, caller, body));
    serve(api, 'DELETE /tax-rates', ({ caller, query }) => removeTaxRate(deps, caller, query));

    serve(api, 'GET /served-zips', () => readServedZips(deps.db));
    serve(api, 'PUT /served-zips', ({ caller, body }) => setServedZips(deps, caller, body));
  },
};
