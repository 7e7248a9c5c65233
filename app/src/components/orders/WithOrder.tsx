import type { OrderDetail } from '@lawn/domain/types/order';
import { Fragment, type ReactNode } from 'react';
import { useParams } from '../../providers/navigation/useParams';
import { useOrder } from '../../providers/queries/useOrders';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';

type Props = { title: string; children: (order: OrderDetail, refresh: () => unknown) => ReactNode };

/** The order that the screen's URL names, or a screen with that title until it has come. */
export function WithOrder({ title, children }: Props) {
  const { id } = useParams<'OrderDetail'>();
  const query = useOrder(id);
  if (query.data) return <Fragment key={id}>{children(query.data, query.refetch)}</Fragment>;
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
