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

const spaceBarRoles = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of everything pressable: a role, and a change under the finger or the pointer. */
export function Touchable({ style, role = 'button', onPress, isOnce, ...props }: Props) {
  // react-native-web gives the space bar to buttons only.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={onPress && ((event) => isStrayTap(event, { isOnce }) || onPress())}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...(Platform.OS === 'web' && spaceBarRoles.includes(role) && ({ onKeyDown } as object))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ hovered: { filter: 'brightness(0.97)' }, pressed: { opacity: 0.65 } });
