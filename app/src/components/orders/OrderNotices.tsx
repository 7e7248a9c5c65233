import type { OrderDetail } from '@lawn/domain/types/order';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useFormats } from '../../providers/language/useFormats';
import { useLineName } from '../../providers/language/useServiceNames';
import { useNav } from '../../providers/navigation/useNav';
import { lastSaleOf } from '../booking/lastSaleOf';
import { SaleProblem } from '../booking/SaleProblem';
import { useSaleVerdict } from '../booking/useSaleVerdict';
import { Banner } from '../ui/Banner';
import { CardDeclinedNotice } from './CardDeclinedNotice';
import { delayNoteOf } from './delayNoteOf';
import { LateNotice } from './LateNotice';
import { PriceQuestion } from './PriceQuestion';
import { RedoNotice } from './RedoNotice';
import { useIsOnTheWay } from './useIsOnTheWay';

function DelayNotice({ order }: { order: OrderDetail }) {
  const t = useOrdersText();
  const nav = useNav();
  const isOnTheWay = useIsOnTheWay(order);
  const cause = order.delayCause ?? 'weather';
  const note = delayNoteOf(order);
  const words = {
    title: t(`delay.${cause}`),
    message: [note && `“${note}”`, t(`advice.${cause}`)].filter(Boolean).join('\n'),
  };
  // Once the Mower is on the way, a rain delay is no longer shown. A locked gate or a loose dog still is.
  if (cause === 'weather') return isOnTheWay ? null : <Banner tone="info" icon={CloudRain} {...words} />;
  if (cause === 'not_as_booked') return <Banner tone="info" {...words} />;
  return (
    <Banner
      tone="warning"
      {...words}
      action={{
        label: t('editGateNotes'),
        onPress: () => nav.to('EditYard', { id: order.yardId, focus: 'gateNotes' }),
      }}
    />
  );
}

/** Whatever about an order needs its customer's eye first. */
export function OrderNotices({ order }: { order: OrderDetail }) {
  const t = useOrdersText();
  const moneyText = useOrderMoneyText();
  const nameOf = useLineName();
  const formats = useFormats();
  const verdict = useSaleVerdict(order);
  const isChecking =
    order.status === 'pending_payment' ||
    ((order.paymentDueCents > 0 || Boolean(order.payBy)) && lastSaleOf(order)?.status === 'pending');
  return (
    <>
      <SaleProblem failure={null} isChecking={isChecking} verdict={verdict} />
      <CardDeclinedNotice order={order} />
      <PriceQuestion order={order} />
      <RedoNotice order={order} />
      {order.paymentDueCents > 0 && !isChecking && (
        <Banner
          tone="danger"
          title={moneyText('due', { amount: formats.money(order.paymentDueCents) })}
          message={moneyText('dueMessage')}
        />
      )}
      <LateNotice order={order} />
      {order.status === 'rescheduled' && <DelayNotice order={order} />}
      {order.undone.map(({ serviceCode, reason }) => (
        <Banner
          key={serviceCode}
          tone="info"
          title={t('undone', { service: nameOf(order, serviceCode) })}
          message={reason}
        />
      ))}
    </>
  );
}
