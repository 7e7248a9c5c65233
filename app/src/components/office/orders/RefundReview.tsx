import { refundableCents } from '@lawn/domain/services/paymentRules';
import type { OrderDetail } from '@lawn/domain/types/order';
import type { RefundOrder } from '@lawn/domain/types/orderRequests';
import { useToast } from '../../../providers/feedback/useToast';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { cardName } from '../../cards/cardName';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { dotted } from '../../ui/dotted';

type Props = {
  order: OrderDetail;
  draft: RefundOrder;
  refund: ReturnType<typeof useOrderAction<'refunds'>>;
  onChange: () => void;
  onClose: () => void;
};

/** The amount is shown back as it was read before any money moves. */
export function RefundReview({ order, draft, refund, onChange, onClose }: Props) {
  const t = useOrderToolsText();
  const common = useCommonText();
  const toast = useToast();

  const formats = useFormats();
  const amount = formats.money(draft.amountCents);
  const payment = order.payments.find(({ id }) => id === draft.paymentId);
  // Another agent may have answered the same complaint.
  const earlierCents = payment ? payment.amountCents - refundableCents(payment, order.refunds, []) : 0;

  const onSuccess = ({ refunds }: OrderDetail) => {
    const status = refunds.at(-1)?.status ?? 'pending';
    toast(t(`refundSent.${status}`, { amount }), status === 'failed' ? 'danger' : undefined);
    onClose();
  };

  return (
    <>
      <Card tone="primary" gap="xs">
        <Text variant="figure" live>
          {amount}
        </Text>
        <Text>
          {dotted(
            payment && t(`kind.${payment.kind}`),
            payment?.card && t('refundTo', { card: cardName(payment.card) }),
          )}
        </Text>
        <Text tone="muted">{draft.reason}</Text>
      </Card>
      {earlierCents > 0 && (
        <Text tone="warning">{t('refundedBefore', { amount: formats.money(earlierCents) })}</Text>
      )}
      <Text tone="muted">{t('refundFinal')}</Text>
      {refund.error && <Banner tone="danger" message={refund.error.message} />}
      <ButtonRow>
        <Button variant="secondary" label={common('change')} disabled={refund.isPending} onPress={onChange} />
        <Button
          writes
          label={t('sendRefund', { amount })}
          busy={refund.isPending}
          onPress={() => refund.mutate(draft, { onSuccess })}
        />
      </ButtonRow>
    </>
  );
}
