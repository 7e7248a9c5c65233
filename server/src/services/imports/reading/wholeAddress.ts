import { stateNames } from '@lawn/domain/types/address';

const states = Object.entries(stateNames).flat().join('|');
const ending = new RegExp(
  `(?:[\\s,]+(${states})\\.?)?[\\s,]+(\\d{5})(?:-\\d{4})?(?:[\\s,]+(?:U\\.?S\\.?A?\\.?|United States(?: of America)?))?$`,
  'i',
);

/** With no comma before the city, it starts after the street's last word and any unit. */
const streetThenCity =
  /^(\S+ .*?\S (?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|ct|court|blvd|boulevard|pl|place|cir|circle|trl|trail|ter|terrace|pkwy|parkway|way|cv|cove|loop|box \d+)\.?(?: [NS][EW]| [NSEW])?)(?: ((?:(?:apt|unit|suite|ste)\.? |# ?)\S+))? (\D+)$/i;

const longestAddress = 400;

export type TypedAddress = { address: string; line2: string; city: string; state: string; zip: string };

/** Splits "14 Quince Ln, Unit B, Austin, TX 78704", on one line or several. */
export function splitWholeAddress(cell: string): TypedAddress | undefined {
  const end = cell.length <= longestAddress && ending.exec(cell);
  if (!end) return undefined;
  const [, state = '', zip = ''] = end;
  const lines = cell
    .slice(0, end.index)
    .split(/ *[,\n][,\s]*/)
    .filter(Boolean);
  if (lines.length === 1) {
    const [, address, line2 = '', city] = streetThenCity.exec(lines[0]!) ?? [];
    return address && city ? { address, line2, city, state, zip } : undefined;
  }
  const city = lines.pop();
  // A mailing label starts with whom it is for.
  const streetAt = lines.findIndex((line) => /^(\d|p\.? ?o\b)/i.test(line));
  const [address, ...rest] = lines.slice(Math.max(streetAt, 0));
  return address && city ? { address, line2: rest.join(', '), city, state, zip } : undefined;
}
