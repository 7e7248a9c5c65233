import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

/** One sentence in every language. */
export type Wording = Record<Language, string>;

const problems = new Map<string, Wording>();

/** A schema's error message. Zod carries only one string, so the English text is the key to its translations. */
export function problem(wording: Wording): string {
  problems.set(wording.en, wording);
  return wording.en;
}

export const findProblem = (message: string) => problems.get(message);
