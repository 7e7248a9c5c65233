import type { FlaggedOrder } from '@lawn/domain/types/office';
import { flagSchema, type Flag } from '@lawn/domain/types/order';
import { useState } from 'react';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useFlaggedOrders, useOfficeCounts } from '../../../providers/queries/useOffice';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Select } from '../../ui/Select';
import { SplitView } from '../../ui/SplitView';
import { PinsNotice } from '../customers/PinsNotice';
import { ClearFlagsButton } from '../orders/ClearFlagsButton';
import { OrderPane } from '../orders/OrderPane';
import { OrderRow } from '../orders/OrderRow';
import { dotted } from '../../ui/dotted';
import { useChoose } from '../useChoose';
import { LostPayments } from './LostPayments';

function ReasonFilter({ flag }: { flag?: Flag }) {
  const t = useFlagsText();
  const nav = useNav();
  const counts = useOfficeCounts().data?.ordersByFlag ?? {};
  const reasons = flagSchema.options
    .filter((value) => counts[value] ?? value === flag)
    .map((value) => ({ value, label: dotted(t(`name.${value}`), String(counts[value] ?? 0)) }));
  if (reasons.length < 2 && !flag) return null;
  return (
    <Select<Flag | undefined>
      hideLabel
      label={t('reason')}
      options={[{ value: undefined, label: t('allReasons') }, ...reasons]}
      value={flag}
      onChange={(value) => nav.setParams({ flag: value })}
    />
  );
}

export function AttentionScreen() {
  const t = useFlagsText();
  const common = useCommonText();
  const choose = useChoose();
  const params = useParams<'Attention'>();
  const flag = flagSchema.safeParse(params.flag).data;
  const query = useFlaggedOrders(flag);
  const orders = query.items ?? [];
  const lostCount = useOfficeCounts().data?.lostPayments ?? 0;
  /** Null while not selecting. Each is kept as it was seen, so that a flag raised since is not cleared with it. */
  const [selected, setSelected] = useState<FlaggedOrder[] | null>(null);
  const isSelected = (order: FlaggedOrder) => selected?.some(({ id }) => id === order.id) ?? false;

  // Under a filter, the other flags on these orders stay.
  const toClear = selected?.map(({ id, flags }) => ({ id, flags: flag ? [flag] : flags })) ?? [];

  const renderItem = (order: FlaggedOrder, isChosen: boolean) =>
    selected ? (
      <Checkbox
        card
        label={order.customer.name}
        description={dotted(`#${order.number}`, ...order.flags.map((each) => t(`name.${each}`)))}
        value={isSelected(order)}
        onChange={(isOn) =>
          setSelected(isOn ? [...selected, order] : selected.filter(({ id }) => id !== order.id))
        }
      />
    ) : (
      <OrderRow order={order} selected={isChosen} onOpen={choose} />
    );

  const list = (
    <ListScreen
      title={t('title')}
      accessory={
        (orders.length > 0 || selected) && (
          <Button
            variant="quiet"
            size="small"
            label={selected ? common('cancel') : t('select')}
            onPress={() => setSelected(selected ? null : [])}
          />
        )
      }
      header={
        selected ? (
          <Checkbox
            label={t('selectAll')}
            value={orders.every(isSelected)}
            onChange={(isOn) => setSelected(isOn ? orders : [])}
          />
        ) : (
          <>
            {lostCount > 0 && <LostPayments count={lostCount} />}
            <PinsNotice />
            <ReasonFilter flag={flag} />
          </>
        )
      }
      footer={
        selected && (
          <ClearFlagsButton
            label={t('clearMany', { count: toClear.flatMap(({ flags }) => flags).length })}
            orders={toClear}
            onCleared={() => setSelected(null)}
          />
        )
      }
      query={query}
      renderItem={renderItem}
      empty={
        lostCount > 0 ? null : <EmptyState art="done" title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
  return (
    <SplitView
      list={list}
      detail={params.id ? <OrderPane key={params.id} id={params.id} /> : null}
      placeholder={orders.length > 0 ? <EmptyState art="orders" title={t('pick')} /> : null}
      onClose={() => choose()}
    />
  );
}
