import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { useIsInView } from '../navigation/useIsInView';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

/** Shows a question, and returns what takes it down again. */
export type Ask = (question: Question, onAnswer: (isYes: boolean) => void) => () => void;

export const ConfirmContext = createContext<Ask>(() => () => {});

/** Asks before something that cannot be undone. Resolves to false if the screen is left without an answer. */
export function useConfirm() {
  const ask = use(ConfirmContext);
  const isInView = useIsInView();
  const withdraw = useRef<() => void>(undefined);
  useEffect(() => (isInView ? () => withdraw.current?.() : undefined), [isInView]);
  return useCallback(
    (question: Question) => new Promise<boolean>((resolve) => (withdraw.current = ask(question, resolve))),
    [ask],
  );
}
