import { z } from 'zod';

// prettier-ignore
export const customerFields = [
  'name', 'firstName', 'lastName', 'company', 'email', 'phone', 'language', 'officeNotes', 'notes', 'size',
  'squareFeet', 'acres', 'sizeGuessed', 'dog', 'avoidDays', 'services', 'frequency', 'nextDate', 'price', 'otherPrices',
  'stateOverruled', 'sizeConfirmed', 'largerThan', 'planNumber', 'preferredDay', 'allYear', 'paused', 'archived', 'status',
] as const;
export type CustomerField = (typeof customerFields)[number];

// prettier-ignore
export const addressParts = [
  'address', 'line2', 'city', 'state', 'zip', 'houseNumber', 'addressNotes', 'isBilling',
] as const;
export type AddressPart = (typeof addressParts)[number];

/** Which of a row's addresses: its first yard's, a further yard's, or the one that bills go to. */
export const addressPlaces = ['1', '2', '3', '4', '5', '6', '7', '8', '9', 'billing'] as const;
export type AddressPlace = (typeof addressPlaces)[number];

/** What a column holds, such as `email` or `city.billing`. */
export type Meaning = CustomerField | `${AddressPart}.${AddressPlace}` | 'skip';

const meanings = new Set<string>([
  'skip',
  ...customerFields,
  ...addressParts.flatMap((part) => addressPlaces.map((place) => `${part}.${place}`)),
]);

/** The office's corrections to what was guessed, by column, counting from 0. */
export type ChosenMeanings = Record<number, Meaning>;

const pairsIn = (written: string) =>
  written
    .split(',')
    .filter(Boolean)
    .map((pair) => pair.split(':'));

/** Written as `3:email,7:skip`. */
export const chosenMeaningsSchema = z
  .string()
  .max(5000)
  .refine((written) => pairsIn(written).every(([at, meaning]) => /^\d+$/.test(at!) && meanings.has(meaning!)))
  .transform((written) => Object.fromEntries(pairsIn(written)) as ChosenMeanings);

export const writeChosenMeanings = (chosen: ChosenMeanings) =>
  Object.entries(chosen)
    .map((pair) => pair.join(':'))
    .join();

export const importColumnSchema = z.object({
  position: z.int(),
  heading: z.string(),
  samples: z.array(z.string()),
  meaning: z.custom<Meaning>(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;
