import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

const store = 'GET /mowers/:id';

export const useTeam = () => usePagedQuery('GET /mowers', { pollMs: 10_000 });

export const useMower = (id: string) => useApiQuery('GET /mowers/:id', { params: { id }, pollMs: 10_000 });

export const useInviteMower = () => useWrite('POST /mowers', { store });

export const useChangeMower = (id: string) =>
  useWrite('PATCH /mowers/:id', { params: { id }, store, quiet: true });

export const useMowerAction = (id: string, action: 'invite' | 'deactivate' | 'reactivate') =>
  useWrite(`POST /mowers/:id/${action}`, { params: { id }, store });

export const useAddTimeOff = (id: string) =>
  useWrite('POST /mowers/:id/time-off', { params: { id }, store, quiet: true });

export const useRemoveTimeOff = (id: string) =>
  useWrite('DELETE /mowers/:id/time-off/:timeOffId', {
    request: (timeOffId: string) => ({ params: { id, timeOffId } }),
  });
