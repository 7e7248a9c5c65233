import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { isPlannedLate } from '@lawn/domain/services/workdays';
import type { Order } from '@lawn/domain/types/order';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useToday } from '../../providers/clock/useToday';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useFormats } from '../../providers/language/useFormats';
import { Banner } from '../ui/Banner';

/** Says so when nobody can come by the service-by date. */
export function LateNotice({ order }: { order: Order }) {
  const t = useOrdersText();
  const formats = useFormats();
  const today = useToday(order.timeZone);
  const { plannedDate, serviceByDate } = order;
  const lateDay = isPlannedLate(order) && plannedDate! > today ? plannedDate : null;
  if (!unstartedStatuses.includes(order.status) || order.payBy || !(lateDay || order.hasNoDay)) return null;
  return (
    <Banner
      tone="warning"
      icon={CalendarX}
      title={t('cannotComeBy', { day: formats.day(serviceByDate) })}
      message={lateDay ? t('lateDay', { day: formats.day(lateDay, 'long') }) : t('noDayAdvice')}
    />
  );
}
