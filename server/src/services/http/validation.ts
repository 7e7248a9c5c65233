import { checkFields } from '@lawn/domain/services/fieldErrors';
import { idSchema } from '@lawn/domain/types/fields';
import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { badInput, notFound } from './failures.ts';

export const idParams = z.object({ id: idSchema });

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const checked = checkFields(schema, input ?? {});
    if (!checked.problems) return { value: checked.value };
    // A malformed id in the path names nothing.
    return { error: httpPart === 'params' ? notFound() : badInput(checked.problems) };
  };
