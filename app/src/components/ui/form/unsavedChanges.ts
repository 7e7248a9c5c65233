import { createContext, useMemo } from 'react';
import type { Question } from '../../../providers/feedback/useConfirm';
import { useCommonText } from '../../../providers/language/translations/useCommonText';

/** Each form in a dialog adds a check here, which says whether closing would lose its changes. */
export const ChangeChecksContext = createContext<Set<() => boolean> | null>(null);

export function useDiscardQuestion(): Question {
  const t = useCommonText();
  return useMemo(
    () => ({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      danger: true,
    }),
    [t],
  );
}
