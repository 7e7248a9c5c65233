import { View } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Text } from '../ui/Text';

/** Drawn like its pin on the map, so that it is not read as part of the house number. */
export function StopNumber({ value }: { value: number }) {
  const styles = useStyles();
  const side = 26 * useLayout().fontScale;
  return (
    <View testID="stop-number" style={[styles.disc, { minWidth: side, minHeight: side }]}>
      <Text variant="label" tone="onPrimary">
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
