import { streetKey } from '@lawn/domain/services/addresses';
import type { ImportRow } from '@lawn/domain/types/customerImport';

type Place = Pick<NonNullable<ImportRow['address']>, 'line1' | 'line2' | 'postalCode'>;

/** The same for "418 Alder Lane, Unit B" and "418 ALDER LN. #B" in one ZIP. */
export const addressKey = ({ line1, line2, postalCode }: Place) =>
  streetKey(`${line1} ${line2 ?? ''} ${postalCode}`).replace(/\b(apt|unit|ste) /g, '');

/** What the index `yards_by_house` holds. */
export const houseKey = ({ line1, postalCode }: Place) => postalCode + (/\d+/.exec(line1)?.[0] ?? '');

/** Whether one is likely a correction of the other: the same house, with another ZIP or a street that starts alike. */
export function isRespelling(a: Place, b: Place) {
  const withoutZip = (place: Place) => addressKey({ ...place, postalCode: '' });
  const [[number, street, ...rest], [otherNumber, otherStreet, ...otherRest]] = [a, b].map((place) =>
    withoutZip(place).split(' '),
  ) as [string[], string[]];
  if (withoutZip(a) === withoutZip(b)) return true;
  const isSameButStreet =
    a.postalCode === b.postalCode && number === otherNumber && rest.join() === otherRest.join();
  return isSameButStreet && /^\D{3}/.test(street ?? '') && street?.slice(0, 3) === otherStreet?.slice(0, 3);
}
