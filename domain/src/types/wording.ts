import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

/** One sentence in every language. */
export type Wording = Record<Language, string>;

const problems = new Map<string, Wording>();

/** A schema's own error message. Zod carries one string, so the English stands for its translations. */
export function problem(wording: Wording): string {
  problems.set(wording.en, wording);
  return wording.en;
}

export const findProblem = (message: string) => problems.get(message);
