import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space, type Tone } from '../../providers/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export type Toast = { message: string; tone?: Tone };

export type Layer = { id: string; over: 'screen' | 'dialog' };

type Layers = { toast?: Toast; topId?: string; add: (layer: Layer) => () => void };

export const ToastLayersContext = createContext<Layers>({ add: () => () => {} });

/** Where a toast may show: just above a screen's footer, or at the top over a dialog. It lets taps through. */
export function ToastLayer({ over }: Pick<Layer, 'over'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const { toast, topId, add } = use(ToastLayersContext);
  useEffect(() => add({ id, over }), [add, id, over]);

  if (topId !== id) return null;
  const isBad = toast?.tone === 'danger' || toast?.tone === 'warning';
  const tone = isBad ? 'danger' : 'onForest';
  const place = over === 'dialog' ? { top: insets.top + space.sm } : { bottom: space.md };
  return (
    <View role="status" style={[styles.layer, place]}>
      {toast && (
        <View style={[styles.toast, isBad && styles.bad]}>
          <Icon icon={isBad ? CircleAlert : CircleCheck} tone={tone} />
          <Text variant="strong" tone={tone}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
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
    borderColor: colors.onForest,
    backgroundColor: colors.forestSelected,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  bad: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
}));
