import { eq, inArray, sql } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';
import { mowers } from '../../../types/tables/dispatch.ts';
import { orders } from '../../../types/tables/orders.ts';
import { readCompany } from '../../company/readCompany.ts';
import { releaseJobs } from '../../orders/assignments.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { requestReplan } from '../replan/requestReplan.ts';

/** Takes the weekdays that the company no longer works off its Mowers, except one who works no others. */
export const dropWeekdays = (deps: Deps, { weekdays }: { weekdays: number[] }) =>
  deps.db.transaction(async (tx) => {
    await lockDispatch(tx);
    const { workingWeekdays } = await readCompany(tx);
    const dropped = weekdays.filter((weekday) => !workingWeekdays.includes(weekday));
    for (const mower of await tx.select().from(mowers)) {
      const left = mower.weekdays.filter((weekday) => !dropped.includes(weekday));
      if (left.length === 0 || left.length === mower.weekdays.length) continue;
      await tx.update(mowers).set({ weekdays: left }).where(eq(mowers.userId, mower.userId));
      const isOnDroppedDay = inArray(sql`extract(dow from ${orders.plannedDate})::int`, dropped);
      await releaseJobs(tx, deps, mower.userId, isOnDroppedDay);
      await requestReplan(tx, deps);
    }
  });
