import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmContext, type Question } from '../../providers/feedback/useConfirm';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Draws the questions that `useConfirm` asks. React Native's Alert does nothing on the web. */
export function ConfirmHost({ children }: { children: ReactNode }) {
  const t = useCommonText();
  const [open, setOpen] = useState<Question & { resolve: (answer: boolean) => void }>();
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (isYes: boolean) => () => {
    setOpen(undefined);
    open?.resolve(isYes);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog dismissable title={open.title} onClose={answer(false)}>
          {open.message ? <Text tone="muted">{open.message}</Text> : null}
          <ButtonRow>
            <Button variant="secondary" label={open.cancelLabel ?? t('cancel')} onPress={answer(false)} />
            <Button
              variant={open.danger ? 'danger' : 'primary'}
              label={open.confirmLabel}
              onPress={answer(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
