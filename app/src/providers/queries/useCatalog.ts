import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

export const useCatalog = () => useApiQuery('GET /catalog', { pollMs: 60_000 });

export const useChangePrice = () => useWrite('PATCH /prices', { refresh: ['GET /catalog'] });
