import type { OrderDetail } from '@lawn/domain/types/order';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { lastSaleOf } from '../booking/lastSaleOf';
import { useDeclineAdvice } from '../booking/useDeclineAdvice';
import { cardName } from '../cards/cardName';
import { Banner } from '../ui/Banner';

/** For a job whose evening hold was declined: by when to pay, or that it has lost its day. */
export function CardDeclinedNotice({ order }: { order: OrderDetail }) {
  const t = useOrderMoneyText();
  const advice = useDeclineAdvice(order);
  const sale = lastSaleOf(order);
  if (!order.payBy || sale?.status !== 'failed') return null;
  const state = sale.problem === 'declined' ? 'declined' : 'unanswered';
  return (
    <Banner
      tone="danger"
      title={t(`payment.${state}`, { card: sale.card ? cardName(sale.card) : t('someCard') })}
      message={advice}
    />
  );
}
