import { orderDetailSchema } from '@lawn/domain/types/order';
import { acceptWorkSchema, reportWorkSchema, workReceiptSchema } from '@lawn/domain/types/workReport';
import type { Api } from '../../../types/area.ts';
import type { Deps } from '../../../types/deps.ts';
import { idParams } from '../../http/validation.ts';
import { actOnOrder } from '../actOnOrder.ts';
import { acceptWork } from './completeAsReported.ts';
import { reportWork } from './reportWork.ts';

export function workReportRoutes(api: Api, deps: Deps) {
  api.post(
    '/orders/:id/work-reports',
    {
      config: { access: ['mower'] },
      schema: {
        summary: 'Send a stop that was marked done with no signal, or notes that missed their Complete',
        params: idParams,
        body: reportWorkSchema,
        response: { 200: workReceiptSchema },
      },
    },
    ({ caller, params, body }) => reportWork(deps, caller, params.id, body),
  );

  api.post(
    '/orders/:id/accept-work',
    {
      config: { access: ['agent'] },
      schema: {
        summary: 'Complete a job that was moved, as its Mower reported it',
        params: idParams,
        body: acceptWorkSchema,
        response: { 200: orderDetailSchema },
      },
    },
    ({ caller, params, body }) =>
      actOnOrder(deps, caller, params.id, (tx, order) => acceptWork(tx, deps, order, caller, body)),
  );
}
