import { useApiQuery } from '../api/useApiQuery';

export const useCompany = () => useApiQuery('GET /company', { pollMs: false, staleMs: 60_000 });
