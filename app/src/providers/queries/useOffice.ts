import type { AuditTopic, OrderFilter } from '@lawn/domain/types/office';
import type { Flag } from '@lawn/domain/types/order';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export const useSetup = () => useApiQuery('GET /office/setup', { pollMs: 60_000 });

export const useOfficeCounts = (pollMs = 10_000) => useApiQuery('GET /office/counts', { pollMs });

export function useAttentionCount() {
  const { flaggedOrders = 0, lostPayments = 0 } = useOfficeCounts().data ?? {};
  return flaggedOrders + lostPayments;
}

export const useLostPayments = (limit: number) =>
  useApiQuery('GET /office/lost-payments', { query: { limit }, pollMs: 10_000 });

export const useClearLostPayment = (id: string) =>
  useWrite('POST /office/lost-payments/:id/clear', {
    params: { id },
    refresh: ['GET /office/lost-payments'],
  });

export const useFlaggedOrders = (flag: Flag | undefined) =>
  usePagedQuery('GET /office/attention', { query: { flag }, pollMs: 10_000, keepPrevious: true });

export const useClearFlags = () =>
  useWrite('POST /office/attention/clear', { refresh: ['GET /office/attention'] });

/** What was searched for is not kept on the device. */
export const useOrderSearch = (query: { q?: string; show?: OrderFilter; customerId?: string }) =>
  usePagedQuery('GET /office/orders', { query, keepPrevious: true, persist: !query.q });

export const useAuditEntries = (query: { topic?: AuditTopic; subjectId?: string }) =>
  usePagedQuery('GET /office/audit', { query: { ...query, limit: 100 }, keepPrevious: true });
