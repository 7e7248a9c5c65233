import type { PrintableReceipt } from '@lawn/domain/types/receipt';
import { useApiQuery } from '../api/useApiQuery';

export const useReceipt = (orderId: string) => useApiQuery<PrintableReceipt>(`/orders/${orderId}/receipt`);
