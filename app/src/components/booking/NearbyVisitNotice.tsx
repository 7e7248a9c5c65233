import { daysBetween } from '@lawn/domain/services/days';
import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { Day } from '@lawn/domain/types/fields';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useOrders } from '../../providers/queries/useOrders';
import { Banner } from '../ui/Banner';

const weekDays = 7;

/** Says so when the yard is already booked within the week, since Book again makes a second order in two taps. */
export function NearbyVisitNotice({ yardId, date }: { yardId: string; date: Day }) {
  const t = useBookingText();
  const formats = useFormats();
  const nearby = useOrders().items?.find(
    (order) =>
      order.yardId === yardId &&
      jobStatuses.includes(order.status) &&
      Math.abs(daysBetween(order.serviceByDate, date)) < weekDays,
  );
  if (!nearby) return null;
  return <Banner message={t('alreadyBooked', { day: formats.day(nearby.serviceByDate) })} />;
}
