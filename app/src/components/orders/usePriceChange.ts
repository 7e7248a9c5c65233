import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { usePriceChangeText } from '../../providers/language/translations/usePriceChangeText';
import { useFormats } from '../../providers/language/useFormats';

/** An order's latest price change, with the words for it. A copy that an older app stored has none. */
export function usePriceChange(
  order: Pick<OrderDetail, 'status'> & Partial<Pick<OrderDetail, 'priceChanges'>>,
) {
  const t = usePriceChangeText();
  const names = useDomainText();
  const { money } = useFormats();
  const change = order.priceChanges?.at(-1);
  if (!change || order.status === 'cancelled') return undefined;
  const facts = {
    from: money(change.fromCents),
    to: money(change.toCents),
    size: names(`size.${change.sizeTier}`),
  };
  return {
    ...change,
    facts,
    isAsked: change.status === 'asked' && jobStatuses.includes(order.status),
    finding: t(`finding.${change.reason}`, facts),
    outcome: t(`outcome.${change.status}`, facts),
  };
}
