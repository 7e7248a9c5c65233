import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius } from '../../providers/theme/tokens';
import { font } from '../../providers/theme/typography';
import { Text } from '../ui/Text';

export const useNoCount = () => undefined;

export function TabCount({ count, style }: { count: number | undefined; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text style={styles.number}>{count > 99 ? '99+' : count}</Text>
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
  number: { ...font(12, 20, '700'), color: colors.forest, maxWidth: undefined },
}));
