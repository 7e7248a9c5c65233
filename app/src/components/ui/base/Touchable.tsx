import { Pressable, StyleSheet } from 'react-native';
import type { TouchableProps } from './baseProps';
import { isStrayTap } from './isStrayTap';

/** The base of everything pressable: a role, and a change under the finger. */
export function Touchable({ style, role = 'button', onPress, isOnce, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={onPress && ((event) => isStrayTap(event, { isOnce }) || onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
