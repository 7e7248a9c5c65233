import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmContext, type Question } from '../../providers/feedback/useConfirm';
import { Dialog } from './Dialog';
import { QuestionBody } from './QuestionBody';

/** Draws the questions that `useConfirm` asks. React Native's Alert does nothing on the web. */
export function ConfirmHost({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Question & { resolve: (answer: boolean) => void }>();
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (isYes: boolean) => {
    setOpen(undefined);
    open?.resolve(isYes);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog dismissable title={open.title} onClose={() => answer(false)}>
          <QuestionBody question={open} onAnswer={answer} />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
