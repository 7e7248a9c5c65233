import type { OrderDetail } from '@lawn/domain/types/order';
import type { Api } from '../../types/area.ts';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { asCardAttempt } from '../cards/cardAttempts.ts';
import { serve } from '../http/serve.ts';
import { actOnOrder } from './actOnOrder.ts';
import { cancelOrder } from './cancelOrder.ts';
import { delayOrder, rescheduleOrder } from './delayOrder.ts';
import { startOrder } from './mowerWork.ts';
import { payOrder } from './payOrder.ts';
import { rateOrder } from './rateOrder.ts';
import { redoOrder } from './redoOrder.ts';
import { refundOrder } from './refundOrder.ts';
import { tipOrder } from './tipOrder.ts';
import { completeOrAdd } from './workReports/reportWork.ts';
import { writeOffOrder } from './writeOffOrder.ts';

type UseCase<Body> = (deps: Deps, caller: Caller, orderId: string, body: Body) => Promise<OrderDetail>;

/** Turns a change into a use case that locks the order, makes the change once, and settles its money. */
const locked =
  <Body>(
    work: (tx: Tx, deps: Deps, order: OrderRow, by: Caller, body: Body) => Promise<unknown>,
  ): UseCase<Body> =>
  (deps, caller, orderId, body) =>
    actOnOrder(deps, caller, orderId, (tx, order) => work(tx, deps, order, caller, body));

const tryingCard =
  <Body>(useCase: UseCase<Body>): UseCase<Body> =>
  (deps, caller, orderId, body) =>
    asCardAttempt(deps, caller, () => useCase(deps, caller, orderId, body));

export function actionRoutes(api: Api, apiDeps: Deps) {
  const handle =
    <Body>(useCase: UseCase<Body>) =>
    ({ caller, params, body }: { caller: Caller; params: { id: string }; body: Body }) =>
      useCase(apiDeps, caller, params.id, body);

  serve(api, 'POST /orders/:id/pay', handle(tryingCard(payOrder)));
  serve(
    api,
    'POST /orders/:id/cancel',
    handle(locked((tx, deps, order, by, { reason }) => cancelOrder(tx, deps, order, { by, reason }))),
  );
  serve(
    api,
    'POST /orders/:id/reschedule',
    handle(
      locked((tx, deps, order, by, { serviceByDate }) => rescheduleOrder(tx, deps, order, by, serviceByDate)),
    ),
  );
  serve(api, 'POST /orders/:id/start', handle(locked(startOrder)));
  serve(api, 'POST /orders/:id/complete', handle(locked(completeOrAdd)));
  serve(
    api,
    'POST /orders/:id/weather-delay',
    handle(
      locked((tx, deps, order, by, { note }) => delayOrder(tx, deps, order, { by, cause: 'weather', note })),
    ),
  );
  serve(
    api,
    'POST /orders/:id/no-access',
    handle(locked((tx, deps, order, by, report) => delayOrder(tx, deps, order, { by, ...report }))),
  );
  serve(api, 'POST /orders/:id/refunds', handle(locked(refundOrder)));
  serve(
    api,
    'POST /orders/:id/write-off',
    handle(locked((tx, deps, order, by, { reason }) => writeOffOrder(tx, deps, order, by, reason))),
  );
  serve(api, 'POST /orders/:id/redo', handle(redoOrder));
  serve(api, 'POST /orders/:id/rating', handle(locked(rateOrder)));
  serve(api, 'POST /orders/:id/tip', handle(tryingCard(tipOrder)));
}
