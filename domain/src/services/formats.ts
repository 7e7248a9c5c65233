import type { Day } from '../types/fields.ts';
import type { Language } from '../types/wording.ts';

/** Making an Intl formatter costs far more than using one. */
function cached<T>(make: (locale: string, timeZone?: string) => T) {
  const made = new Map<string, T>();
  return (language: Language, timeZone?: string) => {
    const key = `${language} ${timeZone}`;
    const formatter = made.get(key) ?? make(`${language}-US`, timeZone);
    made.set(key, formatter);
    return formatter;
  };
}

const dates = (options: Intl.DateTimeFormatOptions) =>
  cached((locale, timeZone) => new Intl.DateTimeFormat(locale, { ...options, timeZone }));

const dollars = cached((locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD' }));

const decimals = (maximumFractionDigits: number) =>
  cached((locale) => new Intl.NumberFormat(locale, { maximumFractionDigits }));

const numberStyles = { 1: decimals(1), 2: decimals(2), 4: decimals(4) };
export type Places = keyof typeof numberStyles;

const dayStyles = {
  /** Fri, May 7 */
  short: dates({ weekday: 'short', month: 'short', day: 'numeric' }),
  /** Friday, May 7 */
  long: dates({ weekday: 'long', month: 'long', day: 'numeric' }),
  /** May 7, 2027 */
  withYear: dates({ month: 'short', day: 'numeric', year: 'numeric' }),
  longWithYear: dates({ weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' }),
  monthDay: dates({ month: 'short', day: 'numeric' }),
  month: dates({ month: 'long' }),
  monthShort: dates({ month: 'short' }),
  weekday: dates({ weekday: 'long' }),
  weekdayShort: dates({ weekday: 'short' }),
  weekdayLetter: dates({ weekday: 'narrow' }),
};
export type DayStyle = keyof typeof dayStyles;

const dayAndTime = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;

const instantStyles = {
  /** Fri, May 7, 9:05 AM */
  short: dates({ ...dayAndTime, weekday: 'short' }),
  /** May 7, 2027, 9:05 AM */
  withYear: dates({ ...dayAndTime, year: 'numeric' }),
  /** 9:05 AM */
  time: dates({ hour: 'numeric', minute: '2-digit' }),
};

export const formatMoney = (cents: number, language: Language) => dollars(language).format(cents / 100);

export const formatNumber = (value: number, language: Language, mostPlaces: Places = 1) =>
  numberStyles[mostPlaces](language).format(value);

/** "Mon, Wed and Sat". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], language: Language) {
  if (items.length < 2) return items.join('');
  const and = { en: 'and', es: 'y' }[language];
  return `${items.slice(0, -1).join(', ')} ${and} ${items.at(-1)}`;
}

export const formatDay = (day: Day, language: Language, style: DayStyle = 'short') =>
  dayStyles[style](language, 'UTC').format(new Date(day));

/** In the zone given, or else the device's. */
export const formatInstant = (
  instant: string | Date,
  language: Language,
  timeZone?: string,
  style: keyof typeof instantStyles = 'short',
) => instantStyles[style](language, timeZone).format(new Date(instant));

export const formatPhone = (phone: string) =>
  phone.replace(/^\+1(\d{3})(\d{3})(\d{4})/, '($1) $2-$3').replace(';ext=', ' ext. ');

/**
 * A pattern that captures the first name: "Pat" in "Pat Lee" and "Lee, Pat". A title stays with its name. It is also
 * used in SQL.
 */
export const firstNamePattern =
  /^(?:\S+,\s+(?!Inc|LLC))?((?:(?:Mrs?|Ms|Miss|Dra?|Sra?|and|&)\.?\s+)*[^\s,]*)/;

export const firstNameOf = (name: string) => firstNamePattern.exec(name)?.[1] || name;
