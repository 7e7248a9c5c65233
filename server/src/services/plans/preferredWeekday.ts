import { addDays, weekdayOf } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { PlanRow } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCompany } from '../company/readCompany.ts';
import { weekdayNotPossible } from './failures.ts';
import { savePlan } from './lockPlan.ts';

export async function checkWeekday(tx: Tx, yardId: string, weekday: number | null | undefined) {
  if (weekday === null || weekday === undefined) return;
  const [yard] = await tx.select({ avoids: yards.avoidWeekdays }).from(yards).where(eq(yards.id, yardId));
  const { workingWeekdays } = await readCompany(tx);
  if (!workingWeekdays.includes(weekday) || yard?.avoids.includes(weekday)) throw weekdayNotPossible();
}

/** Moves the plan's next date to the nearest of its weekday. A resting plan is given a new first date instead. */
export async function followWeekday(tx: Tx, plan: PlanRow, firstBookable: Day) {
  const { preferredWeekday, nextDate } = plan;
  if (preferredWeekday === null || plan.restsFrom) return plan;
  const daysAhead = (preferredWeekday - weekdayOf(nextDate) + 7) % 7;
  if (daysAhead === 0) return plan;
  const [before, after] = [addDays(nextDate, daysAhead - 7), addDays(nextDate, daysAhead)];
  return savePlan(tx, plan, { nextDate: daysAhead > 3 && before >= firstBookable ? before : after });
}
