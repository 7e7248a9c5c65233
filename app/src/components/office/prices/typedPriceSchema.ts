import { priceCentsSchema } from '@lawn/domain/types/price';
import { problem } from '@lawn/domain/types/wording';
import { z } from 'zod';

const outOfRange = problem({
  en: 'Enter a price from $0.01 to $10,000',
  es: 'Escribe un precio de $0.01 a $10,000',
});

/** A price field that may be left empty. It words its limits in dollars, where the API's own are in cents. */
export const typedPriceSchema = z
  .number()
  .refine((cents) => priceCentsSchema.safeParse(cents).success, outOfRange)
  .nullish();
