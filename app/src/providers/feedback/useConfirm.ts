import { createContext, use } from 'react';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

export const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(() =>
  Promise.resolve(false),
);

/** Asks before something that cannot be undone, and resolves to the answer. */
export const useConfirm = () => use(ConfirmContext);
