import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { usTimeZones } from '../types/company.ts';
import { addDays, daysBetween, daysFrom, weekdayOf } from './days.ts';
import { dayAfterDelay, earliestDay, isInWindow, serviceWindow } from './serviceWindow.ts';

const seeded = { seed: 20270105, numRuns: 300 };

describe('serviceWindow', () => {
  it("counts from the yard's today at 11:30 pm, when it is already tomorrow in UTC", () => {
    expect(serviceWindow(new Date('2027-07-02T04:30:00Z'), 'America/Chicago')).toEqual({
      today: '2027-07-01',
      first: '2027-07-03',
      last: '2027-07-31',
    });
  });

  it.each(['2027-03-01T18:00:00Z', '2027-10-25T18:00:00Z'])(
    'has 29 days across the clock change after %s',
    (now) => {
      const { first, last } = serviceWindow(new Date(now), 'America/New_York');
      expect(new Set(daysFrom(first, last)).size).toBe(29);
    },
  );

  it('runs from two to thirty days after the date on the wall, in every zone', () => {
    const instants = fc.date({
      min: new Date('2025-01-01'),
      max: new Date('2035-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, fc.constantFrom(...usTimeZones), (now, timeZone) => {
        const today = now.toLocaleDateString('sv', { timeZone });
        const window = serviceWindow(now, timeZone);
        const allowed = [0, 1, 2, 30, 31].filter((days) => isInWindow(addDays(today, days), window));
        expect(allowed).toEqual([2, 30]);
      }),
      seeded,
    );
  });
});

it.each([
  ['2027-05-05', false, '2027-05-04'],
  ['2027-05-20', false, '2027-05-13'],
  ['2027-05-20', true, '2027-05-18'],
  ['2027-05-05', true, '2027-05-04'],
])(
  'on May 3, a job due by %s (plan visit: %s) may be done from %s',
  (serviceByDate, isPlanVisit, earliest) => {
    expect(earliestDay(serviceByDate, '2027-05-03', isPlanVisit)).toBe(earliest);
  },
);

describe('dayAfterDelay', () => {
  const on = (weekdays) => (day) => weekdays.includes(weekdayOf(day));
  const friday = {
    serviceByDate: '2027-05-07',
    today: '2027-05-06',
    isWorked: on([1, 2, 3, 4, 5, 6]),
    rainChances: {},
  };

  it.each([
    ['the next day with no forecast', {}, '2027-05-08'],
    ['a day at 59%', { rainChances: { '2027-05-08': 59 } }, '2027-05-08'],
    ['Monday after a Saturday at 60%', { rainChances: { '2027-05-08': 60 } }, '2027-05-10'],
    [
      'the first working day when all are wet',
      { rainChances: { '2027-05-08': 90, '2027-05-10': 90 } },
      '2027-05-08',
    ],
    ['the third day when none is a working day', { isWorked: on([3]) }, '2027-05-10'],
    ['tomorrow for a job long overdue', { today: '2027-05-19' }, '2027-05-20'],
  ])('is %s', (_, change, day) => {
    expect(dayAfterDelay({ ...friday, ...change })).toBe(day);
  });

  it('moves a job that is not late by one to three days', () => {
    const chances = fc.array(fc.nat(100), { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(
        fc.nat(400),
        fc.nat(30),
        fc.subarray([0, 1, 2, 3, 4, 5, 6]),
        chances,
        (start, lead, workingWeekdays, rain) => {
          const today = addDays('2027-01-01', start);
          const serviceByDate = addDays(today, lead);
          const rainChances = Object.fromEntries(
            rain.map((chance, i) => [addDays(serviceByDate, i + 1), chance]),
          );
          const moved = dayAfterDelay({ serviceByDate, today, isWorked: on(workingWeekdays), rainChances });
          expect([1, 2, 3]).toContain(daysBetween(serviceByDate, moved));
        },
      ),
      seeded,
    );
  });
});
