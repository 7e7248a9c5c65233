import type { Language, Wording } from '@lawn/domain/types/wording';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

export const deviceLanguage = (): Language =>
  getLocales().find(({ languageCode }) => languageCode === 'en' || languageCode === 'es')?.languageCode ===
  'es'
    ? 'es'
    : 'en';

export const i18n = createInstance();

void i18n.init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React draws text as text, and escaping here would show its entities.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18n.language === 'es' ? 'es' : 'en');

type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

export type Translate<Entries> = (
  key: WithoutPlural<keyof Entries & string>,
  values?: Record<string, string | number | null | undefined>,
) => string;

/** Adds a namespace when its module loads, so that wording travels with the screens that use it. */
export function addTranslations<Entries extends Record<string, Wording>>(
  namespace: string,
  entries: Entries,
) {
  const translatorFor = (language: Language): Translate<Entries> => {
    const bundle = Object.fromEntries(
      Object.entries(entries).map(([key, wording]) => [key, wording[language]]),
    );
    i18n.addResourceBundle(language, namespace, bundle);
    // A screen asks for wording dozens of times, and only a plural needs i18next to look it up.
    return (key, values) => {
      if (values && 'count' in values)
        return i18n.t(key as string, { ...values, lng: language, ns: namespace });
      const wording = bundle[key as string]!;
      return values ? i18n.services.interpolator.interpolate(wording, values, language, values) : wording;
    };
  };
  return { en: translatorFor('en'), es: translatorFor('es') };
}
