import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext } from '../../providers/feedback/useToast';
import type { Tone } from '../../providers/theme/tokens';
import { ToastLayersContext, type Layer, type Toast } from './ToastLayer';

const readingMs = ({ message, tone }: Toast) => (tone === 'danger' ? 4000 : 2500) + 50 * message.length;

/** Holds the toast, and picks the layer that shows it: the newest dialog's, or else the newest screen's. */
export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  const [layers, setLayers] = useState<Layer[]>([]);
  const show = useCallback((message: string, tone?: Tone) => {
    const shown = { message, tone };
    setToast(shown);
    return () => setToast((current) => (current === shown ? undefined : current));
  }, []);
  const add = useCallback((layer: Layer) => {
    setLayers((others) => [layer, ...others]);
    return () => setLayers((all) => all.filter((other) => other !== layer));
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), readingMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const top = layers.find(({ over }) => over === 'dialog') ?? layers[0];
  return (
    <ToastContext value={show}>
      <ToastLayersContext value={{ toast, topId: top?.id, add }}>{children}</ToastLayersContext>
    </ToastContext>
  );
}
