import type { Wording } from '@lawn/domain/types/wording';
import { addTranslations } from '../../services/i18n';
import { useLanguage } from './useLanguage';

/** A feature's wording, as a hook that gives its `t`. The keys are typed, and each needs both languages. */
export function defineText<Entries extends Record<string, Wording>>(namespace: string, entries: Entries) {
  const translators = addTranslations(namespace, entries);
  return function useText() {
    return translators[useLanguage().language];
  };
}
