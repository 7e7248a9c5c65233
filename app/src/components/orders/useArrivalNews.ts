import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useToday } from '../../providers/clock/useToday';
import { useRoadsText } from '../../providers/language/translations/useRoadsText';
import { useFormats } from '../../providers/language/useFormats';
import { useArrival } from '../../providers/queries/useRoads';
import { useIsOnTheWay } from './useIsOnTheWay';

/** On the day, how many stops come first, and then how far away the Mower is. */
export function useArrivalNews(order: OrderDetail) {
  const t = useRoadsText();
  const formats = useFormats();
  const today = useToday(order.timeZone);
  const isOnTheWay = useIsOnTheWay(order);
  const isAwaited = unstartedStatuses.includes(order.status) && (isOnTheWay || order.plannedDate === today);
  const { stopsAhead = null, minutesAway = null } = useArrival(isAwaited ? order.id : null).data ?? {};
  if (isOnTheWay)
    return minutesAway === null ? undefined : t('minutesAway', { time: formats.minutes(minutesAway) });
  if (stopsAhead === null) return undefined;
  return stopsAhead === 0 ? t('youAreNext') : t('stopsAhead', { count: stopsAhead });
}
