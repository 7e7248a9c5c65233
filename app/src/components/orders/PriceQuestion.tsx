import type { OrderDetail } from '@lawn/domain/types/order';
import { usePriceChangeText } from '../../providers/language/translations/usePriceChangeText';
import { useOrderAction } from '../../providers/queries/useOrders';
import { useUser } from '../../providers/session/useUser';
import { space } from '../../providers/theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { usePriceChange } from './usePriceChange';

/** Asks about a higher total, and afterwards says what came of it. An agent answers for a customer on the phone. */
export function PriceQuestion({ order }: { order: OrderDetail }) {
  const t = usePriceChangeText();
  const isAgent = useUser().role === 'agent';
  const change = usePriceChange(order);
  const accept = useOrderAction(order.id, 'price-change/accept');
  const decline = useOrderAction(order.id, 'price-change/decline');
  if (!change) return null;
  const { facts, finding } = change;
  if (!change.isAsked)
    return (
      <Banner
        tone={change.status === 'holding' ? 'warning' : 'info'}
        title={finding}
        message={change.outcome}
      />
    );

  const question = [
    t(isAgent ? 'officeQuestion' : 'question', facts),
    change.reason === 'larger_lawn' && t('sizeChanges'),
  ];
  return (
    <Banner tone="warning" title={finding} message={question.filter(Boolean).join(' ')}>
      <Row wrap stacks gap="sm" style={{ marginTop: space.sm }}>
        <Button
          writes
          size="small"
          label={t('yes', facts)}
          busy={accept.isPending}
          onPress={() => accept.mutate({ expectedTotalCents: change.toCents })}
        />
        <Button
          writes
          size="small"
          variant="secondary"
          label={t('no')}
          busy={decline.isPending}
          onPress={() => decline.mutate({})}
        />
      </Row>
    </Banner>
  );
}
