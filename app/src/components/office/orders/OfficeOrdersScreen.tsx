import { orderFilterSchema, type OrderListItem } from '@lawn/domain/types/office';
import { useCallback, useState } from 'react';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useOrderSearch } from '../../../providers/queries/useOffice';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Select } from '../../ui/Select';
import { SplitView } from '../../ui/SplitView';
import { SearchField } from '../SearchField';
import { useChoose } from '../useChoose';
import { OrderPane } from './OrderPane';
import { OrderRow } from './OrderRow';

export function OfficeOrdersScreen() {
  const t = useOrderToolsText();
  const nav = useNav();
  const choose = useChoose();
  const params = useParams<'Orders'>();
  const show = orderFilterSchema.safeParse(params.show).data ?? 'all';
  const [q, setQ] = useState('');
  const orders = useOrderSearch({ q, show });
  const filters = orderFilterSchema.options.map((value) => ({ value, label: t(`filter.${value}`) }));

  const renderOrder = useCallback(
    (order: OrderListItem, isChosen: boolean) => (
      <OrderRow order={order} selected={isChosen} onOpen={choose} />
    ),
    [choose],
  );

  const list = (
    <ListScreen
      title={t('title')}
      header={
        <>
          <SearchField label={t('search')} onSearch={setQ} />
          <Select
            hideLabel
            label={t('show')}
            options={filters}
            value={show}
            onChange={(value) => nav.setParams({ show: value })}
          />
        </>
      }
      query={orders}
      renderItem={renderOrder}
      empty={
        q || show !== 'all' ? (
          <EmptyState art="search" title={t('noMatches')} message={t('noMatchesMessage')} />
        ) : (
          <EmptyState art="orders" title={t('noOrders')} message={t('noOrdersMessage')} />
        )
      }
    />
  );
  return (
    <SplitView
      list={list}
      detail={params.id ? <OrderPane key={params.id} id={params.id} /> : null}
      placeholder={orders.items?.length ? <EmptyState art="orders" title={t('pick')} /> : null}
      onClose={() => choose()}
    />
  );
}
