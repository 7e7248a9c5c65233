import type { Area } from '../../../types/area.ts';
import { found } from '../../http/failures.ts';
import { serve } from '../../http/serve.ts';
import { rainChancesAt } from '../../workdays/readRainChances.ts';
import { listYards } from '../../yards/yardViews.ts';
import { refreshForecasts } from './refreshForecasts.ts';
import { wantForecasts } from './wantForecasts.ts';

/** Apart from the rest of dispatch, so that a slow weather service holds nothing else up. */
export const forecastArea: Area = {
  routes(api, { db, clock }) {
    serve(api, 'GET /yards/:id/forecast', async ({ caller, params }) => {
      const { lat, lng } = found((await listYards(db, caller.customerId)).find(({ id }) => id === params.id));
      if (lat === null || lng === null) return { rainChances: {} };
      await wantForecasts(db, [{ lat, lng }], clock.now());
      return { rainChances: await rainChancesAt(db, { lat, lng }) };
    });
  },
  sweeps: [refreshForecasts],
};
