import { sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { yardTimes } from '../../types/tables/roads.ts';

/** A usual drive between stops, for where working out each route would cost too much. */
export const minutesPerDrive = 5;

/** How long a yard takes, as a multiple of the price list's minutes: as the office has set it, or its visits have shown. */
export const timeFactor = sql<number>`coalesce(yard_times.office_factor, yard_times.learned_factor, 1)`;

/** Like `Math.round`. PostgreSQL's `round` takes a float's half to the even number, and a cast to numeric is slow. */
export const rounded = (minutes: SQL) => sql<number>`floor(${minutes} + 0.5)::int`;

/** To select from `orders`: the minutes to plan for a job. A quote's were judged for that very job, and stand. */
export const plannedMinutes = rounded(sql`orders.work_minutes * coalesce((
  select ${timeFactor} from yard_times
  where yard_times.yard_id = orders.yard_id and yard_times.size_tier = orders.size_tier and orders.quote_id is null
), 1)`);

/** Has a yard's minutes worked out again in the background, for a visit that has ended or been corrected. */
export async function learnFromVisit(tx: Tx, { yardId, sizeTier }: OrderRow, now: Date) {
  await tx
    .insert(yardTimes)
    .values({ yardId, sizeTier, dueAt: now })
    .onConflictDoUpdate({ target: yardTimes.yardId, set: { dueAt: now } });
}
