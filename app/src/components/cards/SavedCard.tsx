import type { PaymentMethod } from '@lawn/domain/types/payment';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import {
  useRemovePaymentMethod,
  useSetDefaultPaymentMethod,
} from '../../providers/queries/usePaymentMethods';
import { space } from '../../providers/theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { ListItem } from '../ui/ListItem';
import { Row } from '../ui/Row';
import { cardName } from './cardName';
import { useCardExpiry } from './useCardExpiry';

export function SavedCard({ card, isOnly }: { card: PaymentMethod; isOnly: boolean }) {
  const t = useCardsText();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const removal = useRemovePaymentMethod();
  const makeDefault = useSetDefaultPaymentMethod();
  const { isExpired, words } = useCardExpiry()(card);
  const named = { card: cardName(card) };

  const askAndRemove = async () => {
    const question = {
      title: t('removeTitle', named),
      message: isOnly ? undefined : t(card.isDefault ? 'removeDefaultMessage' : 'removeMessage'),
      confirmLabel: t('remove'),
      danger: true,
    };
    if (await confirm(question)) removal.mutate(card.id);
  };

  return (
    <>
      <ListItem
        icon={CreditCard}
        tone={isExpired ? 'muted' : undefined}
        title={named.card}
        subtitle={words}
        trailing={
          <Row gap="xs">
            {card.isDefault && <Chip tone="primary" label={t('default')} />}
            <IconButton
              writes
              icon={Trash}
              tone="muted"
              label={t('removeNamed', named)}
              disabled={removal.isPending}
              onPress={() => void askAndRemove()}
            />
          </Row>
        }
      >
        {!card.isDefault && !isExpired && (
          <View style={styles.underWords}>
            <Button
              size="small"
              variant="quiet"
              label={t('makeDefault')}
              aria-label={t('makeDefaultNamed', named)}
              disabled={!isOnline || makeDefault.isPending}
              onPress={() => makeDefault.mutate(card.id)}
            />
          </View>
        )}
      </ListItem>
      {removal.error && <Banner tone="danger" message={removal.error.message} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The button's own padding is taken back, so that its label lines up with the card's name.
  underWords: { alignSelf: 'flex-start', margin: -space.sm, marginBottom: -space.md },
});
