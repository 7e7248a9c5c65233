import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '../../providers/theme/tokens';
import { useColors } from '../../providers/theme/useColors';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconSource };

export function Chip({ label, tone = 'muted', icon }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  // The frame keeps the chip to its own width in a column, and centred in a row.
  return (
    <View style={styles.frame}>
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon icon={icon} tone={tone} size={14} strokeWidth={2.5} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'flex-start', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
