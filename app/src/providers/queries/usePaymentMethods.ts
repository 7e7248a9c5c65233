import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

const refresh = ['GET /payment-methods'] as const;

/** All of them: an account's cards fit on one page. */
export const usePaymentMethods = () => useApiQuery('GET /payment-methods');

export const useAddPaymentMethod = () =>
  useWrite('POST /payment-methods', {
    request: (nonce: string) => ({ body: { nonce } }),
    refresh,
    quiet: true,
  });

export const useRemovePaymentMethod = () =>
  useWrite('DELETE /payment-methods/:id', {
    request: (id: string) => ({ params: { id } }),
    refresh,
    quiet: true,
  });

export const useSetDefaultPaymentMethod = () =>
  useWrite('POST /payment-methods/:id/default', { request: (id: string) => ({ params: { id } }), refresh });
