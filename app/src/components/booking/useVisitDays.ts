import { addDays, daysFrom } from '@lawn/domain/services/days';
import { earliestDay, serviceWindow, usualLeadDays } from '@lawn/domain/services/serviceWindow';
import { canCome } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import { useNow } from '../../providers/clock/useNow';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useCompany } from '../../providers/queries/useCompany';
import { useLeadDays } from '../../providers/queries/useCompanyRules';
import { useAvailability } from '../../providers/queries/useYards';

export type VisitTerms = {
  yardId: string;
  timeZone: string;
  avoidWeekdays?: number[];
  isPlanVisit: boolean;
  isRedo?: boolean;
  workMinutes: number;
};

/** The service-by dates on offer at a yard, and the days on which a Mower could come for each. */
export function useVisitDays({
  yardId,
  timeZone,
  avoidWeekdays,
  isPlanVisit,
  isRedo,
  workMinutes,
}: VisitTerms) {
  const t = useBookingText();
  const formats = useFormats();
  const window = serviceWindow(useNow(), timeZone, useLeadDays({ isPlanVisit, isRedo }));
  const availability = useAvailability(yardId, workMinutes);
  const weekdays = useCompany().data?.workingWeekdays;
  const isUsualDay = (day: Day) => !weekdays || canCome({ weekdays, timeOff: [] }, day, { avoidWeekdays });
  // Until the server has answered, the company's usual days stand in for its Mowers'.
  const stateOf = (day: Day) => availability?.[day] ?? (isUsualDay(day) ? 'open' : 'off');
  const isWorked = (day: Day) => stateOf(day) !== 'off';

  function spanFor(serviceByDate: Day) {
    const days = daysFrom(earliestDay(serviceByDate, window.today, isPlanVisit), serviceByDate).filter(
      isWorked,
    );
    const [first, last] = [days[0], days.at(-1)].map((day) => formats.day(day ?? serviceByDate));
    if (days.length === 0) {
      const next = daysFrom(serviceByDate, window.last).find(isWorked);
      const warning = next ? t('spanOffUntil', { day: formats.day(next) }) : t('spanOffForNow');
      return { days, promise: t('spanOff', { day: last }), warning };
    }
    return {
      days,
      promise: days.length > 1 ? t('span', { first, last }) : t('spanOfOne', { day: last }),
      warning: days.every((day) => stateOf(day) === 'full')
        ? t('spanFull', { count: days.length })
        : undefined,
    };
  }

  return {
    window,
    spanFor,
    // It doesn't wait for the server, so that a date on Review never changes by itself.
    soonest: daysFrom(addDays(window.today, usualLeadDays), window.last).find(isUsualDay) ?? window.first,
  };
}
