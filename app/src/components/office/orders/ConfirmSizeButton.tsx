import type { OrderDetail } from '@lawn/domain/types/order';
import { useToast } from '../../../providers/feedback/useToast';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { usePriceChangeText } from '../../../providers/language/translations/usePriceChangeText';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { Button } from '../../ui/Button';

export function ConfirmSizeButton({ order }: { order: OrderDetail }) {
  const t = usePriceChangeText();
  const names = useDomainText();
  const toast = useToast();
  const confirm = useOrderAction(order.id, 'price-change/confirm-size', {
    onSuccess: () => toast(t('sizeConfirmed')),
  });
  const report = order.priceChanges.filter(({ reason }) => reason === 'larger_lawn').at(-1);
  if (!report) return null;
  const label = t('confirmSize', { size: names(`size.${report.sizeTier}`) });
  return (
    <Button writes size="small" label={label} busy={confirm.isPending} onPress={() => confirm.mutate({})} />
  );
}
