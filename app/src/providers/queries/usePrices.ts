import type { Page } from '@lawn/domain/types/fields';
import type { PriceChange, ServicePrice } from '@lawn/domain/types/price';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

export const usePrices = () => useApiQuery<Page<ServicePrice>>('/prices', { pollMs: 60_000 });

export const useChangePrice = () =>
  useWrite<PriceChange, ServicePrice>((body) => ({ method: 'PATCH', path: '/prices', body }), {
    refresh: ['/prices'],
  });
