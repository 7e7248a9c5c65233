import type { Language } from '@lawn/domain/types/wording';
import { api } from './api';
import { deviceStorage } from './deviceStorage';
import type { LanguageChoice } from './languageChoice';

const name = 'lawn.languageShared';

/**
 * Tells the account each change of language on this device, once, so that a launch here never undoes a choice made
 * on another. Answers whether anything was sent.
 */
export async function shareLanguage(userId: string, choice: LanguageChoice, language: Language) {
  const setting = `${userId} ${choice} ${language}`;
  const shared = await deviceStorage.read(name);
  if (shared === setting) return false;
  // English is the default, so a device's first launch in English is not a choice.
  const isNews = language !== 'en' || shared?.startsWith(userId) === true;
  if (isNews) await api('PATCH /me', { body: { language } });
  await deviceStorage.write(name, setting);
  return isNews;
}
