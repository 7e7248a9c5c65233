import { View } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space, type Tone } from '../../providers/theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useTints } from './useTints';

type Props = { label: string; tone?: Tone; icon?: IconSource };

export function Chip({ label, tone = 'muted', icon }: Props) {
  const styles = useStyles();
  const tints = useTints();
  // The frame keeps the chip to its own width in a column, and centred in a row.
  return (
    <View style={styles.frame}>
      <View style={[styles.chip, tints[tone]]}>
        {icon && <Icon icon={icon} tone={tone} size={14} strokeWidth={2.5} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'flex-start', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radius.card,
    // The edge shows only on a chosen card, which has a tint of its own.
    borderWidth: 1,
    borderColor: colors.surface,
  },
}));
