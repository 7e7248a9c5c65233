import type { Sent, WriteKey } from '@lawn/domain/types/routes/table';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

type ActionKey = Exclude<
  Extract<WriteKey, `POST /orders/:id/${string}`>,
  `${string}/${'photos' | 'work-reports' | 'suggest-work'}`
>;
type ActionOf<Key> = Key extends `POST /orders/:id/${infer Action}` ? Action : never;

export const useOrders = () => usePagedQuery('GET /orders', { pollMs: 15_000 });

export const useOrder = (id: string | null | undefined) =>
  useApiQuery('GET /orders/:id', { params: id ? { id } : null, pollMs: 4000 });

/** Any POST to `/orders/:id/<action>`. Each answers with the order as it then is. */
export function useOrderAction<Action extends ActionOf<ActionKey>>(
  id: string,
  action: Action,
  options?: { quiet?: boolean; onSuccess?: () => unknown },
) {
  return useWrite<ActionKey, Sent<`POST /orders/:id/${Action}`, 'body'>>(`POST /orders/:id/${action}`, {
    request: (body) => ({ params: { id }, body }),
    store: 'GET /orders/:id',
    ...options,
  });
}
