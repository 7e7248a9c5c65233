import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { recordIdOfKey } from '../http/idempotency.ts';
import { serve } from '../http/serve.ts';

/** After a lost reply, this tells whether a request arrived without sending it again. */
export function requestRoutes(api: Api, { db }: Deps) {
  serve(api, 'GET /me/request', async ({ caller, query }) => ({
    recordId: await recordIdOfKey(db, caller.userId, query.key),
  }));
}
