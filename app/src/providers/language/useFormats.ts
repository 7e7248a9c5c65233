import { dayAt } from '@lawn/domain/services/days';
import {
  formatDay,
  formatInstant,
  formatList,
  formatMoney,
  formatNumber,
  type DayStyle,
  type Places,
} from '@lawn/domain/services/formats';
import type { Day } from '@lawn/domain/types/fields';
import type { Language } from '@lawn/domain/types/wording';
import { addTranslations } from '../../services/i18n';
import { serverClock } from '../../services/serverClock';
import { useLanguage } from './useLanguage';

const translators = addTranslations('formats', {
  minutes: { en: '{{minutes}} min', es: '{{minutes}} min' },
  hours: { en: '{{hours}} h', es: '{{hours}} h' },
  hoursAndMinutes: { en: '{{hours}} h {{minutes}} min', es: '{{hours}} h {{minutes}} min' },
});

const stylesWithYear: Partial<Record<DayStyle, DayStyle>> = { short: 'withYear', long: 'longWithYear' };

const yearOf = (day: Day) => Number(day.slice(0, 4));

/** A date of an earlier year has to name it, or it reads as a recent one. */
const isPast = (year: number) => year < new Date(serverClock.nowMs()).getFullYear();

function formatsIn(language: Language) {
  const t = translators[language];
  const wordDay = (day: Day, style: DayStyle = 'short') =>
    formatDay(day, language, isPast(yearOf(day)) ? (stylesWithYear[style] ?? style) : style);
  return {
    money: (cents: number) => formatMoney(cents, language),
    day: wordDay,
    /** The day on which an instant falls in that zone. */
    dayOf: (instant: string, timeZone: string, style?: DayStyle) =>
      wordDay(dayAt(new Date(instant), timeZone), style),
    /** "May 3 – May 9" */
    range(first: Day, last: Day) {
      const style = isPast(yearOf(first)) ? 'withYear' : 'monthDay';
      return `${formatDay(first, language, style)} – ${formatDay(last, language, style)}`;
    },
    instant(instant: string | Date, timeZone?: string) {
      const date = new Date(instant);
      const year = timeZone ? yearOf(dayAt(date, timeZone)) : date.getFullYear();
      return formatInstant(date, language, timeZone, isPast(year) ? 'withYear' : 'short');
    },
    time: (instant: Date, timeZone: string) => formatInstant(instant, language, timeZone, 'time'),
    number: (value: number, mostPlaces?: Places) => formatNumber(value, language, mostPlaces),
    minutes(total: number) {
      const hours = Math.floor(Math.round(total) / 60);
      const minutes = Math.round(total) % 60;
      if (hours === 0) return t('minutes', { minutes });
      return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
    },
    list: (items: readonly string[]) => formatList(items, language),
  };
}

const formats = { en: formatsIn('en'), es: formatsIn('es') };

export const useFormats = () => formats[useLanguage().language];
