import { wasCaptured } from '@lawn/domain/services/paymentRules';
import type { OrderDetail, OrderStatus } from '@lawn/domain/types/order';
import type { Payment } from '@lawn/domain/types/payment';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useFormats } from '../../providers/language/useFormats';
import { cardName } from '../cards/cardName';
import { capitalized } from '../ui/capitalized';
import { dotted } from '../ui/dotted';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';

function stateOf(payment: Payment, orderStatus: OrderStatus) {
  const isTip = payment.kind === 'tip';
  if (wasCaptured(payment)) return isTip ? 'tipped' : 'charged';
  if (payment.status === 'pending') return isTip ? 'checkingTip' : 'checking';
  if (payment.status === 'authorized') {
    if (orderStatus === 'cancelled') return 'releasing';
    return orderStatus === 'completed' ? 'charging' : 'held';
  }
  return payment.problem ?? (payment.status === 'voided' ? 'released' : 'unanswered');
}

/** Every hold, charge and refund of an order in plain words, oldest first. */
export function OrderPayments({ order }: { order: OrderDetail }) {
  const t = useOrderMoneyText();
  const { money, dayOf } = useFormats();
  const notes: Partial<Record<ReturnType<typeof stateOf>, string>> = {
    held: t('heldNote'),
    released: t('releasedNote'),
    hold_lapsed: t('lapsedNote'),
    declined: t('nothingTaken'),
    unanswered: t('nothingTaken'),
  };
  if (order.payments.length === 0) return null;
  return (
    <ListGroup>
      {order.payments.map((payment) => {
        const state = stateOf(payment, order.status);
        const isOver = payment.status === 'failed' || payment.status === 'voided';
        return (
          <ListItem
            key={payment.id}
            title={t(`payment.${state}`, { card: payment.card ? cardName(payment.card) : t('someCard') })}
            subtitle={notes[state]}
            tone={isOver ? 'muted' : undefined}
            trailing={isOver ? undefined : money(payment.amountCents)}
          />
        );
      })}
      {order.refunds.map(({ id, status, amountCents, reason, at }) => (
        <ListItem
          key={id}
          title={t(`refund.${status}`)}
          subtitle={t(`refundNote.${status}`)}
          tone={status === 'failed' ? 'danger' : undefined}
          trailing={money(amountCents)}
        >
          <Text variant="caption">{dotted(capitalized(dayOf(at, order.timeZone)), reason)}</Text>
        </ListItem>
      ))}
      {order.writtenOffCents > 0 && (
        <ListItem
          title={t('writtenOff')}
          subtitle={t('writtenOffNote')}
          trailing={money(order.writtenOffCents)}
        />
      )}
      {order.disputes.map(({ id, status, amountCents }) => (
        <ListItem key={id} title={t(`dispute.${status}`)} trailing={money(amountCents)} />
      ))}
    </ListGroup>
  );
}
