import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

export const usePrices = () => useApiQuery('GET /prices', { pollMs: 60_000 });

export const useChangePrice = () => useWrite('PATCH /prices', { refresh: ['GET /prices'] });
