import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useOrder } from '../../../providers/queries/useOrders';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { StatusChip } from '../../ui/StatusChip';
import { CustomerSummary } from '../customers/CustomerSummary';
import { OrderWorkbench } from './OrderWorkbench';

export function OrderPane({ id }: { id: string }) {
  const t = useOrderToolsText();
  const query = useOrder(id);
  const order = query.data;
  return (
    <Screen
      title={order ? t('order', { number: order.number }) : t('anOrder')}
      accessory={order && <StatusChip status={order.status} />}
    >
      <QueryView query={query}>
        {(loaded) => (
          <OrderWorkbench order={loaded} customer={<CustomerSummary customerId={loaded.customerId} />} />
        )}
      </QueryView>
    </Screen>
  );
}
