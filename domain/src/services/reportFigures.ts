import type { Day } from '../types/fields.ts';
import type { MoneyFigures, WorkFigures } from '../types/reports.ts';
import { addDays, weekdayOf } from './days.ts';

/** Weeks run from Monday to Sunday. */
export const weekStartOf = (day: Day) => addDays(day, -((weekdayOf(day) + 6) % 7));

export const monthStartOf = (day: Day): Day => `${day.slice(0, 8)}01`;

export const chargedCents = (money: MoneyFigures) => money.workCents + money.taxCents + money.tipCents;

export const refundedCents = (money: MoneyFigures) =>
  money.refundedWorkCents + money.refundedTaxCents + money.refundedTipCents;

export const disputedCents = (money: MoneyFigures) =>
  money.disputedWorkCents + money.disputedTaxCents + money.disputedTipCents;

export const netTakenCents = (money: MoneyFigures) =>
  chargedCents(money) - refundedCents(money) - disputedCents(money);

/** What the company keeps before paying Mowers: tax is the state's and tips are the Mowers'. */
export const revenueCents = (money: MoneyFigures) =>
  money.workCents - money.refundedWorkCents - money.disputedWorkCents;

export const netTaxCents = (money: MoneyFigures) =>
  money.taxCents - money.refundedTaxCents - money.disputedTaxCents;

export const ratedJobs = ({ ratings }: WorkFigures) => ratings.reduce((sum, count) => sum + count, 0);

// An average of nothing is null, so that it is never shown as a zero.
const per = (amount: number, count: number) => (count ? amount / count : null);

export const onTimeRate = (work: WorkFigures) => per(work.onTimeJobs, work.jobs);

export const averageStars = (work: WorkFigures) =>
  per(
    work.ratings.reduce((stars, count, index) => stars + count * (index + 1), 0),
    ratedJobs(work),
  );

export const driveMinutesPerJob = (work: WorkFigures) => per(work.driveSeconds / 60, work.jobs);
