import type { CustomerSearch } from '@lawn/domain/types/office';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export const useCustomerSearch = (q: string, show?: CustomerSearch['show']) =>
  usePagedQuery('GET /office/customers', {
    query: { q, show },
    keepPrevious: true,
    persist: !q,
  });

export const useCustomer = (id: string | undefined) =>
  useApiQuery('GET /office/customers/:id', { params: id ? { id } : null });

export const useAddCustomer = () =>
  useWrite('POST /office/customers', { store: 'GET /office/customers/:id' });

export const useChangeCustomer = (id: string) =>
  useWrite('PATCH /office/customers/:id', { params: { id }, store: 'GET /office/customers/:id' });

export const useInviteCustomer = (id: string) =>
  useWrite('POST /office/customers/:id/invite', { params: { id }, store: 'GET /office/customers/:id' });

export const useChangeOwnPrices = (yardId: string) =>
  useWrite('PATCH /yards/:id/prices', { params: { id: yardId }, refresh: ['GET /yards'] });

export const useUnplacedYards = () => usePagedQuery('GET /office/unplaced-yards', { pollMs: 10_000 });

export const useStatesToCheck = () => usePagedQuery('GET /office/states-to-check', { pollMs: 10_000 });
