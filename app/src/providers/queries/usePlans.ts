import type { SpringPlan } from '@lawn/domain/types/plan';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

const store = 'GET /plans/:id';

export const usePlans = () => usePagedQuery('GET /plans');

export const usePlan = (id: string) => useApiQuery('GET /plans/:id', { params: { id }, pollMs: 10_000 });

export const useChangePlan = (id: string) => useWrite('PATCH /plans/:id', { params: { id }, store });

/** `resume` takes a card and the total that the customer agrees to. `skip` takes the visit's date. */
export const usePlanAction = (id: string, action: 'skip' | 'pause' | 'resume' | 'end') =>
  useWrite(`POST /plans/:id/${action}`, { params: { id }, store });

export const useSignUpForSpring = () =>
  useWrite('POST /plans/spring', {
    request: ({ idempotencyKey, ...body }: SpringPlan & { idempotencyKey: string }) => ({
      body,
      idempotencyKey,
    }),
    store,
  });
