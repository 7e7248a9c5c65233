import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

const refresh = ['GET /agents'] as const;

export const useAgents = () => usePagedQuery('GET /agents');

export const useInviteAgent = () => useWrite('POST /agents', { refresh });

export const useChangeAgent = (id: string) => useWrite('PATCH /agents/:id', { params: { id }, refresh });

export const useAgentAction = (id: string, action: 'invite' | 'deactivate' | 'reactivate') =>
  useWrite(`POST /agents/:id/${action}`, { params: { id }, refresh });

export const useRefundLimit = () => useApiQuery('GET /refund-limit');

export const useSetRefundLimit = () => useWrite('PUT /refund-limit', { store: 'GET /refund-limit' });
