import type { OrderDetail } from '@lawn/domain/types/order';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { lastSaleOf } from './lastSaleOf';

/** Why an order's payment failed, or undefined if it has not. */
export function useSaleVerdict(order: OrderDetail | undefined) {
  const t = useOrderMoneyText();
  if (order?.status !== 'payment_failed') return undefined;
  return t(lastSaleOf(order)?.problem === 'declined' ? 'declined' : 'notMade');
}

/** Whether the card now chosen is not the one on which the order was declined. */
export function hasOtherCard(order: OrderDetail | undefined, card: { id: string } | undefined) {
  const sale = order && lastSaleOf(order);
  return sale?.problem === 'declined' && card !== undefined && card.id !== sale.methodId;
}
