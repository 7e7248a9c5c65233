import type { Area } from '../../types/area.ts';
import { found } from '../http/failures.ts';
import { serve } from '../http/serve.ts';
import { pageOfShortList } from '../http/shortList.ts';
import { addYard } from './addYard.ts';
import { sweepUncheckedZips } from './checkZip.ts';
import { geocode } from './geocode.ts';
import { changeOwnPrices, changeSetPrice, setOwnPrices } from './setOwnPrices.ts';
import { sweepUnplacedYards } from './sweepUnplacedYards.ts';
import { listYards } from './yardViews.ts';

export const yardsArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /yards', async ({ caller, query }) =>
      pageOfShortList(await listYards(deps.db, caller.customerId), query),
    );
    serve(api, 'GET /yards/:id', async ({ caller, params }) =>
      found((await listYards(deps.db, caller.customerId)).find((yard) => yard.id === params.id)),
    );
    serve(api, 'POST /yards', ({ caller, body }) => addYard(deps, caller, body));
    serve(api, 'PUT /yards/:id/prices/set', ({ caller, params, body }) =>
      changeSetPrice(deps, caller, params.id, body),
    );
    serve(api, 'PUT /yards/:id/prices', ({ caller, params, body }) =>
      setOwnPrices(deps, caller, params.id, body.ownPrices),
    );
    serve(api, 'PATCH /yards/:id/prices', ({ caller, params, body }) =>
      changeOwnPrices(deps, caller, params.id, body),
    );
    serve(api, 'GET /map-tiles', async () => ({ tiles: deps.settings.mapTiles }));
    // A POST, so that the address stays out of access logs.
    serve(api, 'POST /geocode', ({ caller, body }) => geocode(deps, caller, { ...body, line2: null }));
  },
  sweeps: [sweepUnplacedYards, sweepUncheckedZips],
};
