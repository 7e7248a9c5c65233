import type { Page } from '@lawn/domain/types/fields';
import type { ServicePrice, SetServicePrice } from '@lawn/domain/types/price';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

export const usePrices = () => useApiQuery<Page<ServicePrice>>('/prices', { pollMs: 60_000 });

export const useSetPrice = () =>
  useWrite<SetServicePrice, ServicePrice>((body) => ({ method: 'PUT', path: '/prices', body }), {
    refresh: ['/prices'],
  });
