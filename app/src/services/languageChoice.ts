import type { Language } from '@lawn/domain/types/wording';
import { deviceStorage } from './deviceStorage';

export type LanguageChoice = Language | 'system';

const name = 'lawn.language';

export async function readLanguageChoice(): Promise<LanguageChoice> {
  const stored = await deviceStorage.read(name);
  return stored === 'en' || stored === 'es' ? stored : 'system';
}

export const writeLanguageChoice = (choice: LanguageChoice) => deviceStorage.write(name, choice);
