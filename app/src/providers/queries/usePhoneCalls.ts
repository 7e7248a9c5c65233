import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export const usePhoneCalls = () =>
  usePagedQuery('GET /phone-calls', { query: { limit: 100 }, pollMs: 10_000 });

export const usePhoneCallCount = () => useApiQuery('GET /phone-calls/count', { pollMs: 10_000 }).data?.count;

export const useFinishPhoneCall = () =>
  useWrite('POST /phone-calls/:id/done', {
    request: (id: string) => ({ params: { id } }),
    refresh: ['GET /phone-calls'],
  });
