import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useNav } from '../../providers/navigation/useNav';
import { useOrders } from '../../providers/queries/useOrders';
import { ConfirmEmailBanner } from '../account/ConfirmEmailBanner';
import { LivePlans } from '../plans/LivePlans';
import { OpenQuotes } from '../quotes/OpenQuotes';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { OrderRow } from './OrderRow';

export function OrdersScreen() {
  const t = useOrdersText();
  const nav = useNav();
  const query = useOrders();
  return (
    <ListScreen
      title={t('title')}
      query={query}
      header={
        <>
          <ConfirmEmailBanner />
          <OpenQuotes />
          <LivePlans />
        </>
      }
      renderItem={(order) => <OrderRow order={order} />}
      empty={
        <EmptyState
          art="orders"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('book'), onPress: () => nav.to('Book') }}
        />
      }
    />
  );
}
