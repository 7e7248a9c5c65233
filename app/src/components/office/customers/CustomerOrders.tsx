import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useNav } from '../../../providers/navigation/useNav';
import { useOrderSearch } from '../../../providers/queries/useOffice';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { OrderRow } from '../orders/OrderRow';
import { ShortList } from '../ShortList';

export function CustomerOrders({ customerId }: { customerId: string }) {
  const t = useCustomersText();
  const nav = useNav();
  const orders = useOrderSearch({ customerId });

  return (
    <Section title={t('orders')}>
      <QueryView query={orders}>
        {() =>
          orders.items?.length === 0 ? (
            <Text tone="muted">{t('noOrders')}</Text>
          ) : (
            <ShortList items={orders.items} query={orders} firstCount={4}>
              {(order) => (
                <OrderRow
                  key={order.id}
                  isNameKnown
                  order={order}
                  onOpen={(id) => nav.to('OrderDetail', { id })}
                />
              )}
            </ShortList>
          )
        }
      </QueryView>
    </Section>
  );
}
