import { expect, test } from 'vitest';
import { allMonths } from '../types/service.ts';
import { formatMonths } from './serviceMonths.ts';

test.each([
  [allMonths, null],
  [[10], 'Oct'],
  [[3, 4, 5, 9, 10], 'Mar – May, Sep – Oct'],
  [[1, 2, 11, 12], 'Nov – Feb'],
])('the months %j read as %s', (months, words) => {
  expect(formatMonths(months, 'en')).toBe(words);
});
