import { expect, it } from 'vitest';
import { postalCodeSchema, regionSchema } from './address.ts';

it.each([
  ['tx', 'TX'],
  ['Texas', 'TX'],
  [' TX ', 'TX'],
  ['new  york', 'NY'],
  ['D.C.', 'DC'],
])('reads the state "%s" as %s', (typed, code) => {
  expect(regionSchema.parse(typed)).toBe(code);
});

it.each([
  ['78704-2104', '78704'],
  ['787042104', '78704'],
  [' 02125', '02125'],
])('reads the ZIP "%s" as %s', (typed, zip) => {
  expect(postalCodeSchema.parse(typed)).toBe(zip);
});

it('refuses what is no state and no ZIP', () => {
  expect(['Ontario', ''].map((typed) => regionSchema.safeParse(typed).success)).toEqual([false, false]);
  expect(['7870', 'K1A 0B1'].map((typed) => postalCodeSchema.safeParse(typed).success)).toEqual([
    false,
    false,
  ]);
});
