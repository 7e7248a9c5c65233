import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

const store = 'GET /season';

export const useSeason = () => useApiQuery('GET /season', { pollMs: false, staleMs: 60_000 });

export const useSeasonPlans = () => useApiQuery('GET /season/plans', { pollMs: 10_000 });

export const useSetSeason = () => useWrite('PUT /season', { store });

export const useRemoveSeason = () => useWrite('DELETE /season', { store });
