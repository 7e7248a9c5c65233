import { useApiQuery } from '../api/useApiQuery';

/** Watches for a write whose reply was never seen, and gives the id of what it made once the server has it. */
export const useRequestOutcome = (key: string | undefined) =>
  useApiQuery('GET /me/request', {
    query: key ? { key } : null,
    pollMs: 3000,
    staleMs: 0,
    persist: false,
  }).data?.recordId ?? undefined;
