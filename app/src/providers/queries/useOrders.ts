import type { Order, OrderDetail } from '@lawn/domain/types/order';
import type * as requests from '@lawn/domain/types/orderRequests';
import type { AcceptWork } from '@lawn/domain/types/workReport';
import type { z } from 'zod';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

type Bodies = {
  pay: requests.PayOrder;
  cancel: z.infer<typeof requests.cancelOrderSchema>;
  reschedule: z.infer<typeof requests.rescheduleOrderSchema>;
  rating: requests.Rating;
  tip: requests.Tip;
  'on-my-way': object;
  start: object;
  complete: requests.CompleteOrder;
  'weather-delay': z.infer<typeof requests.weatherDelaySchema>;
  'no-access': z.infer<typeof requests.noAccessSchema>;
  assign: { mowerId: string; plannedDate?: string };
  'accept-work': AcceptWork;
  refunds: requests.RefundOrder;
  'write-off': z.infer<typeof requests.writeOffSchema>;
};

export const useOrders = () => usePagedQuery<Order>('/orders', { pollMs: 15_000 });

export const useOrder = (id: string | null | undefined) =>
  useApiQuery<OrderDetail>(id ? `/orders/${id}` : null, { pollMs: 4000 });

/** Any POST to `/orders/:id/<action>`. Each answers with the order as it then is. */
export const useOrderAction = <Action extends keyof Bodies>(
  id: string,
  action: Action,
  options?: { quiet?: boolean; onSuccess?: () => unknown },
) =>
  useWrite<Bodies[Action], OrderDetail>((body) => ({ path: `/orders/${id}/${action}`, body }), {
    store: `/orders/${id}`,
    ...options,
  });
