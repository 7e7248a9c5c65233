import type { ServiceChange } from '@lawn/domain/types/service';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

export const useCatalog = () => useApiQuery('GET /catalog', { pollMs: 60_000 });

const refresh = ['GET /catalog'] as const;

export const useChangePrice = () => useWrite('PATCH /prices', { refresh });

export const useAddService = () => useWrite('POST /services', { refresh });

export const useChangeService = () =>
  useWrite('PATCH /services/:code', {
    request: ({ code, ...body }: ServiceChange & { code: string }) => ({ params: { code }, body }),
    refresh,
  });

export const useOrderServices = () => useWrite('PUT /services/order', { refresh });

export const useChangePriceRules = () => useWrite('PATCH /price-rules', { refresh });

export const useChangeSetPrice = (yardId: string) =>
  useWrite('PUT /yards/:id/prices/set', { params: { id: yardId }, refresh: ['GET /yards'] });
