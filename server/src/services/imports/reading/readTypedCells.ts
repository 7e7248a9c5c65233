import { checkFields } from '@lawn/domain/services/fieldErrors';
import { typedMoneySchema } from '@lawn/domain/services/typedMoney';
import { postalCodeSchema } from '@lawn/domain/types/address';
import { emailSchema, phoneSchema } from '@lawn/domain/types/fields';
import { priceCentsSchema } from '@lawn/domain/types/price';
import type { z } from 'zod';
import type { Reading } from '../../../types/customerImport.ts';

/** Reads a cell by the schema that the app's own form uses for that field. */
export function readBy<T>(schema: z.ZodType<T>, cell: unknown): Reading<T> {
  const checked = checkFields(schema, cell);
  return checked.problems ? { fix: Object.values(checked.problems)[0]! } : checked;
}

export const isYes = (cell: string) => /^(true|yes|y|x|1|s[ií]|verdadero)$/i.test(cell);
export const isNo = (cell: string) => /^(false|no|n|0|falso)$/i.test(cell);

const scientific = /^\d[.,](\d+)E\+?(\d\d?)$/i;

/** 4.250E+01 as 42.5, unless the spreadsheet rounded away some of its digits, counting that many decimals. */
export function withoutExponent(cell: string, decimals = 0) {
  const [, fraction, exponent] = scientific.exec(cell) ?? [];
  const isExact = fraction !== undefined && fraction.length >= Number(exponent) + decimals;
  return isExact ? String(Number(cell.replace(',', '.'))) : cell;
}

/** A spreadsheet that takes digits for a quantity adds separators and decimals to them. */
const digitsOf = (cell: string) =>
  withoutExponent(cell)
    .replace(/^([\d,]+)[.,]0{1,2}$/, '$1')
    .replace(/^\d{1,3}(,\d{3})+$/, (grouped) => grouped.replaceAll(',', ''));

const rounded = {
  fix: {
    en: 'The spreadsheet rounded this number. Format the column as text and save the file again',
    es: 'La hoja de cálculo redondeó este número. Dale formato de texto a la columna y guarda el archivo de nuevo',
  },
};

export const readEmail = (cell: string) =>
  readBy(emailSchema, cell.replace(/^[^<>@]*<([^<>]+)>$/, '$1').replace(/^mailto:|[,;.]$/gi, ''));

export function readPhone(cell: string): Reading<string> {
  const typed = digitsOf(cell);
  return scientific.test(typed) ? rounded : readBy(phoneSchema, typed.replaceAll('/', '-'));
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

/** Takes off the number formats that can be read only one way: `1.250,00`, `1 250,00`, `$1,250` and `42.5000`. */
const plainAmount = (cell: string) =>
  withoutExponent(cell.replace(priceWords, '').trim(), 2)
    .replace(/(?<=^\D*\d\d?)( (?=\d{3}\b)|\.(?=\d{3},)|(?<=\$.*),(?=\d{3}$))/, '')
    .replace(/(?<=[.,]\d\d)0{2,}$/, '');

export function readPrice(cell: string): Reading<number> {
  const amount = plainAmount(cell);
  if (scientific.test(amount)) return rounded;
  const cents = readBy(typedMoneySchema, amount);
  if (cents.fix || priceCentsSchema.safeParse(cents.value).success) return cents;
  return {
    fix: {
      en: 'Write a price from $0.01 to $10,000.00, or leave it empty for your usual prices',
      es: 'Escribe un precio de $0.01 a $10,000.00, o déjalo vacío para usar tus precios de siempre',
    },
  };
}
