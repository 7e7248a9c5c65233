import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { readCompany } from '../http/readCompany.ts';
import { serve } from '../http/serve.ts';
import { pageOfShortList } from '../http/shortList.ts';
import { setCompany } from './company.ts';
import { listPrices, setPrice } from './prices.ts';
import { readServedZips, setServedZips } from './servedZips.ts';
import { listTaxRates, removeTaxRate, setTaxRate } from './taxRates.ts';

function priceRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /prices', async ({ query }) => pageOfShortList(await listPrices(deps.db), query));
  serve(api, 'PUT /prices', ({ caller, body }) => setPrice(deps, caller, body));
  serve(api, 'PATCH /prices', ({ caller, body }) => setPrice(deps, caller, body));
}

function taxRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /tax-rates', ({ query }) => listTaxRates(deps.db, query));
  serve(api, 'PUT /tax-rates', ({ caller, body }) => setTaxRate(deps, caller, body));
  serve(api, 'DELETE /tax-rates', ({ caller, query }) => removeTaxRate(deps, caller, query));
}

function companyRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /served-zips', () => readServedZips(deps.db));
  serve(api, 'PUT /served-zips', ({ caller, body }) => setServedZips(deps, caller, body));
  serve(api, 'GET /company', () => readCompany(deps.db));
  serve(api, 'PUT /company', ({ caller, body }) => setCompany(deps, caller, body));
  serve(api, 'PATCH /company', ({ caller, body }) => setCompany(deps, caller, body));
}

export const pricingArea: Area = {
  routes(api, deps) {
    priceRoutes(api, deps);
    taxRoutes(api, deps);
    companyRoutes(api, deps);
  },
};
