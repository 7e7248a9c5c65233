import { sql, type SQL } from 'drizzle-orm';

const phoneLike = /^[\d\s().+\-–]+$/;
const mostWords = 8;

/** The number in "1042", "#1042" or "order 1042". */
export function orderNumberIn(typed: string) {
  const digits = /^(?:order|pedido)?\s*#?\s*(\d{1,9})$/i.exec(typed)?.[1];
  return digits ? Number(digits) : undefined;
}

/** Phones are kept as `+15125550123`, so the digits alone find one however it is typed. */
function wordsOf(typed: string) {
  const digits = typed.replace(/\D/g, '');
  if (/^\d{5}-\d{4}$/.test(typed)) return [digits.slice(0, 5)];
  if (phoneLike.test(typed) && digits.length >= 7 && !/^\d+ \d{5}$/.test(typed)) return [digits];
  return typed
    .split(/[\s,]+/)
    .map((word) =>
      /^\(?\d{3}[).-][\d.-]*$/.test(word) ? word.replace(/\D/g, '') : word.replace(/^#|\.$/g, ''),
    )
    .filter(Boolean)
    .slice(0, mostWords);
}

const contactAndAddress = sql`concat_ws(' ',
  search_fold(users.name), replace(users.email, '''', ''), users.phone,
  search_fold(yards.line1), search_fold(yards.line2), search_fold(yards.city), lower(yards.region), yards.postal_code)`;

/** For a query that joins `users` and `yards`: every typed word is somewhere in the contact details or the address. */
export function matchesSearch(typed: string): SQL {
  const patterns = wordsOf(typed).map((word) => sql`search_fold(${`%${word.replace(/[\\%_]/g, '\\$&')}%`})`);
  if (patterns.length === 0) return sql`false`;
  return sql`${contactAndAddress} collate "C" like all (array[${sql.join(patterns, sql`, `)}])`;
}
