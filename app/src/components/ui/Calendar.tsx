import { addDays, daysFrom, weekdayOf } from '@lawn/domain/services/days';
import { isRainNotable, type RainChances } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { StyleSheet } from 'react-native';
import { useCalendarText } from '../../providers/language/translations/useCalendarText';
import { useFormats } from '../../providers/language/useFormats';
import { space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { DayCell } from './calendar/DayCell';
import { capitalized } from './capitalized';
import { Card } from './Card';
import { Note } from './Note';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  /** What is being chosen, for screen readers. */
  label?: string;
  first: Day;
  last: Day;
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  tinted?: Day[];
  rainChances?: RainChances;
};

/** Whole weeks, with at least a day to either side, so that both ends of the choice can be seen. */
function weeksAround(first: Day, last: Day) {
  const [before, after] = [addDays(first, -1), addDays(last, 1)];
  const days = daysFrom(addDays(before, -weekdayOf(before)), addDays(after, 6 - weekdayOf(after)));
  return days.filter((day) => weekdayOf(day) === 0).map((sunday) => daysFrom(sunday, addDays(sunday, 6)));
}

/** All the days on offer at once, with no months to page through. At large text, seven do not fit across: tiles do. */
export function Calendar({ label, first, last, value, onChange, tinted = [], rainChances = {} }: Props) {
  const t = useCalendarText();
  const formats = useFormats();
  const { isLargeText } = useLayout();
  const offered = daysFrom(first, last);
  const monthOf = (day: Day) => capitalized(formats.day(day, 'month'));
  const months = [...new Set(offered.map(monthOf))];
  const weeks = weeksAround(first, last);

  const rainOn = (day: Day) =>
    day >= first && day <= last && isRainNotable(rainChances[day]) ? rainChances[day] : undefined;
  const tintAt = (day: Day) =>
    tinted.includes(day)
      ? { isFirst: !tinted.includes(addDays(day, -1)), isLast: !tinted.includes(addDays(day, 1)) }
      : undefined;
  const cell = (day: Day) => (
    <DayCell
      key={day}
      day={day}
      isOffered={day >= first && day <= last}
      isChosen={day === value}
      tint={tintAt(day)}
      rainChance={rainOn(day)}
      isTile={isLargeText}
      onPress={() => onChange(day)}
    />
  );

  return (
    <Stack gap="sm" role="radiogroup" aria-label={label ?? months.join(' – ')}>
      {isLargeText ? (
        months.map((month) => (
          <Stack key={month} gap="sm">
            <Text variant="large">{month}</Text>
            <Row wrap gap="sm" align="stretch">
              {offered.filter((day) => monthOf(day) === month).map(cell)}
            </Row>
          </Stack>
        ))
      ) : (
        <Card gap={2} style={styles.grid}>
          <Text variant="large" style={styles.months}>
            {months.join(' – ')}
          </Text>
          <Row gap={0} aria-hidden>
            {weeks[0]?.map((day) => (
              <Note key={day} align="center" style={styles.weekday}>
                {formats.day(day, 'weekdayLetter')}
              </Note>
            ))}
          </Row>
          {weeks.map((week) => (
            <Row key={week[0]} gap={0} align="stretch">
              {week.map(cell)}
            </Row>
          ))}
        </Card>
      )}
      {offered.some((day) => rainOn(day) !== undefined) && <Note>{t('legend')}</Note>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.sm },
  months: { paddingHorizontal: space.md, paddingVertical: space.xs },
  weekday: { flex: 1 },
});
