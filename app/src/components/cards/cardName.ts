import type { PaymentMethod } from '@lawn/domain/types/payment';

export const cardName = ({ brand, last4 }: Pick<PaymentMethod, 'brand' | 'last4'>) => `${brand} ${last4}`;
