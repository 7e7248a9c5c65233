import type { ConfirmOrder } from '@lawn/domain/types/orderRequests';
import type { CreatePlan } from '@lawn/domain/types/plan';
import { useWrite } from '../api/useWrite';

type Keyed<Body> = Body & { idempotencyKey: string };

/** Books one visit or, with `everyWeeks`, a plan and its first visit. */
export function useBook() {
  const order = useWrite('POST /orders/confirm', {
    request: ({ idempotencyKey, ...body }: Keyed<ConfirmOrder>) => ({ body, idempotencyKey }),
    store: 'GET /orders/:id',
  });
  const plan = useWrite('POST /plans', {
    request: ({ idempotencyKey, ...body }: Keyed<CreatePlan>) => ({ body, idempotencyKey }),
    store: 'GET /plans/:id',
  });
  return (booking: Keyed<ConfirmOrder | CreatePlan>) =>
    'everyWeeks' in booking ? plan.mutateAsync(booking) : order.mutateAsync(booking);
}
