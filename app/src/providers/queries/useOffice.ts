import type {
  AuditEntry,
  AuditTopic,
  ClearFlags,
  FlaggedOrder,
  OfficeCounts,
  OrderFilter,
  OrderListItem,
  Setup,
} from '@lawn/domain/types/office';
import type { Flag } from '@lawn/domain/types/order';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export const useSetup = () => useApiQuery<Setup>('/office/setup', { pollMs: 60_000 });

export const useOfficeCounts = (pollMs = 10_000) => useApiQuery<OfficeCounts>('/office/counts', { pollMs });

export const useFlaggedOrderCount = () => useOfficeCounts().data?.flaggedOrders;

export const useFlaggedOrders = (flag: Flag | undefined) =>
  usePagedQuery<FlaggedOrder>('/office/attention', { query: { flag }, pollMs: 10_000, keepPrevious: true });

export const useClearFlags = () =>
  useWrite<ClearFlags>((body) => ({ path: '/office/attention/clear', body }), {
    refresh: ['/office/attention'],
  });

/** What was searched for is not kept on the device. */
export const useOrderSearch = (query: { q?: string; show?: OrderFilter; customerId?: string }) =>
  usePagedQuery<OrderListItem>('/office/orders', { query, keepPrevious: true, persist: !query.q });

export const useAuditEntries = (query: { topic?: AuditTopic; subjectId?: string }) =>
  usePagedQuery<AuditEntry>('/office/audit', { query: { ...query, limit: 100 }, keepPrevious: true });
