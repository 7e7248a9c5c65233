import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmContext, type Ask, type Question } from '../../providers/feedback/useConfirm';
import { Dialog } from './Dialog';
import { QuestionBody } from './QuestionBody';

/** Draws the questions that `useConfirm` asks. React Native's Alert does nothing on the web. */
export function ConfirmHost({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Question & { answer: (isYes: boolean) => void }>();
  const ask = useCallback<Ask>((question, onAnswer) => {
    const answer = (isYes: boolean) => {
      setOpen((shown) => (shown?.answer === answer ? undefined : shown));
      onAnswer(isYes);
    };
    setOpen({ ...question, answer });
    return () => answer(false);
  }, []);
  return (
    <ConfirmContext value={ask}>
      {children}
      {open && (
        <Dialog dismissable title={open.title} onClose={() => open.answer(false)}>
          <QuestionBody question={open} onAnswer={open.answer} />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
