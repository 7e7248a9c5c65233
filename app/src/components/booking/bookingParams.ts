import { isInWindow } from '@lawn/domain/services/serviceWindow';
import { daySchema } from '@lawn/domain/types/fields';
import type { BookingParams } from '../../types/routes';

/** Zero weeks is a single visit. */
export const rhythms = [0, 1, 2, 3, 4] as const;

export const servicesIn = (params: Partial<BookingParams>) => [...new Set(params.services?.split('-'))];

export const rhythmIn = ({ every }: Partial<BookingParams>) =>
  rhythms.find((weeks) => String(weeks) === every) ?? 0;

export const weekdayIn = ({ weekday = '' }: Partial<BookingParams>) =>
  /^[0-6]$/.test(weekday) ? Number(weekday) : null;

/** "Book again" brings no date, and a date chosen yesterday may no longer be on offer. */
export function dateIn(params: BookingParams, window: Parameters<typeof isInWindow>[1]) {
  const date = daySchema.safeParse(params.date).data;
  return date && isInWindow(date, window) ? date : undefined;
}
