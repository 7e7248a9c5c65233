import type { Page } from '@lawn/domain/types/fields';
import type { PaymentMethod } from '@lawn/domain/types/payment';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

const path = '/payment-methods';
const refresh = [path];

/** All of them: an account's cards fit on one page. */
export const usePaymentMethods = () => useApiQuery<Page<PaymentMethod>>(path);

export const useAddPaymentMethod = () =>
  useWrite<string, PaymentMethod>((nonce) => ({ path, body: { nonce } }), { refresh, quiet: true });

export const useRemovePaymentMethod = () =>
  useWrite<string>((id) => ({ method: 'DELETE', path: `${path}/${id}` }), { refresh, quiet: true });

export const useSetDefaultPaymentMethod = () =>
  useWrite<string>((id) => ({ path: `${path}/${id}/default` }), { refresh });
