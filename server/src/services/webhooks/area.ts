import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { receiveWebhook } from './receiveWebhook.ts';

/** The only area that takes a form as its body. */
export const webhooksArea: Area = {
  routes(api, deps) {
    api.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
    );
    serve(api, 'POST /webhooks/braintree', async ({ body }) => {
      await receiveWebhook(deps, body.bt_signature, body.bt_payload);
      return {};
    });
  },
};
