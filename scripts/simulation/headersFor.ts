import type { ApiRequest } from './types.ts';

export const headersFor = ({ token, key }: ApiRequest) => ({
  'content-type': 'application/json',
  ...(token && { authorization: `Bearer ${token}` }),
  ...(key && { 'idempotency-key': key }),
});
