import type { Language } from '@lawn/domain/types/wording';
import { useLocales } from 'expo-localization';
import { createContext, useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { deviceLanguage, i18n } from '../../services/i18n';
import { readLanguageChoice, writeLanguageChoice, type LanguageChoice } from '../../services/languageChoice';
import { page } from '../../services/page';

type LanguageState = { language: Language; choice: LanguageChoice; choose: (choice: LanguageChoice) => void };

export const LanguageContext = createContext<LanguageState>({
  language: 'en',
  choice: 'system',
  choose() {},
});

export function LanguageProvider({ children }: { children: ReactNode }) {
  const [choice, setChoice] = useState<LanguageChoice>();
  // Android changes language without restarting the app.
  useLocales();
  const language = !choice || choice === 'system' ? deviceLanguage() : choice;

  useEffect(() => void readLanguageChoice().then(setChoice), []);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    page.setLanguage(language);
  }, [language]);

  const state = useMemo(() => {
    const choose = (next: LanguageChoice) => {
      setChoice(next);
      void writeLanguageChoice(next);
    };
    return choice && { language, choice, choose };
  }, [language, choice]);

  return state && <LanguageContext value={state}>{children}</LanguageContext>;
}
