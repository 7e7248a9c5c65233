import type { OrderDetail } from '@lawn/domain/types/order';
import type { ApiFailure } from '../../types/apiFailure';

/** What a refused booking or payment sends beside its error. */
export const besideError = (failure: ApiFailure | null | undefined) =>
  (failure?.kind === 'refused' ? failure.body : {}) as {
    order?: OrderDetail;
    orderId?: string;
    totalCents?: number;
  };
