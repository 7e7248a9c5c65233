import type { TimeOffInput } from '@lawn/domain/types/team';
import { useTeamText } from '../../providers/language/translations/useTeamText';
import { useFormats } from '../../providers/language/useFormats';
import { capitalized } from '../ui/capitalized';

/** The formats of the whole app, and those that only the office needs. */
export function useOfficeFormats() {
  const t = useTeamText();
  const formats = useFormats();
  // Any week that starts on a Sunday gives the names.
  const nameOf = (weekday: number) => formats.day(`2023-01-0${weekday + 1}`, 'weekdayShort');
  return {
    ...formats,
    percent: (basisPoints: number) => `${formats.number(basisPoints / 100, 4)}%`,
    /** "Mon – Fri", or "Mon, Wed and Sat" */
    weekdays(weekdays: number[]) {
      if (weekdays.length === 7) return t('everyDay');
      const names = weekdays.map(nameOf);
      const isRun =
        weekdays.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
      return capitalized(isRun ? `${names[0]} – ${names.at(-1)}` : formats.list(names));
    },
    days: ({ firstDay, lastDay }: TimeOffInput) =>
      [...new Set([firstDay, lastDay])].map((day) => formats.day(day)).join(' – '),
  };
}
