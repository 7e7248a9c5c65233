import type { Order } from '@lawn/domain/types/order';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useNav } from '../../providers/navigation/useNav';
import { Banner } from '../ui/Banner';
import { useDeclineAdvice } from './useDeclineAdvice';

/** The app opens on Book, so a visit that waits for another card is shown there too. */
export function DeclinedJobNotice({ order }: { order: Order }) {
  const t = useBookingText();
  const moneyText = useOrderMoneyText();
  const nav = useNav();
  return (
    <Banner
      tone="danger"
      title={moneyText('declinedFor', { number: order.number })}
      message={useDeclineAdvice(order)}
      action={{ label: t('payNow'), onPress: () => nav.to('PayOrder', { id: order.id }) }}
    />
  );
}
