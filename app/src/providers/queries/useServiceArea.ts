import type { CompanyChange } from '@lawn/domain/types/company';
import type { ServedZips, ServedZipsEdit, TaxPlace, TaxRate } from '@lawn/domain/types/price';
import { useEffect } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export const useChangeCompany = () =>
  useWrite<CompanyChange>((body) => ({ method: 'PATCH', path: '/company', body }), { store: '/company' });

/** Loads every page, since the rates are sorted and searched by names that the server does not go by. */
export function useTaxRates() {
  const rates = usePagedQuery<TaxRate>('/tax-rates', { query: { limit: 100 } });
  const { hasNextPage, fetchNextPage, data } = rates;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage, data]);
  return rates;
}

export const useSetTaxRate = () =>
  useWrite<TaxRate>((body) => ({ method: 'PUT', path: '/tax-rates', body }), { refresh: ['/tax-rates'] });

export const useRemoveTaxRate = () =>
  useWrite<TaxPlace>(
    ({ region, postalCode }) => ({ method: 'DELETE', path: '/tax-rates', query: { region, postalCode } }),
    {
      refresh: ['/tax-rates'],
    },
  );

export const useServedZips = () => useApiQuery<ServedZips>('/served-zips');

export const useSetServedZips = () =>
  useWrite<ServedZipsEdit>((body) => ({ method: 'PUT', path: '/served-zips', body }), {
    store: '/served-zips',
  });
