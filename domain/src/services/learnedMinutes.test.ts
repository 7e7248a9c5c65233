import { expect, test } from 'vitest';
import { learnedMinutes, learnTimeFactor } from './learnedMinutes.ts';

/** Weekly visits that are listed at 40 minutes, oldest first. */
const visitsOf = (takenMinutes, changes = {}) =>
  takenMinutes.map((minutes, week) => {
    const startedAt = new Date(Date.UTC(2027, 3, 1 + 7 * week, 15));
    const completedAt = new Date(startedAt.getTime() + minutes * 60_000);
    return { startedAt, completedAt, listedMinutes: 40, isTimedByMower: true, isPartial: false, ...changes };
  });
const minutesAfter = (visits) => learnedMinutes(40, learnTimeFactor(visits)?.factor);

test.each([
  ['no visit', [], 40],
  ['a slow yard', [60, 60, 60], 60],
  ['a yard that varies', [50, 70, 60], 65],
  ['a quick yard', [25, 25], 25],
  ['Complete tapped that evening', [60, 60, 400], 60],
  ['Start and Complete tapped together', [60, 0.1, 60], 60],
  ['Complete tapped after lunch', [60, 60, 110, 60, 60, 60], 66],
  ['one long visit alone', [110], 50],
  ['a yard that has changed', [90, 90, 90, 90, 30, 30, 30, 30, 30, 30, 30, 30], 30],
])('%s', (_, takenMinutes, minutes) => {
  expect(minutesAfter(visitsOf(takenMinutes))).toBe(minutes);
});

test.each([{ isTimedByMower: false }, { isPartial: true }, { listedMinutes: 0 }])(
  'a visit with %o teaches nothing',
  (changes) => expect(learnTimeFactor(visitsOf([60, 60, 60], changes))).toBeNull(),
);

test('visits with different services teach one factor', () => {
  const visits = [...visitsOf([60, 60]), ...visitsOf([90], { listedMinutes: 60 })];
  expect(learnTimeFactor(visits)).toEqual({ factor: 1.5, visitCount: 3 });
});
