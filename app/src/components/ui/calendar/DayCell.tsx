import type { Day } from '@lawn/domain/types/fields';
import { View } from 'react-native';
import { useCalendarText } from '../../../providers/language/translations/useCalendarText';
import { useFormats } from '../../../providers/language/useFormats';
import { makeStyles } from '../../../providers/theme/makeStyles';
import { radius, space } from '../../../providers/theme/tokens';
import { capitalized } from '../capitalized';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = {
  day: Day;
  isOffered: boolean;
  isChosen: boolean;
  /** Its place in a run of tinted days. */
  tint?: { isFirst: boolean; isLast: boolean };
  rainChance?: number;
  /** Outside the grid it names its own weekday. */
  isTile?: boolean;
  onPress: () => void;
};

export function DayCell({ day, isOffered, isChosen, tint, rainChance, isTile, onPress }: Props) {
  const t = useCalendarText();
  const formats = useFormats();
  const styles = useStyles();
  const name = formats.day(day, 'long');
  const number = Number(day.slice(8));
  const monthName = number === 1 && !isTile && formats.day(day, 'month').slice(0, 3);
  const note = rainChance === undefined ? monthName : `${rainChance}%`;
  return (
    <View
      style={[
        isTile ? styles.tile : styles.cell,
        tint && styles.tinted,
        tint?.isFirst && styles.first,
        tint?.isLast && styles.last,
      ]}
    >
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={rainChance === undefined ? name : t('rainyDay', { day: name, chance: rainChance })}
        testID={`day-${day}`}
        disabled={!isOffered}
        onPress={onPress}
        style={[styles.day, !isTile && styles.levelled, isChosen && styles.chosen, !isOffered && styles.off]}
      >
        <Text
          variant={isOffered ? 'strong' : 'body'}
          tone={isChosen ? 'onPrimary' : isOffered ? 'text' : 'muted'}
          align="center"
        >
          {isTile ? `${capitalized(formats.day(day, 'weekdayShort'))} ${number}` : number}
        </Text>
        {note ? (
          <Text
            variant={rainChance === undefined ? 'caption' : 'label'}
            tone={isChosen ? 'onPrimary' : rainChance === undefined ? 'muted' : 'info'}
            style={styles.note}
          >
            {note}
          </Text>
        ) : null}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { flex: 1 },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    minWidth: 'auto',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.primaryTint },
  first: { borderTopLeftRadius: radius.card, borderBottomLeftRadius: radius.card },
  last: { borderTopRightRadius: radius.card, borderBottomRightRadius: radius.card },
  day: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  // Numbers keep one line across the week, with or without a note beneath.
  levelled: { minHeight: 54, justifyContent: 'flex-start', paddingTop: 10, paddingBottom: 2 },
  chosen: { backgroundColor: colors.primary },
  off: { opacity: 0.5 },
  note: { marginTop: -space.xs },
}));
