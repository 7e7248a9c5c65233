import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius } from '../../providers/theme/tokens';
import { font } from '../../providers/theme/typography';
import { Text } from '../ui/Text';

export const useNoCount = () => undefined;

type Props = {
  count: number | undefined;
  /** Below 1, it grows less than other text. */ scale?: number;
  style?: StyleProp<ViewStyle>;
};

export function TabCount({ count, scale = 1, style }: Props) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text style={[styles.number, font(12 * scale, 20 * scale, '700')]}>{count > 99 ? '99+' : count}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.sun,
  },
  number: { color: colors.forest, maxWidth: undefined },
}));
