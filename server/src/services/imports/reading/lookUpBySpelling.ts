import { plainText } from '@lawn/domain/services/plainText';

/** Finds a value by any of its spellings, whatever their case, spacing or punctuation. */
export function lookUpBySpelling<T>(spellings: [value: T, spellings: string][]) {
  const squeezed = (typed: string) => plainText(typed).replaceAll(' ', '');
  const values = new Map(
    spellings.flatMap(([value, list]) => list.split(',').map((spelling) => [squeezed(spelling), value])),
  );
  return (typed: string) => values.get(squeezed(typed));
}
