import { View } from 'react-native';
import { useColors } from '../../providers/theme/useColors';
import { useLayout } from '../../providers/theme/useLayout';
import { Text } from './Text';

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0]?.toUpperCase())
    .join('');

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const side = size * useLayout().fontScale;
  const backgroundColor = useColors().primaryTint;
  return (
    <View
      aria-hidden
      style={{
        width: side,
        height: side,
        borderRadius: side,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant={size > 48 ? 'large' : 'label'} tone="primary">
        {initialsOf(name)}
      </Text>
    </View>
  );
}
