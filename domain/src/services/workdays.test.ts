import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, daysFrom } from './days.ts';
import { anyoneCanCome, firstWorkedDay, obstacleOn } from './workdays.ts';

const monday = '2027-05-03';

it('gives the firmest reason why a Mower cannot come', () => {
  const mower = { weekdays: [1, 2, 3, 4, 5], timeOff: [{ firstDay: '2027-05-04', lastDay: '2027-05-05' }] };
  const closures = { rainedOut: ['2027-05-05'], avoidWeekdays: [2, 4, 6] };
  expect(daysFrom(monday, '2027-05-08').map((day) => obstacleOn(mower, day, closures))).toEqual([
    null,
    'time_off',
    'rained_out',
    'avoided',
    null,
    'day_off',
  ]);
});

it('finds the same first worked day as a walk through the calendar', () => {
  const days = fc.nat(60).map((count) => addDays(monday, count));
  const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6]);
  const absence = fc
    .tuple(days, fc.nat(90))
    .map(([firstDay, length]) => ({ firstDay, lastDay: addDays(firstDay, length) }));
  const crews = fc.array(fc.record({ weekdays, timeOff: fc.array(absence, { maxLength: 3 }) }), {
    maxLength: 3,
  });
  const allClosures = fc.record({ rainedOut: fc.array(days), avoidWeekdays: weekdays });
  fc.assert(
    fc.property(crews, days, allClosures, (crew, from, closures) => {
      const walked = daysFrom(from, addDays(from, 170)).find((day) => anyoneCanCome(crew, day, closures));
      expect(firstWorkedDay(crew, from, closures)).toBe(walked ?? null);
    }),
    { seed: 20270106, numRuns: 500 },
  );
});
