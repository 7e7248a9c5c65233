import { daysFrom, weekdayOf } from '@lawn/domain/services/days';
import { earliestDay, serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { useNow } from '../../providers/clock/useNow';
import { useCompany } from '../../providers/queries/useCompany';

export type VisitTerms = { timeZone: string; avoidWeekdays?: number[]; isPlanVisit: boolean };

/** The service-by dates on offer at a yard, and the days on which a Mower could come for each. */
export function useVisitDays({ timeZone, avoidWeekdays = [], isPlanVisit }: VisitTerms) {
  const window = serviceWindow(useNow(), timeZone);
  const workingWeekdays = useCompany().data?.workingWeekdays;
  const canCome = (day: Day) =>
    (workingWeekdays?.includes(weekdayOf(day)) ?? true) && !avoidWeekdays.includes(weekdayOf(day));
  return {
    window,
    canCome,
    spanStartFor: (serviceByDate: Day) => earliestDay(serviceByDate, window.today, isPlanVisit),
    soonest: daysFrom(window.first, window.last).find(canCome) ?? window.first,
  };
}
