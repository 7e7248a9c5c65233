import { centsLeftUnderLimit } from '@lawn/domain/services/refundLimit';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { useFormats } from '../../../providers/language/useFormats';
import { useRefundLimit } from '../../../providers/queries/useAgents';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Banner } from '../../ui/Banner';
import { refundablePayments } from './toolsFor';

/** Tells an agent of the limit before they promise a customer more than it allows. */
export function RefundLimitNotice({ order }: { order: OrderDetail }) {
  const t = useOwnersText();
  const { money } = useFormats();
  const limitCents = useRefundLimit().data?.limitCents ?? null;
  if (useIsOwner() || limitCents === null) return null;
  const allowedCents = centsLeftUnderLimit(limitCents, order.refunds);
  if (refundablePayments(order).every(({ leftCents }) => leftCents <= allowedCents)) return null;
  const message = `${t('limitIs', { amount: money(limitCents) })} ${t('leftUnderLimit', { amount: money(allowedCents) })}`;
  return <Banner tone="info" message={message} />;
}
