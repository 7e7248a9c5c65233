import type { InviteMower, Mower, MowerChange, TimeOffInput } from '@lawn/domain/types/team';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

const store = (mower: Mower) => `/mowers/${mower.id}`;

export const useTeam = () => usePagedQuery<Mower>('/mowers', { pollMs: 10_000 });

export const useMower = (id: string) => useApiQuery<Mower>(`/mowers/${id}`, { pollMs: 10_000 });

export const useInviteMower = () =>
  useWrite<InviteMower, Mower>((body) => ({ path: '/mowers', body }), { store });

export const useChangeMower = (id: string) =>
  useWrite<MowerChange, Mower>((body) => ({ method: 'PATCH', path: `/mowers/${id}`, body }), {
    store,
    quiet: true,
  });

export const useMowerAction = (id: string, action: 'invite' | 'deactivate' | 'reactivate') =>
  useWrite<void, Mower>(() => ({ path: `/mowers/${id}/${action}` }), { store });

export const useAddTimeOff = (id: string) =>
  useWrite<TimeOffInput, Mower>((body) => ({ path: `/mowers/${id}/time-off`, body }), { store, quiet: true });

export const useRemoveTimeOff = (id: string) =>
  useWrite<string>((timeOffId) => ({ method: 'DELETE', path: `/mowers/${id}/time-off/${timeOffId}` }));
