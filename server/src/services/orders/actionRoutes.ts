import { rolesFor } from '@lawn/domain/services/orderTransitions';
import { orderDetailSchema, type OrderAction, type OrderDetail } from '@lawn/domain/types/order';
import * as bodies from '@lawn/domain/types/orderRequests';
import { z } from 'zod';
import type { Api } from '../../types/area.ts';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { asCardAttempt } from '../cards/cardAttempts.ts';
import { idParams } from '../http/validation.ts';
import { actOnOrder } from './actOnOrder.ts';
import { cancelOrder } from './cancelOrder.ts';
import { delayOrder, rescheduleOrder } from './delayOrder.ts';
import { refundOrder, writeOffOrder } from './giveBack.ts';
import { announceOnMyWay, startOrder } from './mowerWork.ts';
import { payOrder } from './payOrder.ts';
import { rateOrder, tipOrder } from './thanks.ts';
import { completeOrAdd } from './workReports/reportWork.ts';

type Action<Body> = { path: string; action: OrderAction; summary: string; body: z.ZodType<Body> };
type UseCase<Body> = (deps: Deps, caller: Caller, orderId: string, body: Body) => Promise<OrderDetail>;

const noBody = z.object({});

/** Makes a use case of a change to the locked order. */
const locked =
  <Body>(
    work: (tx: Tx, deps: Deps, order: OrderRow, by: Caller, body: Body) => Promise<unknown>,
  ): UseCase<Body> =>
  (deps, caller, orderId, body) =>
    actOnOrder(deps, caller, orderId, (tx, order) => work(tx, deps, order, caller, body));

/** Everything that can be done to an order. The table of transitions decides which roles may call each. */
const tryingCard =
  <Body>(useCase: UseCase<Body>): UseCase<Body> =>
  (deps, caller, orderId, body) =>
    asCardAttempt(deps, caller, () => useCase(deps, caller, orderId, body));

export function actionRoutes(api: Api, apiDeps: Deps) {
  function route<Body>({ path, action, summary, body }: Action<Body>, useCase: UseCase<Body>) {
    const schema = {
      summary,
      params: idParams,
      body: body as z.ZodType,
      response: { 200: orderDetailSchema },
    };
    api.post(`/orders/:id/${path}`, { config: { access: rolesFor(action) }, schema }, (request) =>
      useCase(apiDeps, request.caller, request.params.id, request.body as Body),
    );
  }

  route(
    {
      path: 'pay',
      action: 'pay',
      summary: 'Pay after a decline, or what is due',
      body: bodies.payOrderSchema,
    },
    tryingCard(payOrder),
  );
  route(
    {
      path: 'cancel',
      action: 'cancel',
      summary: 'Cancel, and release the hold',
      body: bodies.cancelOrderSchema,
    },
    locked((tx, deps, order, by, { reason }) => cancelOrder(tx, deps, order, { by, reason })),
  );
  route(
    {
      path: 'reschedule',
      action: 'reschedule',
      summary: 'Change the service-by date',
      body: bodies.rescheduleOrderSchema,
    },
    locked((tx, deps, order, by, { serviceByDate }) => rescheduleOrder(tx, deps, order, by, serviceByDate)),
  );
  route(
    {
      path: 'on-my-way',
      action: 'on_my_way',
      summary: 'Tell the customer that the Mower is coming',
      body: noBody,
    },
    locked(announceOnMyWay),
  );
  route({ path: 'start', action: 'start', summary: 'Start the job', body: noBody }, locked(startOrder));
  route(
    {
      path: 'complete',
      action: 'complete',
      summary: 'Finish the job, and charge for what was done',
      body: bodies.completeOrderSchema,
    },
    locked(completeOrAdd),
  );
  route(
    {
      path: 'weather-delay',
      action: 'weather_delay',
      summary: 'Put the job off for the weather',
      body: bodies.weatherDelaySchema,
    },
    locked((tx, deps, order, by, { note }) => delayOrder(tx, deps, order, { by, cause: 'weather', note })),
  );
  route(
    {
      path: 'no-access',
      action: 'no_access',
      summary: 'Put the job off because the yard cannot be entered',
      body: bodies.noAccessSchema,
    },
    locked((tx, deps, order, by, report) => delayOrder(tx, deps, order, { by, ...report })),
  );
  route(
    {
      path: 'refunds',
      action: 'refund',
      summary: 'Refund all or part of a charge',
      body: bodies.refundOrderSchema,
    },
    locked(refundOrder),
  );
  route(
    { path: 'write-off', action: 'write_off', summary: 'Let go of what is due', body: bodies.writeOffSchema },
    locked((tx, deps, order, by, { reason }) => writeOffOrder(tx, deps, order, by, reason)),
  );
  route(
    { path: 'rating', action: 'rate', summary: 'Rate the job', body: bodies.ratingSchema },
    locked(rateOrder),
  );
  route(
    { path: 'tip', action: 'tip', summary: 'Tip the Mower', body: bodies.tipSchema },
    tryingCard(tipOrder),
  );
}
