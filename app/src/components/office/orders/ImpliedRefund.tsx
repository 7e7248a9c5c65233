import type { OrderDetail } from '@lawn/domain/types/order';
import { useWorkReportsText } from '../../../providers/language/translations/useWorkReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { Text } from '../../ui/Text';
import { refundablePayments } from './toolsFor';

export function ImpliedRefund({ order }: { order: OrderDetail }) {
  const t = useWorkReportsText();
  const amount = useFormats().money(order.impliedRefundCents ?? 0);
  const wasCharged = refundablePayments(order).some(({ kind }) => kind === 'service');
  return order.impliedRefundCents ? (
    <Text variant="strong" tone="warning">
      {t(wasCharged ? 'impliedRefund' : 'impliedOnceCharged', { amount })}
    </Text>
  ) : null;
}
