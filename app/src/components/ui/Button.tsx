import { createContext, use } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space, touchTarget } from '../../providers/theme/tokens';
import { useColors } from '../../providers/theme/useColors';
import { useLayout } from '../../providers/theme/useLayout';
import { Icon, type IconSource } from './Icon';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFocusReturn } from './useFocusReturn';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  /** `big` is for a Mower in gloves. */
  size?: 'small' | 'regular' | 'big';
  icon?: IconSource;
  busy?: boolean;
  disabled?: boolean;
  /** Shown beneath it: why it is disabled. */
  hint?: string;
  /** It changes something on the server, so it waits for a connection. */
  writes?: boolean;
  /** Where the label alone does not say what it acts on. */
  'aria-label'?: string;
  testID?: string;
};

export const InButtonRowContext = createContext(false);

const tones = { primary: 'onPrimary', secondary: 'primary', quiet: 'primary', danger: 'danger' } as const;
const textVariants = { small: 'label', regular: 'strong', big: 'large' } as const;

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  hint,
  writes,
  ...props
}: ButtonProps) {
  const t = useCommonText();
  const styles = useStyles();
  const colors = useColors();
  const { isLargeText } = useLayout();
  const needsConnection = !useIsOnline() && writes === true;
  const isOff = disabled === true || needsConnection;
  const tone = isOff ? 'muted' : tones[variant];
  useFocusReturn(busy === true);
  const note = needsConnection ? t('needsConnection') : hint;
  return (
    <View style={[styles.frame, use(InButtonRowContext) && styles.sharing]}>
      <Touchable
        isOnce
        disabled={isOff || busy}
        aria-busy={busy}
        accessibilityHint={note}
        style={[
          styles.button,
          styles[size],
          styles[variant],
          isLargeText && styles.tight,
          isOff && variant !== 'quiet' && styles.off,
        ]}
        {...props}
      >
        {icon && !isLargeText && !busy && <Icon icon={icon} tone={tone} size={size === 'big' ? 22 : 18} />}
        {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        <Text variant={textVariants[size]} tone={tone} align="center">
          {label}
        </Text>
      </Touchable>
      <Note align="center">{note}</Note>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { gap: space.xs, maxWidth: '100%' },
  sharing: { flexGrow: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: touchTarget, paddingHorizontal: space.lg },
  regular: { minHeight: 52, paddingHorizontal: space.xl },
  big: { minHeight: 64, paddingHorizontal: space.xl },
  tight: { paddingHorizontal: space.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  quiet: { paddingHorizontal: space.sm, minHeight: touchTarget },
  danger: { backgroundColor: colors.dangerTint },
  off: { backgroundColor: colors.sunken, borderColor: colors.divider },
}));
