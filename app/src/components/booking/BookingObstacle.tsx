import type { Order } from '@lawn/domain/types/order';
import type { Yard } from '@lawn/domain/types/yard';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { Banner } from '../ui/Banner';

/** Why the yard cannot be booked now, with the way out. */
export function BookingObstacle({ yard, owing }: { yard: Yard; owing?: Order }) {
  const t = useBookingText();
  const nav = useNav();
  const formats = useFormats();
  const editYard = () => nav.to('EditYard', { id: yard.id });
  if (owing)
    return (
      <Banner
        tone="warning"
        title={t('paymentDue', { amount: formats.money(owing.paymentDueCents) })}
        message={t('paymentDueMessage')}
        action={{
          label: t('payNow'),
          variant: 'primary',
          onPress: () => nav.to('PayOrder', { id: owing.id }),
        }}
      />
    );
  if (yard.rateBasisPoints === null)
    return (
      <Banner
        tone="warning"
        title={t('notServed')}
        message={t('notServedMessage')}
        action={{ label: t('checkAddress'), onPress: editYard }}
      />
    );
  if (yard.timeZone === null)
    return (
      <Banner
        tone="warning"
        title={t('unplaced')}
        message={t('unplacedMessage')}
        action={{ label: t('placePin'), onPress: editYard }}
      />
    );
  return <Banner tone="warning" title={t('noMenu')} />;
}
