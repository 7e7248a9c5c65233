import type { TaxPlace } from '@lawn/domain/types/price';
import { useEffect } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export const useChangeCompany = () => useWrite('PATCH /company', { store: 'GET /company' });

/** Loads every page, since the rates are sorted and searched by names that the server does not go by. */
export function useTaxRates() {
  const rates = usePagedQuery('GET /tax-rates', { query: { limit: 100 } });
  const { hasNextPage, fetchNextPage, data } = rates;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage, data]);
  return rates;
}

export const useSetTaxRate = () => useWrite('PUT /tax-rates', { refresh: ['GET /tax-rates'] });

export const useRemoveTaxRate = () =>
  useWrite('DELETE /tax-rates', {
    request: ({ region, postalCode }: TaxPlace) => ({ query: { region, postalCode } }),
    refresh: ['GET /tax-rates'],
  });

export const useServedZips = () => useApiQuery('GET /served-zips');

export const useSetServedZips = () => useWrite('PUT /served-zips', { store: 'GET /served-zips' });
