import type { OrderDetail } from '@lawn/domain/types/order';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { CardDeclinedNotice } from '../../orders/CardDeclinedNotice';
import { Banner } from '../../ui/Banner';

/** Whatever about an order's money an agent may have to explain. */
export function MoneyNotes({ order }: { order: OrderDetail }) {
  const t = useOrderToolsText();
  const formats = useFormats();
  const waitingCents = order.refunds
    .filter(({ status }) => status === 'pending')
    .reduce((sum, refund) => sum + refund.amountCents, 0);
  return (
    <>
      <CardDeclinedNotice order={order} />
      {waitingCents > 0 && <Banner message={t('refundWaits', { amount: formats.money(waitingCents) })} />}
      {order.refunds
        .filter(({ status }) => status === 'failed')
        .map(({ id, amountCents }) => (
          <Banner
            key={id}
            tone="warning"
            message={t('refundFailed', { amount: formats.money(amountCents) })}
          />
        ))}
      {order.disputes.map(({ id, status, amountCents, replyByDate }) => (
        <Banner
          key={id}
          tone={status === 'won' ? 'primary' : 'warning'}
          title={
            status === 'open' && replyByDate ? t('replyBy', { day: formats.day(replyByDate) }) : undefined
          }
          message={t(`dispute.${status}`, { amount: formats.money(amountCents) })}
        />
      ))}
      {order.writtenOffCents > 0 && (
        <Banner
          tone="muted"
          message={t('writtenOffBecause', {
            amount: formats.money(order.writtenOffCents),
            reason: order.writeOffReason ?? '–',
          })}
        />
      )}
    </>
  );
}
