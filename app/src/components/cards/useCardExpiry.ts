import { isCardExpired } from '@lawn/domain/services/paymentRules';
import type { PaymentMethod } from '@lawn/domain/types/payment';
import { useToday } from '../../providers/clock/useToday';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { dotted } from '../ui/dotted';

/** Away from any yard, a card counts as good until its month has ended in every state. */
const lastZoneToTurn = 'Pacific/Honolulu';

export function useCardExpiry(timeZone?: string | null) {
  const t = useCardsText();
  const today = useToday(timeZone ?? lastZoneToTurn);
  return (card: PaymentMethod) => {
    const isExpired = isCardExpired(card, today);
    const date = `${String(card.expMonth).padStart(2, '0')}/${String(card.expYear).slice(2)}`;
    const words = isExpired
      ? t('expired', { date })
      : dotted(t('expires', { date }), card.wasDeclined && t('wasDeclined'));
    return { isExpired, words };
  };
}
