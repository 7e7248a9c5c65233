import type { Ticket } from '@lawn/domain/types/ticket';
import { useSupportText } from '../../providers/language/translations/useSupportText';

/** A ticket's category, or "Live chat". */
export function useTopicOf() {
  const t = useSupportText();
  return ({ kind, category }: Ticket) => (kind === 'chat' ? t('liveChat') : t(`category.${category}`));
}
