import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useIsOnTheWay } from './useIsOnTheWay';

/** An order's latest news, as its screen's title. A Mower on the way changes no status, but is newer than any. */
export function useHeadline(order: OrderDetail) {
  const t = useOrdersText();
  const isComing = useIsOnTheWay(order) && unstartedStatuses.includes(order.status);
  if (order.payBy) return t('cardDeclined');
  return isComing ? t('step.coming') : t(`headline.${order.status}`);
}
