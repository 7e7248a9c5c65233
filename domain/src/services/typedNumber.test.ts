import { expect, it } from 'vitest';
import { typedNumberSchemas } from './typedNumber.ts';

it.each([
  [0, '1,200', 1200],
  [0, '1.000', 1000],
  [0, ' 45.0 ', 45],
  [2, '7,5', 7.5],
  [2, '62.25 %', 62.25],
  [2, '.5', 0.5],
  [4, '8,875', 8.875],
  [4, '8,000', 8],
])('with %i decimals, reads "%s" as %d', (decimals, typed, value) => {
  expect(typedNumberSchemas[decimals].parse(typed)).toBe(value);
});

it.each([
  [0, '45,5', /whole number/],
  [2, '1,200', /two decimals.*thousands/],
  [2, '1.200', /two decimals.*thousands/],
  [4, '8.12345', /four decimals/],
  ...['1e1', '0x10', '7:30', '-5', '%'].map((typed) => [2, typed, /in digits/]),
])('with %i decimals, refuses "%s" and says why', (decimals, typed, reason) => {
  expect(typedNumberSchemas[decimals].safeParse(typed).error.issues[0].message).toMatch(reason);
});
