import { dayAt } from '@lawn/domain/services/days';
import type { Job } from '@lawn/domain/types/order';
import { useToday } from '../../providers/clock/useToday';

/** "On my way" holds only for the day on which the Mower said it. */
export function useIsOnTheWay({ onMyWayAt, timeZone }: Pick<Job, 'onMyWayAt' | 'timeZone'>) {
  const today = useToday(timeZone);
  return onMyWayAt !== null && dayAt(new Date(onMyWayAt), timeZone) === today;
}
