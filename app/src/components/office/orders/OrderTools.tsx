import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useOrder } from '../../../providers/queries/useOrders';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { StatusChip } from '../../ui/StatusChip';
import { OrderWorkbench } from './OrderWorkbench';

/** The order tools as a plain column, to stand beside something else. */
export function OrderTools({ orderId }: { orderId: string }) {
  const t = useOrderToolsText();
  return (
    <QueryView query={useOrder(orderId)}>
      {(order) => (
        <Section title={t('order', { number: order.number })} action={<StatusChip status={order.status} />}>
          <OrderWorkbench key={order.id} order={order} />
        </Section>
      )}
    </QueryView>
  );
}
