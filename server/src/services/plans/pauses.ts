import { addDays, instantOf } from '@lawn/domain/services/days';
import type { ServiceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { untilOutOfRange } from './failures.ts';
import { savePlan } from './lockPlan.ts';
import { active, awake } from './planStates.ts';
import { bookingTime, firstOpenDate } from './rhythm.ts';

const longestPauseDays = 366;

export function checkUntil(until: Day, { today }: ServiceWindow) {
  if (until <= today || until > addDays(today, longestPauseDays)) throw untilOutOfRange();
}

/** A pause ends on its day, or sooner where its first visit has to be booked before then. */
export function resumeTime(plan: PlanRow, timeZone: string) {
  if (!plan.pausedUntil) return null;
  const bookAt = bookingTime(firstOpenDate(plan, plan.pausedUntil), timeZone);
  const endsAt = instantOf(plan.pausedUntil, timeZone);
  return bookAt < endsAt ? bookAt : endsAt;
}

export async function followPause(tx: Tx, plan: PlanRow, now: Date) {
  if (!plan.pausedUntil) return plan;
  const [yard] = await tx.select({ timeZone: yards.timeZone }).from(yards).where(eq(yards.id, plan.yardId));
  const resumeAt = yard?.timeZone && resumeTime(plan, yard.timeZone);
  if (!resumeAt || resumeAt > now) return plan;
  const nextDate = firstOpenDate(plan, plan.nextDate);
  return savePlan(tx, plan, { ...active, ...(nextDate !== plan.nextDate && awake), nextDate });
}
