import { daysFrom, weekdayOf } from '@lawn/domain/services/days';
import { earliestDay, serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { useNow } from '../../providers/clock/useNow';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useCompany } from '../../providers/queries/useCompany';

export type VisitTerms = { timeZone: string; avoidWeekdays?: number[]; isPlanVisit: boolean };

/** The service-by dates on offer at a yard, and the days on which a Mower could come for each. */
export function useVisitDays({ timeZone, avoidWeekdays = [], isPlanVisit }: VisitTerms) {
  const t = useBookingText();
  const formats = useFormats();
  const window = serviceWindow(useNow(), timeZone);
  const workingWeekdays = useCompany().data?.workingWeekdays;
  const canCome = (day: Day) =>
    (workingWeekdays?.includes(weekdayOf(day)) ?? true) && !avoidWeekdays.includes(weekdayOf(day));

  /** Where none of a date's days suits, the job still gets one of them. */
  function spanFor(serviceByDate: Day) {
    const all = daysFrom(earliestDay(serviceByDate, window.today, isPlanVisit), serviceByDate);
    const isClosed = !all.some(canCome);
    const days = isClosed ? all : all.filter(canCome);
    const [first, last] = [days[0], days.at(-1)].map((day) => formats.day(day ?? serviceByDate));
    return {
      days,
      isClosed,
      promise: days.length > 1 ? t('span', { first, last }) : t('spanOfOne', { day: last }),
    };
  }

  return {
    window,
    spanFor,
    soonest: daysFrom(window.first, window.last).find(canCome) ?? window.first,
  };
}
