import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
};

const spaceBarRoles = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of everything pressable: a role, and a change under the finger or the pointer. */
export function Touchable({ style, role = 'button', onPress, ...props }: Props) {
  // react-native-web gives the space bar to buttons only.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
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
