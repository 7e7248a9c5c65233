import type { Caller } from '../../types/caller.ts';
import type { OrderRow } from '../../types/tables/orders.ts';

/** An order, with its photos and receipt, is seen by its customer, its present Mower and any agent. */
export const maySeeOrder = (caller: Caller, order: Pick<OrderRow, 'customerId' | 'mowerId'>) =>
  caller.role === 'agent' || order[caller.role === 'mower' ? 'mowerId' : 'customerId'] === caller.userId;
