import type { Flag } from '@lawn/domain/types/order';
import type { NoFitCause } from '@lawn/domain/types/workdays';
import { and, arrayContains, eq, inArray, isNull, not, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { orderFlags } from '../../types/tables/orders.ts';
import { prepared } from '../sql/prepared.ts';

/**
 * These flags mark events, so a new event raises one again after a dismissal. The others mark a state, and stay
 * dismissed.
 */
const happenings: Flag[] = [
  'money_recovered',
  'rescheduled_often',
  'refund_failed',
  'dispute',
  'low_rating',
  'late_untick',
  'work_reported',
];

const deleteFlags = prepared('delete_flags', (db) =>
  db
    .delete(orderFlags)
    .where(
      and(
        eq(orderFlags.orderId, sql.placeholder('orderId')),
        sql`${orderFlags.flag} = any(${sql.placeholder('flags')})`,
      ),
    ),
);

/** Puts an order before the agents. */
export async function raiseFlag(db: Queryable, orderId: string, flag: Flag, now: Date) {
  if (happenings.includes(flag)) await clearFlags(db, orderId, [flag]);
  await db.insert(orderFlags).values({ orderId, flag, raisedAt: now }).onConflictDoNothing();
}

/**
 * Flags a difference from the processor's records. A dismissed difference stays dismissed, but another raises the flag
 * again.
 */
export async function raiseMismatch(db: Queryable, orderId: string, cause: string, now: Date) {
  await db
    .insert(orderFlags)
    .values({ orderId, flag: 'processor_mismatch', raisedAt: now, causes: [cause] })
    .onConflictDoUpdate({
      target: [orderFlags.orderId, orderFlags.flag],
      set: {
        sequence: sql`excluded.sequence`,
        raisedAt: now,
        dismissedAt: null,
        causes: sql`${orderFlags.causes} || excluded.causes`,
      },
      setWhere: not(arrayContains(orderFlags.causes, [cause])),
    });
}

/**
 * Flags a job that fits no day of its span. A new cause undoes a dismissal. With no causes given, the stored ones are
 * kept.
 */
export async function raiseNoFit(db: Queryable, orderId: string, causes: NoFitCause[], now: Date) {
  await db
    .insert(orderFlags)
    .values({ orderId, flag: 'no_fit', raisedAt: now, causes })
    .onConflictDoUpdate({
      target: [orderFlags.orderId, orderFlags.flag],
      set: { sequence: sql`excluded.sequence`, raisedAt: now, dismissedAt: null, causes },
      setWhere: sql`not ${orderFlags.causes} @> excluded.causes`,
    });
}

/** For flags whose cause has gone. */
export async function clearFlags(db: Queryable, orderId: string, flags: Flag[]) {
  await deleteFlags(db, { orderId, flags });
}

/** For an agent who has seen to flags whose cause may remain. Returns how many were showing. */
export async function dismissFlags(db: Queryable, orderId: string, flags: Flag[], now: Date) {
  const dismissed = await db
    .update(orderFlags)
    .set({ dismissedAt: now })
    .where(
      and(eq(orderFlags.orderId, orderId), inArray(orderFlags.flag, flags), isNull(orderFlags.dismissedAt)),
    )
    .returning({ flag: orderFlags.flag });
  return dismissed.length;
}

/** The flags that are about getting the job done, and so end with it. */
export const jobFlags: Flag[] = [
  'rescheduled_often',
  'overdue',
  'at_risk',
  'no_fit',
  'no_mower',
  'price_change',
  'left_for_office',
];
