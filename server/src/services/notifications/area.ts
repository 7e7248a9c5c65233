import { pageOf, pageQuerySchema } from '@lawn/domain/types/fields';
import { phoneCallSchema } from '@lawn/domain/types/phoneCall';
import { printableReceiptSchema } from '@lawn/domain/types/receipt';
import { z } from 'zod';
import type { Area } from '../../types/area.ts';
import { idParams } from '../http/validation.ts';
import { notify, retryDeliveries } from './notify.ts';
import { countPhoneCalls, finishPhoneCall, listPhoneCalls } from './phoneCalls.ts';
import { printableReceipt } from './printableReceipt.ts';

export const notificationsArea: Area = {
  routes(api, deps) {
    api.get(
      '/orders/:id/receipt',
      {
        config: { access: ['homeowner', 'agent'] },
        schema: {
          summary: "A completed order's receipt, with a page to print",
          params: idParams,
          response: { 200: printableReceiptSchema },
        },
      },
      ({ caller, params, language }) => printableReceipt(deps, caller, params.id, language),
    );
    api.get(
      '/phone-calls',
      {
        config: { access: ['agent'] },
        schema: {
          summary: 'What to tell customers who have no email, oldest first',
          querystring: pageQuerySchema,
          response: { 200: pageOf(phoneCallSchema) },
        },
      },
      ({ query }) => listPhoneCalls(deps, query),
    );
    api.get(
      '/phone-calls/count',
      {
        config: { access: ['agent'] },
        schema: { summary: 'How many calls are waiting', response: { 200: z.object({ count: z.int() }) } },
      },
      () => countPhoneCalls(deps),
    );
    api.post(
      '/phone-calls/:id/done',
      {
        config: { access: ['agent'] },
        schema: { summary: 'Take a call off the list', params: idParams, response: { 204: z.undefined() } },
      },
      async ({ params }, reply) => {
        await finishPhoneCall(deps, params.id);
        return reply.code(204).send();
      },
    );
  },
  jobs: { notify },
  sweeps: [retryDeliveries],
};
