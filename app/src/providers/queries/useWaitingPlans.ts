import type { OfferCut, PausedPlans, WaitingPlan, WaitReason } from '@lawn/domain/types/waitingPlan';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';
import { useOfficeCounts } from './useOffice';

const path = '/office/plans';

export const useWaitingPlans = (reason: WaitReason | undefined) =>
  usePagedQuery<WaitingPlan>(path, { query: { reason }, pollMs: 10_000, keepPrevious: true });

/** A plan that its customer paused is listed, but is no work for the office. */
export function useWaitingPlanCount() {
  const counts = Object.entries(useOfficeCounts().data?.plansByReason ?? {});
  return counts.reduce((total, [reason, count]) => total + (reason === 'requested' ? 0 : count), 0);
}

export const useRecordYes = () =>
  useWrite<WaitingPlan>(
    ({ id, customer, proposedTotalCents }) => ({
      method: 'PATCH',
      path: `/plans/${id}`,
      customerId: customer.id,
      body: { expectedTotalCents: proposedTotalCents },
    }),
    { refresh: [path] },
  );

export const useEndWaitingPlan = () =>
  useWrite<WaitingPlan>(({ id, customer }) => ({ path: `/plans/${id}/end`, customerId: customer.id }), {
    refresh: [path],
  });

export const useCountPausedPlans = () =>
  useWrite<OfferCut, PausedPlans>((body) => ({ path: `${path}/paused-by`, body }));
