import type { PaymentMethod } from '@lawn/domain/types/payment';
import { useState } from 'react';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useToast } from '../../providers/feedback/useToast';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useNav } from '../../providers/navigation/useNav';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { CardForm } from './CardForm';
import { cardName } from './cardName';

export function AddCardScreen() {
  const t = useCardsText();
  const common = useCommonText();
  const nav = useNav();
  const toast = useToast();
  const isOnline = useIsOnline();
  // Once shown, the form outlasts a lost connection, with what was typed in it.
  const [loads, setLoads] = useState(0);
  if (isOnline && loads === 0) setLoads(1);

  const onAdded = (card: PaymentMethod) => {
    toast(t('added', { card: cardName(card) }));
    nav.back();
  };

  return (
    <Screen title={t('add')}>
      {loads === 0 ? (
        <EmptyState art="offline" title={common('needsConnection')} />
      ) : (
        <CardForm key={loads} onAdded={onAdded} onReload={() => setLoads(loads + 1)} />
      )}
    </Screen>
  );
}
