import Check from 'lucide-react-native/icons/check';
import { memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space, touchTarget } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Icon } from './Icon';
import { InListGroupContext } from './ListGroup';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChoiceProps = {
  label: string;
  description?: string;
  trailing?: ReactNode;
  /** A card that is tinted while chosen. */
  card?: boolean;
  disabled?: boolean;
  testID?: string;
};

type Props = ChoiceProps & { role: 'checkbox' | 'radio' | 'switch'; checked: boolean; onPress: () => void };

function Mark({ role, checked }: Pick<Props, 'role' | 'checked'>) {
  const styles = useStyles();
  if (role === 'switch')
    return (
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={[styles.thumb, checked && styles.thumbOn]} />
      </View>
    );
  return (
    <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.markOn]}>
      {role === 'radio' ? (
        checked && <View style={styles.dot} />
      ) : (
        // The mark is always drawn and only hidden, so that a tap mounts nothing.
        <View style={!checked && styles.unseen}>
          <Icon icon={Check} tone="onPrimary" size={16} strokeWidth={3} />
        </View>
      )}
    </View>
  );
}

type WordsProps = Pick<Props, 'label' | 'description' | 'trailing'> & { isStrong: boolean };

// Memoised, since a tap does not change the row's words.
const Words = memo(function Words({ label, description, trailing, isStrong }: WordsProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const end =
    typeof trailing === 'string' ? (
      <Text variant="strong" style={styles.whole}>
        {trailing}
      </Text>
    ) : (
      trailing
    );
  return (
    <>
      <View style={styles.words}>
        <Text variant={isStrong ? 'strong' : 'body'}>{label}</Text>
        <Note>{description}</Note>
        {isLargeText && end}
      </View>
      {!isLargeText && end}
    </>
  );
});

/** A whole row that toggles: the body of Checkbox, Switch and RadioCards. */
export function ChoiceRow({ role, checked, label, description, trailing, card, ...props }: Props) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const isGrouped = use(InListGroupContext);
  const mark = <Mark role={role} checked={checked} />;
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      style={[
        styles.row,
        (card || isGrouped) && styles.padded,
        card && [styles.card, checked && styles.chosen],
        isLargeText && role === 'switch' && styles.stacked,
        props.disabled && styles.off,
      ]}
      {...props}
    >
      {role !== 'switch' && mark}
      <Words label={label} description={description} trailing={trailing} isStrong={card || isGrouped} />
      {role === 'switch' && mark}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touchTarget },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.sm },
  padded: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md },
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  off: { opacity: 0.55 },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: 2 },
  whole: { flexShrink: 0 },
  mark: {
    width: 26,
    height: 26,
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
  markOn: { backgroundColor: colors.primary, borderColor: colors.primary },
  unseen: { opacity: 0 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.onPrimary },
  track: { width: 52, height: 32, padding: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.surface },
  thumbOn: { alignSelf: 'flex-end' },
}));
