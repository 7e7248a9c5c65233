import { View } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space } from '../../providers/theme/tokens';
import { font } from '../../providers/theme/typography';
import { useLayout } from '../../providers/theme/useLayout';
import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TabCount } from './TabCount';

type Props = { icon: IconSource; label: string; count?: number; selected: boolean; onPress: () => void };

const labelSize = 12;
// About what a nine-letter label needs across a quarter of a phone.
const labelWidthEms = 5.2;

export function TabButton({ icon, label, count = 0, selected, onPress }: Props) {
  const styles = useStyles();
  const { fontScale, width } = useLayout();
  const tone = selected ? 'primary' : 'muted';
  // Labels grow with the text until they fill their tab, and no further, so that none is cut or broken.
  const size = Math.min(labelSize, Math.min(width, 640) / 4 / labelWidthEms / fontScale);
  // On the icon's corner, a larger count would cover it or run off the screen.
  const isCountBeside = count > 99 || (count > 0 && fontScale > 1);
  return (
    <Touchable role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      <Text tone={tone} align="center" style={font(size, size * 1.34, selected ? '700' : '500')}>
        {label}
      </Text>
      <View style={[styles.pill, isCountBeside && styles.shared, selected && styles.chosen]}>
        <Icon icon={icon} tone={tone} size={22} strokeWidth={selected ? 2.4 : 2} />
        <TabCount count={count} scale={size / labelSize} style={!isCountBeside && styles.corner} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  // Reversed, so that the label is read before the count.
  tab: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    // The window's edge would cut a focus ring outside it.
    outlineOffset: -2,
  },
  pill: { paddingHorizontal: space.lg + 2, paddingVertical: space.xs, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.primaryTint },
  shared: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 76,
    paddingHorizontal: 0,
  },
  corner: { position: 'absolute', top: -4, left: 36 },
}));
