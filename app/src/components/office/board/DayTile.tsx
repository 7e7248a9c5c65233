import { isRainNotable, isWet } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import CloudRainIcon from 'lucide-react-native/icons/cloud-rain';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useRoadsText } from '../../../providers/language/translations/useRoadsText';
import { useFormats } from '../../../providers/language/useFormats';
import { space } from '../../../providers/theme/tokens';
import { useLayout } from '../../../providers/theme/useLayout';
import { capitalized } from '../../ui/capitalized';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Note } from '../../ui/Note';
import { Text } from '../../ui/Text';

type Props = {
  day: Day;
  jobCount?: number;
  /** Plan visits that are due by this day and not yet booked. */
  expectedCount?: number;
  rainChance: number | null;
  rainedOut: boolean;
  isChosen: boolean;
  /** There is room for words as well as figures. */
  isRoomy?: boolean;
  onPress: () => void;
};

export function DayTile({
  day,
  jobCount,
  expectedCount,
  rainChance,
  rainedOut,
  isChosen,
  isRoomy,
  onPress,
}: Props) {
  const t = useBoardText();
  const formats = useFormats();
  const { fontScale, isLargeText } = useLayout();
  const roads = useRoadsText();
  const expected = expectedCount ? roads('expected', { count: expectedCount }) : null;
  const jobs = jobCount === undefined || (jobCount === 0 && expected) ? null : t('jobs', { count: jobCount });
  const forecast = isRainNotable(rainChance) ? t('rain', { chance: rainChance }) : null;
  const rain = rainedOut ? t('rainedOutShort') : forecast;
  const [weekday, date] = [capitalized(formats.day(day, 'weekdayShort')), Number(day.slice(8))];
  const tone = isChosen ? 'primary' : 'text';
  return (
    <Card
      role="radio"
      aria-checked={isChosen}
      aria-label={[formats.day(day, 'long'), jobs, expected, rain].filter(Boolean).join(', ')}
      selected={isChosen}
      tone={rainedOut || isWet(rainChance) ? 'info' : undefined}
      gap={0}
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexBasis: 44 * fontScale,
        maxWidth: isRoomy ? undefined : (isLargeText ? 52 : 80) * fontScale,
        alignItems: 'center',
        paddingHorizontal: 0,
        paddingVertical: space.sm,
      }}
    >
      {isRoomy ? (
        <>
          <Text variant="strong" tone={tone}>{`${weekday} ${date}`}</Text>
          {jobs && <Note>{jobs}</Note>}
          {expected && <Note>{expected}</Note>}
        </>
      ) : (
        <>
          <Note>{weekday}</Note>
          <Text variant="strong" tone={tone}>
            {date}
          </Text>
        </>
      )}
      {rainedOut && !isRoomy ? (
        <Icon icon={CloudRainIcon} tone="info" size={16} />
      ) : (
        rain && (
          <Text variant="label" tone="info">
            {isRoomy ? rain : `${rainChance}%`}
          </Text>
        )
      )}
    </Card>
  );
}
