import { View } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Text } from './Text';

/** A name's initials. A couple, "John & Mary Smith", gets one for each first name. */
const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+(?:(?:&|and|y)\s+)?/, 2)
    .map((word) => [...word][0]?.toUpperCase())
    .join('');

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const side = size * useLayout().fontScale;
  return (
    <View aria-hidden style={[useStyles().disc, { width: side, height: side }]}>
      <Text variant={size > 48 ? 'large' : 'label'} tone="primary">
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.primaryTint,
  },
}));
