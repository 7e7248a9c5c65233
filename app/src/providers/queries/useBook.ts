import type { OrderDetail } from '@lawn/domain/types/order';
import type { ConfirmOrder } from '@lawn/domain/types/orderRequests';
import type { CreatePlan, Plan } from '@lawn/domain/types/plan';
import { useWrite } from '../api/useWrite';

/** Books one visit or, with `everyWeeks`, a plan and its first visit. */
export const useBook = () =>
  useWrite<(ConfirmOrder | CreatePlan) & { idempotencyKey: string }, OrderDetail | Plan>(
    ({ idempotencyKey, ...body }) => ({
      path: 'everyWeeks' in body ? '/plans' : '/orders/confirm',
      body,
      idempotencyKey,
    }),
    { store: (made) => ('visits' in made ? `/plans/${made.id}` : `/orders/${made.id}`) },
  );
