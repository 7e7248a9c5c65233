import { useApiQuery } from '../api/useApiQuery';

export const useReceipt = (orderId: string) =>
  useApiQuery('GET /orders/:id/receipt', { params: { id: orderId } });
