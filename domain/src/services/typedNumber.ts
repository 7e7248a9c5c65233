import { typedSchema } from '../types/fields.ts';
import { problem } from '../types/wording.ts';

const notANumber = problem({ en: 'Enter a number, in digits', es: 'Escribe un número, en cifras' });
const notWhole = problem({ en: 'Enter a whole number', es: 'Escribe un número entero' });
const tooPrecise = {
  2: problem({
    en: 'Use at most two decimals, and no comma or point for thousands',
    es: 'Usa como máximo dos decimales, sin coma ni punto para los miles',
  }),
  4: problem({ en: 'Use at most four decimals', es: 'Usa como máximo cuatro decimales' }),
};

const thousands = /^[1-9]\d{0,2}([., ]\d{3})+$/;

const schemaWith = (mostDecimals: 0 | 2 | 4) =>
  typedSchema.transform((typed, context) => {
    const bare = typed.replace(/%$/, '').trim();
    if (mostDecimals === 0 && thousands.test(bare)) return Number(bare.replace(/\D/g, ''));
    const [, whole = '', decimals = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(bare) ?? [];
    if (!whole && !decimals) context.addIssue(notANumber);
    else if (mostDecimals === 0 && Number(decimals) > 0) context.addIssue(notWhole);
    else if (mostDecimals !== 0 && decimals.length > mostDecimals) context.addIssue(tooPrecise[mostDecimals]);
    return Number(`${whole}.${decimals}`);
  });

/**
 * Parses numbers as people type them. A comma or a point may mark decimals or thousands, so the number of decimals
 * that a field allows decides: `1,200` minutes, but `8,875` percent. An ambiguous number is refused.
 */
export const typedNumberSchemas = { 0: schemaWith(0), 2: schemaWith(2), 4: schemaWith(4) };
