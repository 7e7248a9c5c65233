import type { ReactNode } from 'react';
import { useOwnersText } from '../../providers/language/translations/useOwnersText';
import { useIsOwner } from '../../providers/session/useIsOwner';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** Shows a screen to owners, and tells any other agent who follows a link to it why it is closed. */
export function OwnersOnly({ children }: { children: ReactNode }) {
  const t = useOwnersText();
  if (useIsOwner()) return children;
  return (
    <Screen title={t('ownersOnly')}>
      <Text tone="muted">{t('ownersOnlyMessage')}</Text>
    </Screen>
  );
}
