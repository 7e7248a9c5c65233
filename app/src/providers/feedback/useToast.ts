import { createContext, use } from 'react';
import type { Tone } from '../theme/tokens';

/** Shows a toast, and returns what withdraws it early. */
export const ToastContext = createContext<(message: string, tone?: Tone) => () => void>(() => () => {});

export const useToast = () => use(ToastContext);
