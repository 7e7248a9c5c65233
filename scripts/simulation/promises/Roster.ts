import { daysFrom, weekdayOf } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import type { Doings, Home } from './types.ts';

export type Mower = {
  id: string;
  name: string;
  token: string;
  isActive: boolean;
  weekdays: number[];
  timeOff: { firstDay: Day; lastDay: Day }[];
};

/** Who works when, going only by what the office asked for and was granted. It shares no code with the product's rule. */
export class Roster {
  readonly mowers: Mower[] = [];
  readonly rainedOut = new Set<Day>();

  get active() {
    return this.mowers.filter((mower) => mower.isActive);
  }

  /** Why this Mower cannot be at that yard that day, if he cannot. */
  whyNot(mowerId: string | null, day: Day, home: Home, moved?: Doings['moved']) {
    const mower = this.mowers.find(({ id }) => id === mowerId);
    if (!mower) return 'no Mower has the job';
    if (!mower.isActive) return `${mower.name} has left`;
    if (this.rainedOut.has(day)) return 'the day is rained out';
    if (mower.timeOff.some((off) => off.firstDay <= day && day <= off.lastDay)) return `${mower.name} is off`;
    if (moved?.mowerId === mowerId && moved.day === day) return undefined;
    if (!mower.weekdays.includes(weekdayOf(day))) return `${mower.name} does not work that weekday`;
    return home.avoidWeekdays.includes(weekdayOf(day)) ? 'the yard avoids that weekday' : undefined;
  }

  firstWorkedDay(first: Day, last: Day, home: Home) {
    return daysFrom(first, last).find((day) => this.mowers.some(({ id }) => !this.whyNot(id, day, home)));
  }
}
