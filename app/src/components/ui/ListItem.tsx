import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space, type Tone } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Icon, type IconSource } from './Icon';
import { InListGroupContext } from './ListGroup';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string | null;
  icon?: IconSource;
  leading?: ReactNode;
  /** Shown at the row's end. Without it, a pressable row shows a chevron. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  selected?: boolean;
  /** More lines beneath the subtitle. */
  children?: ReactNode;
  testID?: string;
};

export function ListItem({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  tone,
  onPress,
  selected,
  children,
  testID,
}: Props) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const look = [styles.row, !use(InListGroupContext) && styles.card, selected && styles.selected];
  const end = typeof trailing === 'string' ? <Text variant="strong">{trailing}</Text> : trailing;
  const content = (
    <>
      {!isLargeText && (icon ? <Icon icon={icon} tone={tone ?? 'primary'} size={22} /> : leading)}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        <Note>{subtitle}</Note>
        {children}
        {isLargeText && end ? <View style={styles.beneath}>{end}</View> : null}
      </View>
      {!isLargeText && end ? <View style={styles.beside}>{end}</View> : null}
      {onPress && !end && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={look} testID={testID} {...(selected && { 'aria-current': true })}>
      {content}
    </Touchable>
  ) : (
    <View style={look} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
  },
  card: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.divider },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  words: { flex: 1, gap: 2 },
  beside: { maxWidth: '50%', alignItems: 'flex-end' },
  beneath: { alignItems: 'flex-start', marginTop: space.xs },
}));
