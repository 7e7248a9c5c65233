import { addDays, daysBetween, daysFrom, weekdayOf } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import type { Clock } from '../../types/deps.ts';
import type { Weather } from '../../types/dispatch.ts';

const dryChances = [0, 10, 0, 20, 5];

function chanceOn(day: Day) {
  const dayNumber = daysBetween('2000-01-02', day);
  const wetWeekday = Math.floor(dayNumber / 7) % 2 === 0 ? 3 : 4;
  if (weekdayOf(day) === wetWeekday) return 80;
  if (weekdayOf(day) === wetWeekday + 1) return 40;
  return dryChances[dayNumber % dryChances.length] ?? 0;
}

/** The demo's weather: the same everywhere, with rain on Wednesday one week and Thursday the next. */
export const madeUpWeather = (clock: Clock): Weather => ({
  async rainChances() {
    // From yesterday, since that may still be today at the yard.
    const today = clock.now().toISOString().slice(0, 10);
    return Object.fromEntries(
      daysFrom(addDays(today, -1), addDays(today, 6)).map((day) => [day, chanceOn(day)]),
    );
  },
});
