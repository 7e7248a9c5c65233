import type { Language } from '@lawn/domain/types/wording';
import AsyncStorage from '@react-native-async-storage/async-storage';

export type LanguageChoice = Language | 'system';

const name = 'lawn.language';

export async function readLanguageChoice(): Promise<LanguageChoice> {
  const stored = await AsyncStorage.getItem(name).catch(() => null);
  return stored === 'en' || stored === 'es' ? stored : 'system';
}

export const writeLanguageChoice = (choice: LanguageChoice) => AsyncStorage.setItem(name, choice);
