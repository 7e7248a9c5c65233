import { addDays, daysBetween, instantOf, laterDay } from '@lawn/domain/services/days';
import { cancellableStatuses } from '@lawn/domain/services/orderTransitions';
import type { Day } from '@lawn/domain/types/fields';
import type { OrderRow } from '../../types/tables/orders.ts';
import type { PlanRow } from '../../types/tables/plans.ts';

export type Visit = OrderRow & { doneOn: Day | null };
type Rhythm = Pick<PlanRow, 'nextDate' | 'everyWeeks'>;

const bookedDaysAhead = 5;
const leastDaysApart = 4;

export const isUnstarted = (visit: Pick<OrderRow, 'status'>) => cancellableStatuses.includes(visit.status);

export const dateAfter = (day: Day, { everyWeeks }: Pick<Rhythm, 'everyWeeks'>) =>
  addDays(day, 7 * everyWeeks);

export const bookingTime = (day: Day, timeZone: string) =>
  instantOf(addDays(day, -bookedDaysAhead), timeZone);

/** A visit that ran late counts from the day on which it was done. */
const isTooNear = (visit: Visit, day: Day) =>
  daysBetween(laterDay(visit.serviceByDate, visit.doneOn ?? ''), day) < leastDaysApart &&
  daysBetween(day, visit.serviceByDate) < leastDaysApart;

/** The plan's next date that can still be booked. One that was missed, or is too near a visit, is passed over. */
export function nextVisitDate(rhythm: Rhythm, visits: Visit[], firstBookable: Day) {
  let day = rhythm.nextDate;
  const isCrowded = () => visits.some((visit) => isTooNear(visit, day));
  while (day < firstBookable || isCrowded()) day = dateAfter(day, rhythm);
  return day;
}

/** The unstarted visits that a delay or a new date has left too soon after another. */
export function crowdedVisits(visitsByDate: Visit[]) {
  const kept: Visit[] = [];
  return visitsByDate.filter((visit) => {
    const isCrowded = isUnstarted(visit) && kept.some((earlier) => isTooNear(earlier, visit.serviceByDate));
    if (!isCrowded) kept.push(visit);
    return isCrowded;
  });
}
