import type { ServiceWindow } from '@lawn/domain/services/serviceWindow';
import { daySchema, type Day } from '@lawn/domain/types/fields';
import { useState } from 'react';
import type { BookingParams } from '../../types/routes';
import { dateIn } from './bookingParams';

/** The date to book, and the one that it replaces where the customer chose or saw another. */
export function useReviewDate(params: BookingParams, window: ServiceWindow, soonest: Day) {
  const date = dateIn(params, window) ?? soonest;
  // Book again brings no date of its own, so the one that was showing at midnight counts as chosen.
  const [shown, setShown] = useState({ on: window.today, date });
  if (shown.on === window.today && shown.date !== date) setShown({ on: window.today, date });
  const asked = daySchema.safeParse(params.date).data ?? shown.date;
  return { date, lostDate: asked === date ? undefined : asked };
}
