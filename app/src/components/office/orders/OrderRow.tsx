import type { FlaggedOrder, OrderListItem } from '@lawn/domain/types/office';
import { memo } from 'react';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useServiceNames } from '../../../providers/language/useServiceNames';
import { space } from '../../../providers/theme/tokens';
import { Chip } from '../../ui/Chip';
import { ListItem } from '../../ui/ListItem';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { StatusChip } from '../../ui/StatusChip';
import { dotted } from '../../ui/dotted';
import { flagTone } from './flagTone';

type Props = {
  order: OrderListItem | FlaggedOrder;
  /** On a customer's own page, where the work takes the name's place. */
  isNameKnown?: boolean;
  selected?: boolean;
  onOpen: (id: string) => void;
};

export const OrderRow = memo(function OrderRow({ order, isNameKnown, selected, onOpen }: Props) {
  const flagNames = useFlagsText();
  const t = useOrderToolsText();
  const formats = useFormats();
  const serviceNames = useServiceNames();
  const { address, completedAt } = order;
  const name = address ? order.customer.name : t('deletedCustomer');
  const when = completedAt
    ? t('doneOn', { day: formats.dayOf(completedAt, order.timeZone) })
    : t('by', { day: formats.day(order.serviceByDate) });
  const due = order.paymentDueCents > 0 && (
    <Chip tone="danger" label={t('due', { amount: formats.money(order.paymentDueCents) })} />
  );
  return (
    <ListItem
      title={isNameKnown ? serviceNames(order) : name}
      subtitle={dotted(`#${order.number}`, address?.line1)}
      trailing={order.status === 'cancelled' ? undefined : formats.money(order.totalCents)}
      selected={selected}
      onPress={() => onOpen(order.id)}
    >
      <Row wrap gap="sm" style={{ marginTop: space.xs }}>
        {'flags' in order
          ? order.flags.map((flag) => (
              <Chip key={flag} tone={flagTone(flag)} label={flagNames(`name.${flag}`)} />
            ))
          : due || <StatusChip status={order.status} />}
        <Note>{when}</Note>
      </Row>
    </ListItem>
  );
});
