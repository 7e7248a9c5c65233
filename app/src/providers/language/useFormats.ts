import {
  formatDay,
  formatInstant,
  formatMoney,
  formatNumber,
  type DayStyle,
  type Places,
} from '@lawn/domain/services/formats';
import type { Day } from '@lawn/domain/types/fields';
import type { Language } from '@lawn/domain/types/wording';
import { addTranslations } from '../../services/i18n';
import { useLanguage } from './useLanguage';

const translators = addTranslations('formats', {
  minutes: { en: '{{minutes}} min', es: '{{minutes}} min' },
  hours: { en: '{{hours}} h', es: '{{hours}} h' },
  hoursAndMinutes: { en: '{{hours}} h {{minutes}} min', es: '{{hours}} h {{minutes}} min' },
  lastOfList: { en: '{{others}} and {{last}}', es: '{{others}} y {{last}}' },
});

function formatsIn(language: Language) {
  const t = translators[language];
  return {
    money: (cents: number) => formatMoney(cents, language),
    day: (day: Day, style?: DayStyle) => formatDay(day, language, style),
    instant: (instant: string | Date, timeZone?: string) => formatInstant(instant, language, timeZone),
    number: (value: number, mostPlaces?: Places) => formatNumber(value, language, mostPlaces),
    minutes(total: number) {
      const hours = Math.floor(Math.round(total) / 60);
      const minutes = Math.round(total) % 60;
      if (hours === 0) return t('minutes', { minutes });
      return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
    },
    // Hermes has no Intl.ListFormat.
    list: (items: readonly string[]) =>
      items.length < 2
        ? items.join('')
        : t('lastOfList', { others: items.slice(0, -1).join(', '), last: items.at(-1) }),
  };
}

const formats = { en: formatsIn('en'), es: formatsIn('es') };

export const useFormats = () => formats[useLanguage().language];
