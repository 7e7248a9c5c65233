import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { eveningHoldHour } from '../payments/holdTimes.ts';
import { noticeJob } from './changeOrder.ts';
import { isUnfinishedJob } from './openOrders.ts';

/** An order as it was when something was decided about it. */
type Seen = { id: string; version: number };

export type Assignment = Seen & { mowerId: string; plannedDate: Day; stopIndex: number };

const nextVersion = sql`${orders.version} + 1`;

/**
 * The given rows whose orders are unchanged, as the table `given`. Waiting for many orders at once could
 * deadlock, and one that is locked is being changed anyway.
 */
const unchanged = (rows: Seen[]) => sql`(
  select seen.* from json_to_recordset(${JSON.stringify(rows)}::text::json)
    as seen(id uuid, version int, "mowerId" uuid, "plannedDate" date, "stopIndex" int)
  join ${orders} as current on current.id = seen.id and current.version = seen.version
  for no key update of current skip locked) as given`;

const isGiven = eq(orders.id, sql`given.id`);

const eveningBefore = sql`(given."plannedDate" - 1 + make_time(${eveningHoldHour}, 0, 0)) at time zone ${orders.timeZone}`;

/** A job whose card stands declined may keep its day, but gets no other. */
const mayHaveDay = sql`(${orders.payBy} is null or ${orders.plannedDate} = given."plannedDate")`;

/** Gives jobs their Mower, day and place, except those that have changed meanwhile. Returns the ids written. */
export async function writeAssignments(tx: Tx, assignments: Assignment[], pins?: { mowerPinned: true }) {
  if (assignments.length === 0) return [];
  const written = await tx
    .update(orders)
    .set({
      mowerId: sql`given."mowerId"`,
      plannedDate: sql`given."plannedDate"`,
      stopIndex: sql`given."stopIndex"`,
      holdDueAt: sql`least(${orders.holdDueAt}, ${eveningBefore})`,
      version: nextVersion,
      ...pins,
    })
    .from(unchanged(assignments))
    .where(and(isGiven, mayHaveDay))
    .returning({ id: orders.id });
  return written.map(({ id }) => id);
}

/** Tells customers their day, which replanning then leaves alone. Returns how many were told. */
export async function announceDays(tx: Tx, deps: Deps, seen: Seen[]) {
  if (seen.length === 0) return 0;
  const announced = await tx
    .update(orders)
    .set({ announcedAt: deps.clock.now(), version: nextVersion })
    .from(unchanged(seen.map(({ id, version }) => ({ id, version }))))
    .where(isGiven)
    .returning({ id: orders.id, customerId: orders.customerId });
  await deps.jobs.enqueue(tx, ...announced.map((order) => noticeJob(order, 'dayAnnounced')));
  return announced.length;
}

/** Takes a Mower's unstarted jobs away, to be slotted again. Each keeps its day, which is tried first. */
export async function releaseJobs(tx: Tx, deps: Deps, mowerId: string, which?: SQL) {
  const released = await tx
    .update(orders)
    .set({
      mowerId: null,
      stopIndex: null,
      mowerPinned: false,
      dayPinned: false,
      onMyWayAt: null,
      version: nextVersion,
    })
    .where(
      and(eq(orders.mowerId, mowerId), isUnfinishedJob, inArray(orders.status, unstartedStatuses), which),
    )
    .returning({ id: orders.id });
  await slotAgain(
    tx,
    deps,
    released.map(({ id }) => id),
  );
  return released.length;
}

export const slotAgain = (tx: Tx, deps: Deps, orderIds: string[]) =>
  deps.jobs.enqueue(tx, ...orderIds.map((orderId) => ({ name: 'slotOrder' as const, payload: { orderId } })));
