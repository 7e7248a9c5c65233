import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius } from '../../providers/theme/tokens';
import { font } from '../../providers/theme/typography';
import { useLayout } from '../../providers/theme/useLayout';
import { Text } from '../ui/Text';

export const useNoCount = () => undefined;

type Props = {
  count: number | undefined;
  /** Below 1, it grows less than other text. */
  scale?: number;
  style?: StyleProp<ViewStyle>;
};

export function TabCount({ count, scale = 1, style }: Props) {
  const styles = useStyles();
  const minWidth = 20 * scale * useLayout().fontScale;
  if (!count) return null;
  return (
    <View style={[styles.badge, { minWidth }, style]}>
      <Text style={[styles.number, font(12 * scale, 20 * scale, '700')]}>{count > 99 ? '99+' : count}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.sun,
  },
  number: { color: colors.forest, maxWidth: undefined },
}));
