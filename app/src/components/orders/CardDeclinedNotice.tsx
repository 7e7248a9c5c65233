import type { OrderDetail } from '@lawn/domain/types/order';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useFormats } from '../../providers/language/useFormats';
import { lastSaleOf } from '../booking/lastSaleOf';
import { cardName } from '../cards/cardName';
import { Banner } from '../ui/Banner';

/** For a job whose evening hold was declined: by when to pay, or that it has lost its day. */
export function CardDeclinedNotice({ order }: { order: OrderDetail }) {
  const t = useOrderMoneyText();
  const formats = useFormats();
  const sale = lastSaleOf(order);
  if (!order.payBy || sale?.status !== 'failed') return null;
  const state = sale.problem === 'declined' ? 'declined' : 'unanswered';
  return (
    <Banner
      tone="danger"
      title={t(`payment.${state}`, { card: sale.card ? cardName(sale.card) : t('someCard') })}
      message={
        order.plannedDate
          ? t('payToKeepDay', { when: formats.instant(order.payBy, order.timeZone) })
          : t('payForNewDay')
      }
    />
  );
}
