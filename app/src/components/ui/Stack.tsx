import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../providers/theme/tokens';

export type Gap = keyof typeof space | number;

export const gapOf = (gap: Gap) => (typeof gap === 'number' ? gap : space[gap]);

type Props = ViewProps & {
  gap?: Gap;
  align?: ViewStyle['alignItems'];
  /** Takes the rest of its Row. */
  grow?: boolean;
};

const growing = { flexGrow: 1, flexShrink: 1, minWidth: 0 };

export function Stack({ gap = 'md', align, grow, style, ...props }: Props) {
  return <View style={[{ gap: gapOf(gap), alignItems: align }, grow && growing, style]} {...props} />;
}
