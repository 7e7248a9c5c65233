import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../../providers/feedback/useToast';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space, type Tone } from '../../providers/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const readingMs = (message: string) => 2500 + 50 * message.length;

/** Toasts come from the top, away from the main action, and let taps through. */
export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone?: Tone }>();
  const show = useCallback((message: string, tone?: Tone) => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), readingMs(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  const isBad = toast?.tone === 'danger' || toast?.tone === 'warning';
  const tone = isBad ? 'danger' : 'onForest';
  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.layer, { top: insets.top + space.sm }]}>
        {toast && (
          <View style={[styles.toast, isBad && styles.bad]}>
            <Icon icon={isBad ? CircleAlert : CircleCheck} tone={tone} />
            <Text variant="strong" tone={tone}>
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.forestSelected,
    backgroundColor: colors.forest,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  bad: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
}));
