import type { OrderListItem } from '@lawn/domain/types/office';
import type { ReactNode } from 'react';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { space } from '../../../providers/theme/tokens';
import { Chip } from '../../ui/Chip';
import { ListItem } from '../../ui/ListItem';
import { Row } from '../../ui/Row';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { dotted } from '../phrases';

type Props = {
  order: OrderListItem;
  /** On a customer's own page. */ isNameKnown?: boolean;
  selected?: boolean;
  onPress: () => void;
  chips?: ReactNode;
};

export function OrderRow({ order, isNameKnown, chips, ...props }: Props) {
  const t = useOrderToolsText();
  const formats = useFormats();
  const street = order.address?.line1;
  const due = order.paymentDueCents > 0 && (
    <Chip tone="danger" label={t('due', { amount: formats.money(order.paymentDueCents) })} />
  );
  return (
    <ListItem
      title={(isNameKnown ? street : street && order.customer.name) ?? t('deletedCustomer')}
      subtitle={dotted(`#${order.number}`, !isNameKnown && street)}
      trailing={formats.money(order.totalCents)}
      {...props}
    >
      <Row wrap gap="sm" style={{ marginTop: space.xs }}>
        {chips ?? (due || <StatusChip status={order.status} />)}
        <Text variant="caption" tone="muted">
          {t('by', { day: formats.day(order.serviceByDate) })}
        </Text>
      </Row>
    </ListItem>
  );
}
