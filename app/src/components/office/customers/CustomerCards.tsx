import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useNav } from '../../../providers/navigation/useNav';
import { usePaymentMethods } from '../../../providers/queries/usePaymentMethods';
import { cardName } from '../../cards/cardName';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function CustomerCards() {
  const t = useCustomersText();
  const nav = useNav();
  return (
    <Section
      title={t('cards')}
      action={
        <Button
          variant="quiet"
          size="small"
          icon={PlusIcon}
          label={t('addCard')}
          onPress={() => nav.to('AddCard')}
        />
      }
    >
      <QueryView query={usePaymentMethods()}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">{t('noCards')}</Text>
          ) : (
            <ListGroup>
              {items.map((card) => (
                <ListItem
                  key={card.id}
                  icon={CreditCardIcon}
                  title={cardName(card)}
                  subtitle={card.isDefault ? t('defaultCard') : null}
                  onPress={() => nav.to('Cards')}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
