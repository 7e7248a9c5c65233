import { requestOutcomeSchema, requestQuerySchema } from '@lawn/domain/types/request';
import type { Api } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { recordIdOfKey } from '../http/intents.ts';

/** After a lost reply, this tells whether a request arrived without sending it again. */
export function requestRoutes(api: Api, { db }: Deps) {
  api.get(
    '/me/request',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Whether a request with this Idempotency-Key took effect',
        querystring: requestQuerySchema,
        response: { 200: requestOutcomeSchema },
      },
    },
    async ({ caller, query }) => ({ recordId: await recordIdOfKey(db, caller.userId, query.key) }),
  );
}
