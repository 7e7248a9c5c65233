import { z } from 'zod';
import { parsePhone } from '../services/parsePhone.ts';
import { asItLooks, withoutInvisibleMarks } from '../services/pastedText.ts';
import { problem } from './wording.ts';

export const idSchema = z.uuid();
export const instantSchema = z.string().meta({ format: 'date-time' });
export const centsSchema = z.int().min(0).max(10_000_000);

/** A calendar day, `YYYY-MM-DD`. It is never turned into an instant, so it reads the same everywhere. */
export const daySchema = z.iso
  .date(problem({ en: 'Enter a date as YYYY-MM-DD', es: 'Escribe la fecha como AAAA-MM-DD' }))
  .refine(
    (day) => day >= '2000' && day < '2200',
    problem({ en: 'Enter a year from 2000 to 2199', es: 'Escribe un año entre 2000 y 2199' }),
  );
export type Day = string;

/** A list in a request, never in a reply. One that is too long is refused before its items are checked, which could take seconds. */
export const listOf = <List extends z.ZodArray>(most: number, list: List) =>
  z.preprocess((given: z.input<List>, context) => {
    if (Array.isArray(given) && given.length > most)
      context.addIssue({ code: 'too_big', origin: 'array', maximum: most });
    return given;
  }, list.max(most));

/** 0 is Sunday. */
export const weekdaysSchema = listOf(
  7,
  z.array(z.int().min(0).max(6)).overwrite((weekdays) => [...new Set(weekdays)].sort()),
);

/** Half an emoji, as a length limit can leave behind, cannot be stored. */
const withWholeCharacters = (typed: string) => typed.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');

export const text = (maxLength: number) =>
  z.string().overwrite(withWholeCharacters).overwrite(withoutInvisibleMarks).trim().min(1).max(maxLength);

/** What is typed to be matched or parsed, such as an email, a code or an amount. */
export const typedSchema = z.string().overwrite(asItLooks);

/** A field left blank and a null both mean "none". */
export const blankable = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (typeof value === 'string' && !asItLooks(value) ? null : value), schema.nullable());

export const optionalText = (maxLength: number) => blankable(text(maxLength)).optional();

export const emailSchema = typedSchema
  .toLowerCase()
  .max(254)
  .pipe(
    z.email(
      problem({ en: 'Enter an email like pat@example.com', es: 'Escribe un correo como ana@example.com' }),
    ),
  );

/** Any way of writing a US number, kept as `+15125550123`, or with an extension as `+15125550123;ext=12`. */
export const phoneSchema = typedSchema
  .max(40)
  .overwrite((typed) => parsePhone(typed) ?? typed)
  .regex(
    /^\+1[2-9]\d{9}(;ext=\d+)?$/,
    problem({ en: 'Enter a 10-digit US phone number', es: 'Escribe un teléfono de EE. UU. de 10 dígitos' }),
  );

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export type Page<T> = { items: T[]; nextCursor: string | null };

export const failureSchema = z.looseObject({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type FailureBody = z.infer<typeof failureSchema>;
