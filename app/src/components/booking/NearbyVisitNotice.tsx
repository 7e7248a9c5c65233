import { daysBetween } from '@lawn/domain/services/days';
import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { Day } from '@lawn/domain/types/fields';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useOrders } from '../../providers/queries/useOrders';
import { usePlans } from '../../providers/queries/usePlans';
import { Banner } from '../ui/Banner';

const weekDays = 7;

/** Says so when a visit by this date would double another, since Book again makes an order in two taps. */
export function NearbyVisitNotice({ yardId, date }: { yardId: string; date: Day }) {
  const t = useBookingText();
  const formats = useFormats();
  const orders = useOrders().items ?? [];
  const plans = usePlans().items ?? [];
  const daysTo = ({ serviceByDate }: { serviceByDate: Day }) => Math.abs(daysBetween(serviceByDate, date));

  const [planned] = plans
    // A plan whose first payment is still being checked is the very booking on screen.
    .filter(({ status, visits }) => status === 'active' && visits[0]?.status !== 'pending_payment')
    .flatMap((plan) => (plan.yardId === yardId ? plan.visits : []))
    .sort((a, b) => daysTo(a) - daysTo(b));
  const booked = orders.find(
    (order) => order.yardId === yardId && jobStatuses.includes(order.status) && daysTo(order) < weekDays,
  );
  const visit = planned ?? booked;
  if (!visit) return null;
  return (
    <Banner
      message={t(planned ? 'alreadyPlanned' : 'alreadyBooked', { day: formats.day(visit.serviceByDate) })}
    />
  );
}
