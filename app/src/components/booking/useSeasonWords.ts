import type { Season } from '@lawn/domain/types/season';
import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { useFormats } from '../../providers/language/useFormats';

export function useSeasonWords() {
  const t = useSeasonsText();
  const formats = useFormats();
  // Neither name shows its year, so any will do. January 1, 2023 was a Sunday.
  const yearlyDay = (monthDay: string) => formats.day(`2023-${monthDay}`, 'monthDay');
  return {
    yearlyDay,
    weekday: (weekday: number, style: 'weekday' | 'weekdayShort' = 'weekday') =>
      formats.day(`2023-01-0${weekday + 1}`, style),
    restsBetween: ({ opensOn, closesOn }: Season) =>
      t('restsBetween', { opens: yearlyDay(opensOn), closes: yearlyDay(closesOn) }),
  };
}
