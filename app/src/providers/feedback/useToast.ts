import { createContext, use } from 'react';
import type { Tone } from '../theme/tokens';

export const ToastContext = createContext<(message: string, tone?: Tone) => void>(() => {});

export const useToast = () => use(ToastContext);
