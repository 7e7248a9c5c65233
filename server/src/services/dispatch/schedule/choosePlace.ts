import { addDays, daysFrom, laterDay } from '@lawn/domain/services/days';
import { anyoneCanCome, canCome, firstWorkedDay, obstaclesOn } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import type { NoFitCause } from '@lawn/domain/types/workdays';
import type { Queryable } from '../../../types/database.ts';
import type { CrewMember } from '../../workdays/readCrew.ts';
import { findPlace, leastBadPlace, onDay, type Choice, type Place } from './findPlace.ts';
import type { Outlook } from './Outlook.ts';
import type { JobRow } from './readJobs.ts';

/** Where a job goes, if anywhere, and why it fits no day of its span, if it doesn't. */
export type Outcome = { place: Place | null; noFitCauses?: NoFitCause[] };

/** An overfilled job gains nothing by overfilling another day instead. */
function presentPlace(outlook: Outlook, job: JobRow, { crew, earliest, serviceBy }: Choice): Place | null {
  const { mowerId, plannedDate, stopIndex } = job;
  const mower = crew.find(({ id }) => id === mowerId);
  if (!mower || plannedDate === null || plannedDate < earliest || plannedDate > serviceBy) return null;
  if (!canCome(mower, plannedDate, outlook.closuresAt(job))) return null;
  return { mowerId: mower.id, plannedDate, stopIndex: stopIndex ?? 0 };
}

/**
 * The first of these that exists: a gap on the day that the customer was told, a gap in the span, an overfilled
 * worked day of the span, and the first worked day after it. `preferred` are parts of the crew to try first.
 */
export async function choosePlace(
  db: Queryable,
  outlook: Outlook,
  job: JobRow,
  crew: CrewMember[],
  preferred: CrewMember[][] = [],
): Promise<Outcome> {
  const closures = outlook.closuresAt(job);
  const span = outlook.spanOf(job);
  const days = daysFrom(span.earliest, span.serviceBy);
  const isWorked = (day: Day) => anyoneCanCome(crew, day, closures);

  async function placeWithin(ranges: Omit<Choice, 'crew'>[]) {
    for (const range of ranges) {
      for (const part of [...preferred, crew]) {
        const gap = await findPlace(db, outlook, job, { ...range, crew: part });
        if (gap) return { place: gap, hasRoom: true };
      }
    }
    const present = ranges.map((range) => presentPlace(outlook, job, { ...range, crew })).find(Boolean);
    const place = present ?? (await leastBadPlace(db, outlook, job, { ...ranges.at(-1)!, crew }));
    return { place, hasRoom: false };
  }

  const toldDay = outlook.toldDayOf(job);
  const inTime = [toldDay && isWorked(toldDay) ? onDay(toldDay) : [], days.some(isWorked) ? span : []].flat();
  if (inTime.length > 0) {
    const { place, hasRoom } = await placeWithin(inTime);
    return hasRoom ? { place } : { place, noFitCauses: ['full'] };
  }

  const day = firstWorkedDay(crew, laterDay(span.earliest, addDays(span.serviceBy, 1)), closures);
  return {
    place: day === null ? null : (await placeWithin([onDay(day)])).place,
    noFitCauses: job.serviceByDate < span.earliest ? [] : obstaclesOn(crew, days, closures),
  };
}

/** For a day that is not planning's to choose: an agent picked it, or the work has begun. It may be overfilled. */
export async function placeOn(db: Queryable, outlook: Outlook, job: JobRow, crew: CrewMember[], day: Day) {
  const choice = { ...onDay(day), crew };
  const place =
    (await findPlace(db, outlook, job, choice)) ?? (await leastBadPlace(db, outlook, job, choice));
  return { place };
}
