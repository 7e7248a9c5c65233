import { checkFields } from '@lawn/domain/services/fieldErrors';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { badInput, notFound } from './failures.ts';

/** `?cursor=&limit=` asks for the defaults. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Many clients write null for what they leave out, so a null that its field does not take counts as left out. */
function checkBody(schema: z.ZodType, body: object) {
  const checked = checkFields(schema, body);
  const { problems } = checked;
  if (!problems) return checked;
  const fields = Object.entries(body);
  const kept = fields.filter(([field, value]) => value !== null || !problems[field]);
  return kept.length < fields.length ? checkFields(schema, Object.fromEntries(kept)) : checked;
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, method, httpPart }) =>
  (input: unknown) => {
    const given = input ?? {};
    // In a PATCH a null asks to empty the field, which must not be passed over in silence.
    const checked =
      httpPart === 'body' && method !== 'PATCH'
        ? checkBody(schema, given)
        : checkFields(schema, httpPart === 'querystring' ? withoutBlanks(given) : given);
    if (!checked.problems) return { value: checked.value };
    // A malformed id in the path names nothing.
    return { error: httpPart === 'params' ? notFound() : badInput(checked.problems) };
  };
