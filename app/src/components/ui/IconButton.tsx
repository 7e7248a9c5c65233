import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { radius, touchTarget } from '../../providers/theme/tokens';
import { Icon, type IconSource } from './Icon';
import type { TextTone } from './Text';
import { Touchable } from './Touchable';

type Props = {
  icon: IconSource;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  disabled?: boolean;
  writes?: boolean;
};

export function IconButton({ icon, label, onPress, tone = 'primary', disabled, writes }: Props) {
  const isOff = (!useIsOnline() && writes) || disabled;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isOff}
      style={[styles.button, isOff && styles.off]}
    >
      <Icon icon={icon} tone={isOff ? 'muted' : tone} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  off: { opacity: 0.5 },
});
