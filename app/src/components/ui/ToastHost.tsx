import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext } from '../../providers/feedback/useToast';
import type { Tone } from '../../providers/theme/tokens';
import { ToastLayer, ToastLayersContext, type Toast } from './ToastLayer';

// It lies over the title, so good news leaves sooner.
const readingMs = ({ message, tone }: Toast) => (tone === 'danger' ? 3000 : 2000) + 50 * message.length;

/** Toasts come from the top, away from the main action, and let taps through. */
export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const show = useCallback((message: string, tone?: Tone) => setToast({ message, tone }), []);
  const add = useCallback((id: string) => {
    setLayerIds((ids) => [...ids, id]);
    return () => setLayerIds((ids) => ids.filter((other) => other !== id));
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), readingMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <ToastLayersContext value={{ toast, topId: layerIds.at(-1), add }}>
        {children}
        <ToastLayer />
      </ToastLayersContext>
    </ToastContext>
  );
}
