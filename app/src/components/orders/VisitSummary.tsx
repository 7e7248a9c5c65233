import { addDays } from '@lawn/domain/services/days';
import { jobStatuses, unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { isPlannedLate } from '@lawn/domain/services/workdays';
import type { OrderDetail } from '@lawn/domain/types/order';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserRound from 'lucide-react-native/icons/user-round';
import { useToday } from '../../providers/clock/useToday';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useFormats } from '../../providers/language/useFormats';
import { useServiceNames } from '../../providers/language/useServiceNames';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { hasLostDay } from './orderMoney';
import { useArrivalNews } from './useArrivalNews';
import { useIsOnTheWay } from './useIsOnTheWay';

/** Who is coming and when, or who came, above the date that was promised. */
export function VisitSummary({ order }: { order: OrderDetail }) {
  const t = useOrdersText();
  const formats = useFormats();
  const namesOf = useServiceNames();
  const today = useToday(order.timeZone);
  const isOnTheWay = useIsOnTheWay(order);
  const arrival = useArrivalNews(order);
  const { status, plannedDate, completedAt, mowerFirstName } = order;
  const mower = mowerFirstName ?? t('mower');
  const isMissed = order.hasNoDay || (unstartedStatuses.includes(status) && isPlannedLate(order));

  function progress(): { title: string; subtitle?: string } {
    if (completedAt) {
      const day = formats.dayOf(completedAt, order.timeZone);
      const notes = [
        order.completionNote && `“${order.completionNote}”`,
        order.gateClosed && t('gateClosed'),
      ];
      return { title: t('mowerDone', { mower, day }), subtitle: notes.filter(Boolean).join('\n') };
    }
    if (status === 'in_progress') return { title: t('mowerWorking', { mower }) };
    if (hasLostDay(order)) return { title: t('awaitsPayment') };
    if (isOnTheWay) return { title: t('mowerOnTheWay', { mower }), subtitle: arrival };
    if (order.hasNoDay) return { title: t('noDay') };
    if (!plannedDate || plannedDate < today)
      return order.serviceByDate < today
        ? { title: t('late'), subtitle: t('lateAdvice') }
        : { title: t('unplanned') };
    if (plannedDate === today) return { title: t('mowerToday', { mower }), subtitle: arrival };
    return {
      title: t('mowerExpected', { mower, day: formats.day(plannedDate) }),
      subtitle: plannedDate > addDays(today, 1) ? t('mayMove') : undefined,
    };
  }

  return (
    <ListGroup>
      {(jobStatuses.includes(status) || status === 'completed') && (
        <ListItem icon={UserRound} {...progress()} />
      )}
      <ListItem
        icon={CalendarDays}
        title={t(isMissed || hasLostDay(order) ? 'askedBy' : 'serviceBy', {
          day: formats.day(order.serviceByDate),
        })}
        subtitle={namesOf(order)}
      />
    </ListGroup>
  );
}
