import { dayAt } from '@lawn/domain/services/days';
import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { wasCaptured } from '@lawn/domain/services/paymentRules';
import type { OrderDetail, OrderStatus } from '@lawn/domain/types/order';
import type { Payment } from '@lawn/domain/types/payment';
import { useNow } from '../../providers/clock/useNow';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useFormats } from '../../providers/language/useFormats';
import { cardName } from '../cards/cardName';
import { capitalized } from '../ui/capitalized';
import { dotted } from '../ui/dotted';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';

function stateOf(payment: Payment, orderStatus: OrderStatus, now: Date) {
  const isTip = payment.kind === 'tip';
  if (wasCaptured(payment)) return isTip ? 'tipped' : 'charged';
  if (payment.status === 'pending') return isTip ? 'checkingTip' : 'checking';
  if (payment.status === 'authorized') {
    if (payment.holdExpiresAt && new Date(payment.holdExpiresAt) <= now) return 'hold_lapsed';
    if (orderStatus === 'cancelled' || payment.kind === 'price_change') return 'releasing';
    return orderStatus === 'completed' ? 'charging' : 'held';
  }
  if (isTip) return payment.problem === 'declined' ? 'declinedTip' : 'unansweredTip';
  return payment.problem ?? (payment.status === 'voided' ? 'released' : 'unanswered');
}

/** The day on which a hold ends, where the visit may come later than that. */
function earlyEndOf({ holdExpiresAt }: Payment, { timeZone, plannedDate, serviceByDate }: OrderDetail) {
  const lastDay = holdExpiresAt && dayAt(new Date(holdExpiresAt), timeZone);
  return lastDay && lastDay <= (plannedDate ?? serviceByDate) ? lastDay : null;
}

/** Every hold, charge and refund of an order in plain words, oldest first. */
export function OrderPayments({ order }: { order: OrderDetail }) {
  const t = useOrderMoneyText();
  const { money, day, dayOf } = useFormats();
  const now = useNow();
  const card = order.card ? cardName(order.card) : t('someCard');
  const states = order.payments.map((payment) => stateOf(payment, order.status, now));
  const awaitsHold =
    jobStatuses.includes(order.status) &&
    !order.payBy &&
    !order.redoOfId &&
    !states.includes('held') &&
    !states.includes('checking');
  const notes: Partial<Record<ReturnType<typeof stateOf>, string>> = {
    held: t('heldNote'),
    released: t('releasedNote'),
    hold_lapsed: t('lapsedNote'),
    declined: t('nothingTaken'),
    unanswered: t('nothingTaken'),
    declinedTip: t('noTipTaken'),
    unansweredTip: t('noTipTaken'),
  };
  if (order.payments.length === 0 && !awaitsHold) return null;
  return (
    <ListGroup>
      {order.payments.map((payment) => {
        const state = stateOf(payment, order.status, now);
        const earlyEnd = state === 'held' && earlyEndOf(payment, order);
        const isOver = payment.status === 'failed' || payment.status === 'voided' || state === 'hold_lapsed';
        return (
          <ListItem
            key={payment.id}
            title={t(`payment.${state}`, { card: payment.card ? cardName(payment.card) : t('someCard') })}
            subtitle={earlyEnd ? t('heldUntilNote', { day: day(earlyEnd), card }) : notes[state]}
            tone={isOver ? 'muted' : undefined}
            trailing={isOver ? undefined : money(payment.amountCents)}
          />
        );
      })}
      {awaitsHold && (
        <ListItem
          title={t('nothingHeld')}
          subtitle={t(order.status === 'in_progress' ? 'chargeToCome' : 'holdToCome', {
            card,
            amount: money(order.totalCents),
          })}
        />
      )}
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
