import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatMoney } from './formats.ts';
import { typedMoneySchema } from './typedMoney.ts';

it.each([
  ['$12.5', 1250],
  ['12.50', 1250],
  ['12,50', 1250],
  [' $ 12 ', 1200],
  ['12 $', 1200],
  ['.5', 50],
  ['12.', 1200],
  ['19.99', 1999],
  ['1,200.00', 120_000],
])('reads "%s" as %i cents', (typed, cents) => {
  expect(typedMoneySchema.parse(typed)).toBe(cents);
});

it.each([
  ['12.505', /two decimals/],
  ['1,200', /two decimals.*leave out the comma/],
  ['', /like 12.50/],
  ['-5', /like 12.50/],
  ['1e3', /like 12.50/],
  ['twelve', /like 12.50/],
])('refuses "%s" and says why', (typed, reason) => {
  expect(typedMoneySchema.safeParse(typed).error.issues[0].message).toMatch(reason);
});

it('reads back any amount as the app shows it, in both languages', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom('en', 'es'), (cents, language) => {
      expect(typedMoneySchema.parse(formatMoney(cents, language))).toBe(cents);
    }),
    { seed: 20270105, numRuns: 500 },
  );
});
