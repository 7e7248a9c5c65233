import type { PaymentMethod } from '@lawn/domain/types/payment';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import {
  useRemovePaymentMethod,
  useSetDefaultPaymentMethod,
} from '../../providers/queries/usePaymentMethods';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { cardName } from './cardName';
import { useCardExpiry } from './useCardExpiry';

export function SavedCard({ card }: { card: PaymentMethod }) {
  const t = useCardsText();
  const confirm = useConfirm();
  const removal = useRemovePaymentMethod();
  const makeDefault = useSetDefaultPaymentMethod();
  const { isExpired, words } = useCardExpiry()(card);
  const named = { card: cardName(card) };

  const askAndRemove = async () => {
    const question = {
      title: t('removeTitle', named),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      danger: true,
    };
    if (await confirm(question)) removal.mutate(card.id);
  };

  return (
    <Card>
      <Row stacks>
        <Icon icon={CreditCard} tone={isExpired ? 'muted' : 'primary'} size={24} />
        <Stack grow gap={2}>
          <Text variant="strong">{named.card}</Text>
          <Text variant="caption" tone={isExpired ? 'danger' : 'muted'}>
            {words}
          </Text>
        </Stack>
        {card.isDefault && <Chip tone="primary" label={t('default')} />}
      </Row>
      {removal.error && <Banner tone="danger" message={removal.error.message} />}
      <Row stacks wrap gap="sm" justify="end">
        {!card.isDefault && !isExpired && (
          <Button
            writes
            size="small"
            variant="secondary"
            label={t('makeDefault')}
            aria-label={t('makeDefaultNamed', named)}
            busy={makeDefault.isPending}
            onPress={() => makeDefault.mutate(card.id)}
          />
        )}
        <Button
          writes
          size="small"
          variant="secondary"
          label={t('remove')}
          aria-label={t('removeNamed', named)}
          busy={removal.isPending}
          onPress={() => void askAndRemove()}
        />
      </Row>
    </Card>
  );
}
