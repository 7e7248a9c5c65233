import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isStrayTap } from './isStrayTap';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** A double tap presses it once. */
  isOnce?: boolean;
};

/** The base of everything pressable: a role, and a change under the finger or the pointer. */
export function Touchable({ style, role = 'button', onPress, isOnce, ...props }: Props) {
  function onKeyDownCapture(event: KeyboardEvent) {
    // A held key repeats, which would press again and again, or press whatever takes the focus next.
    const isHeldEnter = event.key === 'Enter' && event.repeat;
    // react-native-web gives the space bar to buttons only.
    const isUnhandledSpace = event.key === ' ' && role !== 'button';
    if (!isHeldEnter && !isUnhandledSpace) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat && !props.disabled) onPress?.();
  }
  return (
    <Pressable
      role={role}
      onPress={onPress && ((event) => isStrayTap(event, { isOnce }) || onPress())}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && !props.disabled && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...(Platform.OS === 'web' && ({ onKeyDownCapture } as object))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ hovered: { filter: 'brightness(0.97)' }, pressed: { opacity: 0.65 } });
