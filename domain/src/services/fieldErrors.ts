import type { z } from 'zod';
import { findProblem, type Language, type Wording } from '../types/wording.ts';

type Issue = z.core.$ZodIssue;

const required: Wording = { en: 'This is required', es: 'Este dato es obligatorio' };

const typeNames: Record<string, Wording> = {
  string: { en: 'text', es: 'texto' },
  number: { en: 'a number', es: 'un número' },
  int: { en: 'a whole number', es: 'un número entero' },
  boolean: { en: 'true or false', es: 'true o false' },
  array: { en: 'a list', es: 'una lista' },
  object: { en: 'an object', es: 'un objeto' },
};

function bound(side: Wording, limit: number | bigint, origin: string): Wording {
  if (origin === 'string')
    return { en: `Use ${side.en} ${limit} characters`, es: `Usa ${side.es} ${limit} caracteres` };
  if (origin === 'array') return { en: `Pick ${side.en} ${limit}`, es: `Elige ${side.es} ${limit}` };
  return { en: `Must be ${side.en} ${limit}`, es: `Debe ser ${side.es} ${limit}` };
}

function wordingOf(issue: Issue): Wording {
  const own = findProblem(issue.message);
  if (own) return own;
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string' && issue.minimum === 1) return required;
      return bound({ en: 'at least', es: 'al menos' }, issue.minimum, issue.origin);
    case 'too_big':
      return bound({ en: 'at most', es: 'como máximo' }, issue.maximum, issue.origin);
    case 'invalid_type': {
      const name = typeNames[issue.expected];
      if (!name || issue.input === undefined || issue.input === null) return required;
      return { en: `Must be ${name.en}`, es: `Debe ser ${name.es}` };
    }
    case 'invalid_value':
      if (issue.input === undefined) return required;
      return {
        en: `Choose one of: ${issue.values.join(', ')}`,
        es: `Elige entre: ${issue.values.join(', ')}`,
      };
    default:
      return { en: issue.message, es: 'Este valor no es válido' };
  }
}

export type Checked<T> = { value: T; problems?: undefined } | { problems: Record<string, Wording> };

/** The clean value, or each bad field's first problem by its dotted path. Forms and the API both check this way. */
export function checkFields<T>(schema: z.ZodType<T>, input: unknown): Checked<T> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const problems: Record<string, Wording> = {};
  for (const issue of result.error.issues) problems[issue.path.join('.')] ??= wordingOf(issue);
  return { problems };
}

export const problemsIn = (problems: Record<string, Wording>, language: Language) =>
  Object.fromEntries(Object.entries(problems).map(([field, wording]) => [field, wording[language]]));
