import type {
  Customer,
  CustomerChange,
  CustomerListItem,
  CustomerSearch,
  NewCustomer,
  UnplacedYard,
} from '@lawn/domain/types/office';
import type { OwnPricesChange } from '@lawn/domain/types/yard';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

const pathOf = ({ id }: { id: string }) => `/office/customers/${id}`;

export const useCustomerSearch = (q: string, show?: CustomerSearch['show']) =>
  usePagedQuery<CustomerListItem>('/office/customers', {
    query: { q, show },
    keepPrevious: true,
    persist: !q,
  });

export const useCustomer = (id: string | undefined) => useApiQuery<Customer>(id ? pathOf({ id }) : null);

export const useAddCustomer = () =>
  useWrite<NewCustomer, Customer>((body) => ({ path: '/office/customers', body }), { store: pathOf });

export const useChangeCustomer = (id: string) =>
  useWrite<CustomerChange, Customer>((body) => ({ method: 'PATCH', path: pathOf({ id }), body }), {
    store: pathOf,
  });

export const useInviteCustomer = (id: string) =>
  useWrite<void, Customer>(() => ({ path: `${pathOf({ id })}/invite` }), { store: pathOf });

export const useChangeOwnPrices = (yardId: string) =>
  useWrite<OwnPricesChange>((body) => ({ method: 'PATCH', path: `/yards/${yardId}/prices`, body }), {
    refresh: ['/yards'],
  });

export const useUnplacedYards = () =>
  usePagedQuery<UnplacedYard>('/office/unplaced-yards', { pollMs: 10_000 });

export const useStatesToCheck = () =>
  usePagedQuery<UnplacedYard>('/office/states-to-check', { pollMs: 10_000 });
