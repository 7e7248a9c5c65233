import type { Ticket } from '@lawn/domain/types/ticket';
import { useSupportText } from '../../providers/language/translations/useSupportText';

/** "Billing · Order #1042", or "Live chat". */
export function useTopicOf() {
  const t = useSupportText();
  return ({ kind, category, orderNumber }: Ticket) =>
    [
      kind === 'chat' ? t('liveChat') : t(`category.${category}`),
      orderNumber && t('order', { number: orderNumber }),
    ]
      .filter(Boolean)
      .join(' · ');
}
