import { z } from 'zod';
import type { Area } from '../../types/area.ts';
import { receiveWebhook } from './receiveWebhook.ts';
import { sweepReconciliation } from './sweepReconciliation.ts';

/** What the processor knows and we may not. It is an area of its own, so that only the webhook takes a form as its body. */
export const processorArea: Area = {
  routes(api, deps) {
    api.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
    );
    api.post(
      '/webhooks/braintree',
      {
        config: { access: 'public' },
        schema: {
          summary: "Braintree's signed news of a dispute",
          consumes: ['application/x-www-form-urlencoded'],
          body: z.object({ bt_signature: z.string(), bt_payload: z.string() }),
          response: { 200: z.object({}) },
        },
      },
      async ({ body }) => {
        await receiveWebhook(deps, body.bt_signature, body.bt_payload);
        return {};
      },
    );
  },
  sweeps: [sweepReconciliation],
};
