import { checkFields } from '@lawn/domain/services/fieldErrors';
import { idSchema } from '@lawn/domain/types/fields';
import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { badInput, notFound } from './failures.ts';

export const idParams = z.object({ id: idSchema });

/** `?cursor=&limit=` asks for the defaults. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const given = input ?? {};
    const checked = checkFields(schema, httpPart === 'querystring' ? withoutBlanks(given) : given);
    if (!checked.problems) return { value: checked.value };
    // A malformed id in the path names nothing.
    return { error: httpPart === 'params' ? notFound() : badInput(checked.problems) };
  };
