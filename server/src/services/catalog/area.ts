import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { pageOfShortList } from '../http/shortList.ts';
import { addService, changePriceRules, changeService, orderServices } from './changeServices.ts';
import { callOffPriceRise, readPriceRise, setPriceRise, sweepPriceRise } from './priceRise.ts';
import { setPrice } from './prices.ts';
import { readCatalog, readOffered } from './readCatalog.ts';
import { readServedZips, setServedZips } from './servedZips.ts';
import { listTaxRates, removeTaxRate, setTaxRate } from './taxRates.ts';

export const catalogArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /catalog', () => readCatalog(deps.db));
    serve(api, 'GET /services', async ({ query }) =>
      pageOfShortList((await readOffered(deps.db)).services, query),
    );
    serve(api, 'POST /services', ({ caller, body }) => addService(deps, caller, body));
    serve(api, 'PATCH /services/:code', ({ caller, params, body }) =>
      changeService(deps, caller, params.code, body),
    );
    serve(api, 'PUT /services/order', ({ caller, body }) => orderServices(deps, caller, body.codes));
    serve(api, 'PATCH /price-rules', ({ caller, body }) => changePriceRules(deps, caller, body));

    serve(api, 'GET /prices', async ({ query }) =>
      pageOfShortList((await readOffered(deps.db)).prices, query),
    );
    serve(api, 'PUT /prices', ({ caller, body }) => setPrice(deps, caller, body));
    serve(api, 'PATCH /prices', ({ caller, body }) => setPrice(deps, caller, body));

    serve(api, 'GET /price-rise', () => readPriceRise(deps.db));
    serve(api, 'POST /price-rise', ({ caller, body }) => setPriceRise(deps, caller, body));
    serve(api, 'DELETE /price-rise', ({ caller }) => callOffPriceRise(deps, caller));

    serve(api, 'GET /tax-rates', ({ query }) => listTaxRates(deps.db, query));
    serve(api, 'PUT /tax-rates', ({ caller, body }) => setTaxRate(deps, caller, body));
    serve(api, 'DELETE /tax-rates', ({ caller, query }) => removeTaxRate(deps, caller, query));

    serve(api, 'GET /served-zips', () => readServedZips(deps.db));
    serve(api, 'PUT /served-zips', ({ caller, body }) => setServedZips(deps, caller, body));
  },
  sweeps: [sweepPriceRise],
};
