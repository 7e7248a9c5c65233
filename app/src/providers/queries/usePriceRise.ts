import type { RiseQuery } from '@lawn/domain/types/priceRise';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

const store = 'GET /price-rise';

export const usePriceRise = () => useApiQuery('GET /price-rise');

export const useRisePreview = (query: RiseQuery) =>
  useApiQuery('GET /price-rise/preview', { query, pollMs: false });

export const useRaisedPlans = (query: RiseQuery) =>
  usePagedQuery('GET /price-rise/plans', { query, pollMs: false });

export const useSetPriceRise = () => useWrite('POST /price-rise', { store });

export const useCallOffPriceRise = () => useWrite('DELETE /price-rise', { store });
