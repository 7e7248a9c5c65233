import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { lockOrder, type OrderChange } from '../orders/changeOrder.ts';
import { isUnstarted, type Visit } from './rhythm.ts';

/** Cancels those of the visits that are still unstarted once locked, and returns them. */
export async function cancelVisits(tx: Tx, deps: Deps, visits: Visit[], by: OrderChange['by']) {
  const cancelled: Visit[] = [];
  for (const visit of visits.filter(isUnstarted)) {
    const order = await lockOrder(tx, visit.id);
    if (!isUnstarted(order)) continue;
    await cancelOrder(tx, deps, order, { by });
    cancelled.push(visit);
  }
  return cancelled;
}
