import type { Day } from '../types/fields.ts';
import type { Season } from '../types/season.ts';

type Dates = Pick<Season, 'opensOn' | 'closesOn'>;

/** The first day, from `from` on, that has this month and day. */
function nextYearly(monthDay: string, from: Day): Day {
  const year = Number(from.slice(0, 4));
  return `${monthDay >= from.slice(5) ? year : year + 1}-${monthDay}`;
}

export const nextOpening = ({ opensOn }: Dates, from: Day) => nextYearly(opensOn, from);
export const nextClosing = ({ closesOn }: Dates, from: Day) => nextYearly(closesOn, from);

/** With no season set, every day is. */
export const isInSeason = (season: Dates | null, day: Day) =>
  !season || day.slice(5) === season.opensOn || nextClosing(season, day) < nextOpening(season, day);
