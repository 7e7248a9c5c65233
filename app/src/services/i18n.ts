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
    // Most wording has nothing to fill in, and a screen asks for it dozens of times.
    return (key, values) =>
      values ? i18n.t(key as string, { ...values, lng: language, ns: namespace }) : bundle[key as string]!;
  };
  return { en: translatorFor('en'), es: translatorFor('es') };
}
