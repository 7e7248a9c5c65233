import type { ImportRow } from '@lawn/domain/types/customerImport';
import { plainText } from './plainText.ts';

// prettier-ignore
const abbreviations = new Map(Object.entries({
  street: 'st', avenue: 'ave', road: 'rd', drive: 'dr', lane: 'ln', court: 'ct', boulevard: 'blvd', place: 'pl',
  circle: 'cir', trail: 'trl', terrace: 'ter', parkway: 'pkwy', highway: 'hwy', cove: 'cv', apartment: 'apt',
  suite: 'ste', north: 'n', south: 's', east: 'e', west: 'w',
}));

/** The same for "418 Alder Lane" and "418 ALDER LN." in one ZIP. */
export const addressKey = ({ line1, line2, postalCode }: ImportRow['address']) =>
  plainText(`${line1} ${line2 ?? ''} ${postalCode}`).replace(
    /\S+/g,
    (word) => abbreviations.get(word) ?? word,
  );
