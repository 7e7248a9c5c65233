import { addDays, daysFrom, laterDay } from '@lawn/domain/services/days';
import { isOfferedOn } from '@lawn/domain/services/serviceMonths';
import { earliestDay, serviceWindow, usualLeadDays } from '@lawn/domain/services/serviceWindow';
import { canCome } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import type { ServiceCode } from '@lawn/domain/types/price';
import { allMonths } from '@lawn/domain/types/service';
import { useNow } from '../../providers/clock/useNow';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useCatalog } from '../../providers/queries/useCatalog';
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
  services?: ServiceCode[];
  /** An order that stands keeps its services, whatever month it is moved to. */
  isBooked?: boolean;
};

/** The service-by dates on offer at a yard, and the days on which a Mower could come for each. */
export function useVisitDays({
  yardId,
  timeZone,
  avoidWeekdays,
  isPlanVisit,
  isRedo,
  workMinutes,
  services = [],
  isBooked,
}: VisitTerms) {
  const t = useBookingText();
  const formats = useFormats();
  const whole = serviceWindow(useNow(), timeZone, useLeadDays({ isPlanVisit, isRedo }));
  const seasonal = (useCatalog().data?.services ?? []).filter(
    ({ code, months }) => !isBooked && services.includes(code) && months.length < allMonths.length,
  );
  const offered = daysFrom(whole.first, whole.last).filter((day) =>
    seasonal.every((service) => isOfferedOn(service, day)),
  );
  const window = { ...whole, first: offered[0] ?? whole.first, last: offered.at(-1) ?? whole.last };
  const availability = useAvailability(yardId, workMinutes, services);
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
    /** The services whose months leave no date to pick. */
    outOfSeason: offered.length > 0 ? [] : seasonal,
    spanFor,
    // It doesn't wait for the server, so that a date on Review never changes by itself.
    soonest:
      daysFrom(laterDay(addDays(window.today, usualLeadDays), window.first), window.last).find(isUsualDay) ??
      window.first,
  };
}
