import { canDo } from '@lawn/domain/services/orderTransitions';
import { wasCaptured } from '@lawn/domain/services/paymentRules';
import type { OrderDetail } from '@lawn/domain/types/order';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { useNow } from '../../providers/clock/useNow';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useNav } from '../../providers/navigation/useNav';
import { useUser } from '../../providers/session/useUser';
import { PriceLines } from '../booking/PriceLines';
import { PhotoGallery } from '../photos/PhotoGallery';
import { AfterFirstFrame } from '../ui/AfterFirstFrame';
import { dotted } from '../ui/dotted';
import { ListItem } from '../ui/ListItem';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StatusChip } from '../ui/StatusChip';
import { streetOf } from '../yards/yardFacts';
import { OrderChanges } from './OrderChanges';
import { OrderFooter } from './OrderFooter';
import { OrderHistory } from './OrderHistory';
import { canTip } from './orderMoney';
import { OrderNotices } from './OrderNotices';
import { OrderPayments } from './OrderPayments';
import { RatingCard } from './RatingCard';
import { useHeadline } from './useHeadline';
import { VisitProgress } from './VisitProgress';
import { VisitSummary } from './VisitSummary';
import { WithOrder } from './WithOrder';

function Detail({ order, onRefresh }: { order: OrderDetail; onRefresh: () => unknown }) {
  const t = useOrdersText();
  const moneyText = useOrderMoneyText();
  const nav = useNav();
  const now = useNow();
  const headline = useHeadline(order);
  const { role } = useUser();
  const { id, status, planId } = order;
  return (
    <Screen
      title={headline}
      accessory={<StatusChip status={status} />}
      subtitle={dotted(order.address && streetOf(order.address), t('number', { number: order.number }))}
      footer={<OrderFooter order={order} />}
      onRefresh={onRefresh}
    >
      <VisitProgress order={order} />
      <OrderNotices order={order} />
      <PhotoGallery order={order} />
      <VisitSummary order={order} />
      <OrderChanges order={order} />
      {canDo(status, 'rate', role) && <RatingCard order={order} />}
      {canTip(order, role, now) && order.paymentDueCents === 0 && (
        <ListItem
          icon={HandHeart}
          title={t('tip')}
          subtitle={t('tipNote', { mower: order.mowerFirstName ?? t('mower') })}
          onPress={() => nav.to('Tip', { id })}
        />
      )}
      {planId && (
        <ListItem icon={Repeat} title={t('plan')} onPress={() => nav.to('PlanDetail', { id: planId })} />
      )}
      <Section title={moneyText('price')}>
        <PriceLines order={order} />
        <AfterFirstFrame>
          <OrderPayments order={order} />
          {order.payments.some(wasCaptured) && (
            <ListItem icon={ReceiptText} title={t('receipt')} onPress={() => nav.to('Receipt', { id })} />
          )}
        </AfterFirstFrame>
      </Section>
      <AfterFirstFrame>
        <Section title={t('history')}>
          <OrderHistory order={order} />
        </Section>
      </AfterFirstFrame>
    </Screen>
  );
}

export function OrderDetailScreen() {
  const t = useOrdersText();
  return (
    <WithOrder title={t('order')}>
      {(order, refresh) => <Detail order={order} onRefresh={refresh} />}
    </WithOrder>
  );
}
