import { formatMoney } from '@lawn/domain/services/formats';
import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { PriceNoticeKind } from '../../types/notices.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { translatorFor, type Context, type Message } from './message.ts';

/** Null for a question that has been answered meanwhile, and for a Mower whose job it no longer is. */
export function wordPriceChange(
  { recipient }: Context,
  order: OrderRow,
  kind: PriceNoticeKind,
): Message | null {
  const change = order.priceChanges.at(-1);
  const isJob = jobStatuses.includes(order.status);
  if (!change) return null;
  const t = translatorFor(recipient);
  const facts = {
    number: order.number,
    total: formatMoney(order.totalCents, recipient.language),
    proposed: formatMoney(change.toCents, recipient.language),
    finding: t(`priceAsked.${change.reason}`),
  };
  if (kind === 'priceAnswered') {
    if (!isJob || order.mowerId !== recipient.id || change.status === 'asked') return null;
    const answer = change.status === 'agreed' ? 'yes' : 'no';
    return {
      subject: t(`priceAnswered.${answer}Subject`, facts),
      body: t(`priceAnswered.${answer}`, facts),
      action: { label: t('open.job'), path: `/jobs/${order.id}` },
    };
  }
  if (kind === 'priceAsked' && !(isJob && change.status === 'asked')) return null;
  return {
    subject: t(`${kind}.subject`, facts),
    body: t(`${kind}.body`, facts),
    action: { label: t(kind === 'priceAsked' ? 'open.answer' : 'open.order'), path: `/orders/${order.id}` },
  };
}
