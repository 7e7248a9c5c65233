import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { Order } from '@lawn/domain/types/order';
import { memo } from 'react';
import { useToday } from '../../providers/clock/useToday';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { usePriceChangeText } from '../../providers/language/translations/usePriceChangeText';
import { useFormats } from '../../providers/language/useFormats';
import { useServiceNames } from '../../providers/language/useServiceNames';
import { useNav } from '../../providers/navigation/useNav';
import { capitalized } from '../ui/capitalized';
import { Card } from '../ui/Card';
import { dotted } from '../ui/dotted';
import { Chip } from '../ui/Chip';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { hasLostDay } from './orderMoney';

export const OrderRow = memo(function OrderRow({ order }: { order: Order }) {
  const t = useOrdersText();
  const priceText = usePriceChangeText();
  const formats = useFormats();
  const nav = useNav();
  const namesOf = useServiceNames();
  const today = useToday(order.timeZone);
  const { status, completedAt, plannedDate, serviceByDate } = order;

  function when() {
    if (completedAt) return capitalized(formats.dayOf(completedAt, order.timeZone));
    if (hasLostDay(order)) return t('awaitsPayment');
    if (order.hasNoDay) return t('noDay');
    const isUnstarted = unstartedStatuses.includes(status);
    if (isUnstarted && plannedDate && plannedDate >= today)
      return plannedDate === today ? t('expectedToday') : t('expected', { day: formats.day(plannedDate) });
    return isUnstarted && serviceByDate < today ? t('late') : t('by', { day: formats.day(serviceByDate) });
  }

  return (
    <Card gap="xs" onPress={() => nav.to('OrderDetail', { id: order.id })}>
      <Row wrap gap="xs" justify="between">
        <Text variant="strong">{when()}</Text>
        {order.paymentDueCents > 0 || order.payBy ? (
          <Chip tone="danger" label={t(order.payBy ? 'cardDeclined' : 'paymentDue')} />
        ) : order.proposedTotalCents ? (
          <Chip tone="warning" label={priceText('needsAnswer')} />
        ) : (
          <StatusChip status={status} />
        )}
      </Row>
      <Text>{namesOf(order)}</Text>
      <Row stacks justify="between" align="start">
        <Note>{dotted(order.address?.line1, t('number', { number: order.number }))}</Note>
        {status !== 'cancelled' && (
          <Text variant="label" style={{ flexShrink: 0 }}>
            {formats.money(order.billedTotalCents ?? order.totalCents)}
          </Text>
        )}
      </Row>
    </Card>
  );
});
