import type { Language } from '@lawn/domain/types/wording';
import { createInstance } from 'i18next';
import { en } from './en.ts';
import { es } from './es.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // Words are plain text until `html` takes them.
  interpolation: { escapeValue: false },
});

const translators = { en: i18n.getFixedT('en'), es: i18n.getFixedT('es') };
type Translator = (typeof translators)[Language];

export const translator = (language: Language) => translators[language];

/** Takes a sentence's `_phone` twin where it has one. */
export function phoneTranslator(language: Language) {
  const t = translators[language] as (key: string, facts: object) => string;
  return ((key: string, facts?: object) => t(key, { ...facts, context: 'phone' })) as unknown as Translator;
}
