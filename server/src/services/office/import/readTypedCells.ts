import { checkFields } from '@lawn/domain/services/fieldErrors';
import { typedMoneySchema } from '@lawn/domain/services/typedMoney';
import { postalCodeSchema } from '@lawn/domain/types/address';
import { emailSchema, phoneSchema } from '@lawn/domain/types/fields';
import { priceCentsSchema } from '@lawn/domain/types/price';
import type { z } from 'zod';
import type { Reading } from '../../../types/customerImport.ts';

/** Reads a cell by the schema that the app's own form uses for that field. */
export function readBy<T>(schema: z.ZodType<T>, cell: string): Reading<T> {
  const checked = checkFields(schema, cell);
  return checked.problems ? { fix: Object.values(checked.problems)[0]! } : checked;
}

/** A spreadsheet that takes digits for a quantity adds separators and decimals to them. */
const digitsOf = (cell: string) =>
  cell
    .replace(/^([\d,]+)[.,]0{1,2}$/, '$1')
    .replace(/^\d{1,3}(,\d{3})+$/, (grouped) => grouped.replaceAll(',', ''));

export const readEmail = (cell: string) =>
  readBy(emailSchema, cell.replace(/^[^<>@]*<([^<>]+)>$/, '$1').replace(/^mailto:|[,;.]$/gi, ''));

export function readPhone(cell: string): Reading<string> {
  if (!/^\d[.,]\d+E\+?\d+$/i.test(cell))
    return readBy(phoneSchema, digitsOf(cell).replace(/\p{Pd}|\//gu, '-'));
  return {
    fix: {
      en: 'The spreadsheet rounded this number. Format the column as text and save the file again',
      es: 'La hoja de cálculo redondeó este número. Dale formato de texto a la columna y guarda el archivo de nuevo',
    },
  };
}

const statesWithZeroZips = ['CT', 'MA', 'ME', 'NH', 'NJ', 'NY', 'RI', 'VT'];

/** A short ZIP gets its zero back only in a state whose ZIPs can start with one. Elsewhere it is a slip. */
export function readZip(cell: string, region: string | null): Reading<string> {
  const typed = digitsOf(cell);
  const lostZero = /^\d{4}([ -]?\d{4})?$/.test(typed) && statesWithZeroZips.includes(region ?? '');
  const zip = readBy(postalCodeSchema, lostZero ? `0${typed}` : typed);
  if (zip.fix || !lostZero) return zip;
  return { ...zip, note: { en: `Read as ${zip.value}`, es: `Se leyó como ${zip.value}` } };
}

const priceWords = /^US(?=\$)|\b(USD|dollars)\b|( ?\/ ?| per | a )(visit|cut|mow|service)$| (each|ea\.?)$/gi;

export function readPrice(cell: string): Reading<number> {
  const cents = readBy(typedMoneySchema, cell.replace(priceWords, ''));
  if (cents.fix || priceCentsSchema.safeParse(cents.value).success) return cents;
  return {
    fix: {
      en: 'Write a price from $0.01 to $10,000.00, or leave it empty for your usual prices',
      es: 'Escribe un precio de $0.01 a $10,000.00, o déjalo vacío para usar tus precios de siempre',
    },
  };
}
