import type { PaymentMethod } from '@lawn/domain/types/payment';
import Plus from 'lucide-react-native/icons/plus';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useNav } from '../../providers/navigation/useNav';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { RadioCards } from '../ui/RadioCards';
import { Section } from '../ui/Section';
import { cardName } from './cardName';
import type { CardChoice } from './useCardChoice';

const defaultFirst = (cards: PaymentMethod[]) =>
  [...cards].sort((a, b) => Number(b.isDefault) - Number(a.isDefault));

export function CardPicker({ choice: { query, card, choose, expectNew, expiryOf } }: { choice: CardChoice }) {
  const t = useCardsText();
  const nav = useNav();
  const add = () => {
    expectNew();
    nav.to('AddCard');
  };
  return (
    <Section title={t('payWith')}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            {items.length > 0 && (
              <RadioCards
                hideLabel
                label={t('payWith')}
                value={card?.id}
                onChange={choose}
                options={defaultFirst(items).map((saved) => {
                  const { isExpired, words } = expiryOf(saved);
                  return { value: saved.id, label: cardName(saved), description: words, disabled: isExpired };
                })}
              />
            )}
            <Button
              variant={card ? 'quiet' : 'secondary'}
              icon={Plus}
              label={t(card ? 'addAnother' : 'add')}
              onPress={add}
            />
          </>
        )}
      </QueryView>
    </Section>
  );
}
