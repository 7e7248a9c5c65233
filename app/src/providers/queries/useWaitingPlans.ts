import type { WaitingPlan, WaitReason } from '@lawn/domain/types/waitingPlan';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';
import { useOfficeCounts } from './useOffice';

export const useWaitingPlans = (reason: WaitReason | undefined) =>
  usePagedQuery('GET /office/plans', { query: { reason }, pollMs: 10_000, keepPrevious: true });

/** A plan that its customer paused is listed, but is no work for the office. */
export function useWaitingPlanCount() {
  const counts = Object.entries(useOfficeCounts().data?.plansByReason ?? {});
  return counts.reduce((total, [reason, count]) => total + (reason === 'requested' ? 0 : count), 0);
}

export const useRecordYes = () =>
  useWrite('PATCH /plans/:id', {
    request: ({ id, customer, proposedTotalCents }: WaitingPlan) => ({
      params: { id },
      customerId: customer.id,
      body: { expectedTotalCents: proposedTotalCents ?? undefined },
    }),
    refresh: ['GET /office/plans'],
  });

export const useEndWaitingPlan = () =>
  useWrite('POST /plans/:id/end', {
    request: ({ id, customer }: WaitingPlan) => ({ params: { id }, customerId: customer.id, body: {} }),
    refresh: ['GET /office/plans'],
  });

export const useCountPausedPlans = () => useWrite('POST /office/plans/paused-by', {});
