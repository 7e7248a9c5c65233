import type { Day } from '@lawn/domain/types/fields';
import type { ServiceCode } from '@lawn/domain/types/price';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export const useOffRoad = () => useApiQuery('GET /office/off-road', { pollMs: 60_000 });

export const useExpectedLoad = () => useApiQuery('GET /office/expected-load');

export const useOrderStops = (id: string, day: Day) =>
  useWrite('PUT /mowers/:id/stop-order/:day', { params: { id, day } });

export const useReleaseStops = (id: string, day: Day) =>
  useWrite('DELETE /mowers/:id/stop-order/:day', { params: { id, day } });

/** Never kept on the device, where it would soon be untrue. */
export const useArrival = (orderId: string | null) =>
  useApiQuery('GET /orders/:id/arrival', {
    params: orderId ? { id: orderId } : null,
    pollMs: 10_000,
    persist: false,
  });

export const useYardMinutes = (id: string) => useApiQuery('GET /yards/:id/minutes', { params: { id } });

export const useSetYardMinutes = (id: string) =>
  useWrite('PUT /yards/:id/minutes', { params: { id }, store: 'GET /yards/:id/minutes' });

export const useYardProfits = (targetCentsPerHour: number | undefined) =>
  usePagedQuery('GET /reports/yard-profit', { query: { targetCentsPerHour }, keepPrevious: true });

type Proposal = { id: string; services: ServiceCode[]; priceCents: number };

/** Gives a yard its own price for one service, or for a set of them. A plan at that yard then asks its customer. */
export function useProposePrice(onSuccess: (proposal: Proposal) => void) {
  const forOne = useWrite('PATCH /yards/:id/prices', {
    request: ({ id, services, priceCents }: Proposal) => ({
      params: { id },
      body: Object.fromEntries(services.map((code) => [code, priceCents])),
    }),
    onSuccess: (_, proposal) => onSuccess(proposal),
  });
  const forSet = useWrite('PUT /yards/:id/prices/set', {
    request: ({ id, ...body }: Proposal) => ({ params: { id }, body }),
    onSuccess: (_, proposal) => onSuccess(proposal),
  });
  return (proposal: Proposal) => (proposal.services.length === 1 ? forOne : forSet).mutate(proposal);
}
