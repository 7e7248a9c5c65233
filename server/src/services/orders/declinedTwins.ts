import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { isSameSet } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { cancelOrder } from './cancelOrder.ts';
import { lockOrder } from './changeOrder.ts';
import type { Declined, Twin } from './declinedAtYard.ts';

type Job = { services: ServiceCode[]; isNewPlan?: boolean; paying?: Pick<OrderRow, 'id' | 'planId'> };

/**
 * Whoever books or pays for a job again has given up on the try that was declined. That one could still be paid,
 * and the job would be done twice. The customer must be locked.
 */
export async function dropDeclinedTwins(tx: Tx, deps: Deps, declined: Declined, job: Job) {
  const { paying, isNewPlan = false } = job;
  const isTwin = ({ id, services }: Twin) =>
    id !== paying?.id && id !== paying?.planId && isSameSet(services, job.services);

  for (const { id } of declined.orders.filter(isTwin)) {
    const order = await lockOrder(tx, id);
    const isUnpaidJob = order.payBy !== null && unstartedStatuses.includes(order.status);
    if (order.status === 'payment_failed' || isUnpaidJob)
      await cancelOrder(tx, deps, order, { by: 'system' });
  }
  for (const { id, hasBegun } of declined.plans.filter(isTwin)) {
    // A new plan reuses a declined plan that never began, and ends one that did. A single booking ends only a plan
    // that never began.
    const isReplaced = isNewPlan ? hasBegun : !hasBegun;
    if (isReplaced) await deps.jobs.enqueue(tx, { name: 'endPlan', payload: { planId: id } });
  }
}
