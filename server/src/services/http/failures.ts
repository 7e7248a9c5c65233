import type { Wording } from '@lawn/domain/types/wording';
import { Failure } from './Failure.ts';

/** PostgreSQL's code for a second row with the same key. */
export const uniqueViolation = '23505';

export const notSignedIn = () =>
  new Failure(401, 'not_signed_in', { en: 'Sign in to continue', es: 'Inicia sesión para continuar' });

export const wrongRole = () =>
  new Failure(403, 'wrong_role', { en: "Your account can't do this", es: 'Tu cuenta no puede hacer esto' });

export const ownersOnly = () =>
  new Failure(403, 'owners_only', { en: 'Only an owner can do this', es: 'Solo un dueño puede hacer esto' });

/** Also the answer for someone else's record, so that nobody learns that it exists. */
export const notFound = () =>
  new Failure(404, 'not_found', { en: "We couldn't find that", es: 'No encontramos lo que buscas' });

export const databaseDown = () =>
  new Failure(
    503,
    'not_ready',
    {
      en: 'The database is not answering. Try again in a moment',
      es: 'La base de datos no responde. Inténtalo de nuevo en un momento',
    },
    { retryAfterSeconds: 2 },
  );

/** The record that a query found, or a 404. */
export function found<T>(record: T | undefined): T {
  if (record === undefined) throw notFound();
  return record;
}

const mostProblems = 20;
/** A field's name, and the problem with it, may repeat what was sent. */
const clipped = (text: string) => text.slice(0, 300);

export function badInput(problems: Record<string, Wording>) {
  const reported = Object.entries(problems).slice(0, mostProblems);
  const fields = Object.fromEntries(
    reported.map(([field, { en, es }]) => [clipped(field), { en: clipped(en), es: clipped(es) }]),
  );
  const summary = (language: keyof Wording) =>
    Object.entries(fields)
      .map(([field, wording]) => `${field || 'body'}: ${wording[language]}`)
      .join('; ');
  return new Failure(400, 'bad_input', { en: summary('en'), es: summary('es') }, { fields });
}

/** A 400 about one field, found by a rule that a schema cannot hold. */
export const badField = (code: string, field: string, wording: Wording) =>
  new Failure(400, code, wording, { fields: { [field]: wording } });
