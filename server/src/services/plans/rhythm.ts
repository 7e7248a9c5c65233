import { addDays, daysBetween, instantOf, laterDay } from '@lawn/domain/services/days';
import { cancellableStatuses } from '@lawn/domain/services/orderTransitions';
import { isInSeason, nextClosing } from '@lawn/domain/services/season';
import type { ServiceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import type { Plan } from '@lawn/domain/types/plan';
import type { Season } from '@lawn/domain/types/season';
import type { OrderRow } from '../../types/tables/orders.ts';
import type { PlanRow } from '../../types/tables/plans.ts';

export const visitColumns = [
  'id',
  'number',
  'status',
  'planDate',
  'serviceByDate',
  'timeZone',
  'completedAt',
  'payBy',
  'paymentMethodId',
] as const;
export type Visit = Pick<OrderRow, (typeof visitColumns)[number]> & { doneOn: Day | null };
type Rhythm = Pick<PlanRow, 'nextDate' | 'everyWeeks' | 'skippedDates' | 'pausedUntil' | 'restsInWinter'>;

const bookedDaysAhead = 5;
const leastDaysApart = 4;
const leastVisitsShown = 4;

export const isUnstarted = (visit: Pick<OrderRow, 'status'>) => cancellableStatuses.includes(visit.status);

export const dateAfter = (day: Day, { everyWeeks }: Pick<Rhythm, 'everyWeeks'>) =>
  addDays(day, 7 * everyWeeks);

export const bookingTime = (day: Day, timeZone: string) =>
  instantOf(addDays(day, -bookedDaysAhead), timeZone);

export const areTooNear = (a: Day, b: Day) => Math.abs(daysBetween(a, b)) < leastDaysApart;

/** A visit that ran late counts from the day on which it was done. */
const isTooNear = (visit: Visit, day: Day) =>
  daysBetween(laterDay(visit.serviceByDate, visit.doneOn ?? ''), day) < leastDaysApart &&
  daysBetween(day, visit.serviceByDate) < leastDaysApart;

/** The plan's next date that can still be booked. One that is missed, paused, or too near a visit or a skip is passed over. */
export function nextVisitDate(rhythm: Rhythm, visits: Visit[], firstBookable: Day) {
  let day = rhythm.nextDate;
  const isCrowded = () =>
    visits.some((visit) => isTooNear(visit, day)) ||
    rhythm.skippedDates.some((skipped) => areTooNear(skipped, day));
  const first = laterDay(firstBookable, rhythm.pausedUntil ?? '');
  while (day < first || isCrowded()) day = dateAfter(day, rhythm);
  return day;
}

/** The same, whatever visits and skips are in its way, since those may still move. */
export const firstOpenDate = (rhythm: Rhythm, firstBookable: Day) =>
  nextVisitDate({ ...rhythm, skippedDates: [] }, [], firstBookable);

/** The dates still to be booked. They stop where the plan will rest, since its dates after that are not yet chosen. */
export function* unbookedDates(rhythm: Rhythm, visits: Visit[], firstBookable: Day, season: Season | null) {
  const restsOutside = rhythm.restsInWinter ? season : null;
  const first = firstOpenDate(rhythm, firstBookable);
  if (!isInSeason(restsOutside, first)) return;
  const last = restsOutside && nextClosing(restsOutside, first);
  let day = nextVisitDate(rhythm, visits, firstBookable);
  while (!last || day <= last) {
    yield day;
    day = nextVisitDate(rhythm, visits, dateAfter(day, rhythm));
  }
}

/**
 * The unfinished visits and, with a window, those still to be booked. They reach as far as a booking can, so that the app
 * can warn of booking the yard twice.
 */
export function comingVisits(
  rhythm: Rhythm,
  recent: Visit[],
  window: ServiceWindow | null,
  season: Season | null,
) {
  const visits: Plan['visits'] = recent
    .filter((visit) => visit.status !== 'completed')
    .map(({ id, serviceByDate, status }) => ({ serviceByDate, orderId: id, status }));
  if (!window) return visits;

  for (const serviceByDate of unbookedDates(rhythm, recent, window.first, season)) {
    if (visits.length >= leastVisitsShown && serviceByDate > window.last) break;
    visits.push({ serviceByDate, orderId: null, status: null });
  }
  return visits.sort((a, b) => a.serviceByDate.localeCompare(b.serviceByDate));
}

/** The unstarted visits that a delay or a new date has left too soon after another. */
export function crowdedVisits(visitsByDate: Visit[]) {
  const kept: Visit[] = [];
  return visitsByDate.filter((visit) => {
    // Only a person brings a visit forward, and they want it however recent the last one was.
    const isWanted = visit.serviceByDate < (visit.planDate ?? '');
    const isCrowded =
      isUnstarted(visit) && !isWanted && kept.some((earlier) => isTooNear(earlier, visit.serviceByDate));
    if (!isCrowded) kept.push(visit);
    return isCrowded;
  });
}
