import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { useCompany } from '../../providers/queries/useCompany';
import { capitalized } from '../ui/capitalized';
import { Segmented } from '../ui/Segmented';
import { useSeasonWords } from './useSeasonWords';

type Props = { avoidWeekdays: number[]; value: number | null; onChange: (weekday: number | null) => void };

/** Offers the weekdays that the company works and the yard does not avoid. */
export function PreferredWeekday({ avoidWeekdays, value, onChange }: Props) {
  const t = useSeasonsText();
  const words = useSeasonWords();
  const worked = useCompany().data?.workingWeekdays ?? [];
  const weekdays = [0, 1, 2, 3, 4, 5, 6].filter(
    (day) => day === value || (worked.includes(day) && !avoidWeekdays.includes(day)),
  );
  return (
    <Segmented
      label={t('weekday')}
      hint={value === null ? undefined : t('weekdayHint')}
      options={[
        { value: null, label: t('anyDay') },
        ...weekdays.map((day) => ({ value: day, label: capitalized(words.weekday(day, 'weekdayShort')) })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
