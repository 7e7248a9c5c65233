import type { PhoneCall } from '@lawn/domain/types/phoneCall';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export const usePhoneCalls = () =>
  usePagedQuery<PhoneCall>('/phone-calls', { query: { limit: 100 }, pollMs: 10_000 });

export const usePhoneCallCount = () =>
  useApiQuery<{ count: number }>('/phone-calls/count', { pollMs: 10_000 }).data?.count;

export const useFinishPhoneCall = () =>
  useWrite<string>((id) => ({ path: `/phone-calls/${id}/done` }), { refresh: ['/phone-calls'] });
