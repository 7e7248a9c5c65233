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

type Layers = { toast?: Toast; topId?: string; add: (id: string) => () => void };

export const ToastLayersContext = createContext<Layers>({ add: () => () => {} });

/** A dialog covers the whole app, so each has a layer of its own. Only the topmost shows the toast. */
export function ToastLayer() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const { toast, topId, add } = use(ToastLayersContext);
  useEffect(() => add(id), [add, id]);

  const isBad = toast?.tone === 'danger' || toast?.tone === 'warning';
  const tone = isBad ? 'danger' : 'onForest';
  return (
    <View role="status" style={[styles.layer, { top: insets.top + space.sm }]}>
      {toast && topId === id && (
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
