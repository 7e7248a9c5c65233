import { z } from 'zod';
import type { FormInputProps } from './FormInput';
import { ParsedInput } from './ParsedInput';

// Spanish keypads offer a comma for the decimal point, and people add the percent sign. But 1,000 is never 1.
const typedNumberSchema = z
  .string()
  .transform((typed) =>
    Number(
      typed
        .replace(/,(?=000)/, '')
        .replace(',', '.')
        .replace(/%\s*$/, '')
        .trim() || NaN,
    ),
  )
  .pipe(z.number());

/** Held as a number. Blank is null. */
export function FormNumber(props: FormInputProps) {
  return <ParsedInput kind="number" schema={typedNumberSchema} show={String} {...props} />;
}
