import type { ChangePlan, Plan, SkipVisit } from '@lawn/domain/types/plan';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

const store = (plan: Plan) => `/plans/${plan.id}`;

export const usePlans = () => usePagedQuery<Plan>('/plans');

export const usePlan = (id: string) => useApiQuery<Plan>(`/plans/${id}`, { pollMs: 10_000 });

export const useChangePlan = (id: string) =>
  useWrite<ChangePlan, Plan>((body) => ({ method: 'PATCH', path: `/plans/${id}`, body }), { store });

/** Resuming takes the card and the total that the customer agrees to, and skipping the visit's date. */
export const usePlanAction = (id: string, action: 'skip' | 'pause' | 'resume' | 'end') =>
  useWrite<Pick<ChangePlan, 'paymentMethodId' | 'expectedTotalCents'> & SkipVisit, Plan>(
    (body) => ({ path: `/plans/${id}/${action}`, body }),
    { store },
  );
