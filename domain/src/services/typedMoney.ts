import { typedSchema } from '../types/fields.ts';
import { problem } from '../types/wording.ts';

const notAnAmount = problem({ en: 'Enter an amount like 12.50', es: 'Escribe un importe como 12.50' });
const tooPrecise = problem({
  en: 'An amount has at most two decimals',
  es: 'Un importe tiene como máximo dos decimales',
});

const unclearComma = problem({
  en: 'An amount has at most two decimals. For thousands, leave out the comma',
  es: 'Un importe tiene como máximo dos decimales. Para miles, quita la coma',
});

const groupedByCommas = /^[1-9]\d{0,2}(,\d{3})+\.\d*$/;

/** Dollars as people type them (`$12.5`, `12,50`, `1,200.00`), read as cents. `1,200` could be either, and is refused. */
export const typedMoneySchema = typedSchema.transform((typed, context) => {
  const bare = typed.replace(/^\$\s*|\s*\$$/, '');
  const plain = groupedByCommas.test(bare) ? bare.replaceAll(',', '') : bare;
  const [, whole = '', decimals = ''] = /^(\d{0,7})(?:[.,](\d*))?$/.exec(plain) ?? [];
  if (!whole && !decimals) context.addIssue(notAnAmount);
  else if (decimals.length > 2) context.addIssue(plain.includes(',') ? unclearComma : tooPrecise);
  return Number(whole) * 100 + Number(decimals.padEnd(2, '0'));
});
