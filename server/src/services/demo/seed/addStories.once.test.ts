import { addDays, instantOf } from '@lawn/domain/services/days';
import { expect, test } from 'vitest';
import { addStories } from './addStories.ts';
import { createDice } from './dice.ts';
import { timeZone } from './madeUpWords.ts';
import { makeHouseholds } from './makeHouseholds.ts';
import { makeVisits } from './makeVisits.ts';
import { moneyRows } from './moneyRows.ts';
import { eventRows } from './orderRows.ts';

// The week holds a clock change.
const moments = [0, 1, 2, 3, 4, 5, 6].flatMap((offset) =>
  [0, 9, 23].map((hour) => [addDays('2027-03-11', offset), hour]),
);

test.each(moments)(
  'a town seeded on %s at %i has its stories, and nothing in its past lies ahead',
  (today, hour) => {
    const now = instantOf(today, timeZone, hour);
    const dice = createDice(7);
    const weekdays = [new Date(today).getUTCDay(), 1, 2, 3, 4, 5, 6];
    const crews = ['a', 'b', 'c'].map((mowerId) => ({ mowerId, base: { lat: 30, lng: -97 }, weekdays }));
    const homes = makeHouseholds(dice, crews, today);
    const visits = makeVisits(dice, homes, { now, today, restingMowerId: 'a' });
    addStories(visits, { now, today, homeownerId: homes[0].person.id, mowerId: 'a' });

    expect(visits.flatMap(({ flags }) => flags).sort()).toEqual([
      'low_rating',
      'payment_due',
      'rescheduled_often',
    ]);
    expect(
      visits.filter(({ day, home, work }) => day === today && home.mowerId === 'a' && !work),
    ).toHaveLength(6);
    for (const visit of visits) {
      const times = eventRows(visit).map(({ at }) => at.getTime());
      const moneyTimes = moneyRows(visit, 'agent', now).ledger.map(({ statusSetAt }) =>
        statusSetAt.getTime(),
      );
      expect(times).toEqual(times.toSorted((a, b) => a - b));
      expect(Math.max(...times, ...moneyTimes)).toBeLessThanOrEqual(now.getTime());
    }
  },
);
