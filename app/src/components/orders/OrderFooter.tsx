import { openStatuses } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useUser } from '../../providers/session/useUser';
import { startBooking } from '../booking/startBooking';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { canPay } from './orderMoney';

/** Help, and the one thing that the order most calls for. */
export function OrderFooter({ order }: { order: OrderDetail }) {
  const t = useOrdersText();
  const moneyText = useOrderMoneyText();
  const bookingText = useBookingText();
  const common = useCommonText();
  const formats = useFormats();
  const nav = useNav();
  const { role } = useUser();

  function mainAction() {
    if (canPay(order, role)) {
      const unbooked = order.status === 'pending_payment' ? common('retry') : moneyText('chooseCard');
      const label =
        order.status === 'completed'
          ? moneyText('payAmount', { amount: formats.money(order.paymentDueCents) })
          : unbooked;
      return <Button label={label} onPress={() => nav.to('PayOrder', { id: order.id })} />;
    }
    if (openStatuses.includes(order.status) || order.quoteId || order.redoOfId) return null;
    return <Button label={bookingText('again')} onPress={() => nav.to('BookReview', startBooking(order))} />;
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('help')}
        onPress={() => nav.to('NewTicket', { orderId: order.id })}
      />
      {mainAction()}
    </ButtonRow>
  );
}
