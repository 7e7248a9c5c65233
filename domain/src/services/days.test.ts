import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, dayAt, daysBetween, daysFrom, instantOf, weekdayOf } from './days.ts';

it('steps over the ends of months and years, and a leap day', () => {
  expect(daysFrom('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysFrom('2027-05-07', '2027-05-05')).toEqual([]);
  expect(weekdayOf('2027-05-07')).toBe(5);
});

it('counts back the days that it added', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: -400, max: 400 }), (start, count) => {
      const day = addDays('2025-01-01', start);
      expect(daysBetween(day, addDays(day, count))).toBe(count);
    }),
    { seed: 20270105 },
  );
});

it('finds the hour on the wall on either side of a clock change', () => {
  expect(instantOf('2027-03-13', 'America/Chicago', 18).toISOString()).toBe('2027-03-14T00:00:00.000Z');
  expect(instantOf('2027-03-14', 'America/Chicago', 18).toISOString()).toBe('2027-03-14T23:00:00.000Z');
  expect(dayAt(new Date('2027-03-14T00:00:00Z'), 'America/Chicago')).toBe('2027-03-13');
});
