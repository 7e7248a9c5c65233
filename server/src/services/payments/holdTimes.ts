import { addDays, instantOf } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import type { PaymentRow } from '../../types/tables/payments.ts';
import { isAttended } from './isAttended.ts';

const hourMs = 3_600_000;

/** Hours of the day at the yard: on the evening before a job, and on its morning. */
export const eveningHoldHour = 18;
const payByHour = 7;

/** Long enough to void a hold in spite of a night's outage. */
const voidMarginMs = 12 * hourMs;

/** A job's planned day, which wants a hold from the evening before until it ends. */
export type JobDay = { day: Day; holdAt: Date; payBy: Date; endsAt: Date };

export const jobDayOf = (day: Day, timeZone: string): JobDay => ({
  day,
  holdAt: instantOf(addDays(day, -1), timeZone, eveningHoldHour),
  payBy: instantOf(day, timeZone, payByHour),
  endsAt: instantOf(addDays(day, 1), timeZone),
});

export const isHoldTime = (jobDay: JobDay | null, now: Date): jobDay is JobDay =>
  jobDay !== null && now >= jobDay.holdAt && now < jobDay.endsAt;

/** For a hold whose end the processor has not told us, the shortest that any brand allows. */
const shortestLifeMs = (hold: PaymentRow) => (isAttended(hold) ? 7 : 3) * 24 * hourMs;

/** When a hold that is still unused is voided, since one left to lapse can bring a fee. */
export function voidAt(hold: PaymentRow) {
  const lifeMs = hold.holdExpiresAt ? hold.holdExpiresAt.getTime() - hold.at.getTime() : shortestLifeMs(hold);
  return new Date(hold.at.getTime() + Math.max(lifeMs - voidMarginMs, lifeMs / 2));
}

/** Whether a hold must go: it is about to lapse, or it would before the end of the job's day and makes way for one that lasts. */
export function isRunningOut(hold: PaymentRow, jobDay: JobDay | null, now: Date) {
  const endsAt = voidAt(hold);
  return now >= endsAt || (isHoldTime(jobDay, now) && hold.at < jobDay.holdAt && endsAt < jobDay.endsAt);
}
