import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { Day } from '@lawn/domain/types/fields';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { OrderNoticeKind } from '../../types/notices.ts';
import { orders } from '../../types/tables/orders.ts';
import { eveningHoldHour } from '../payments/holdTimes.ts';
import { noticeJob } from './changeOrder.ts';
import { isUnfinishedJob } from './openOrders.ts';

/** An order as it was when something was decided about it. */
type Seen = { id: string; version: number };

export type Assignment = Seen & { mowerId: string; plannedDate: Day; stopIndex: number };

/** What an agent chose, and replanning leaves alone. */
export type Pins = { mowerPinned: boolean; dayPinned: boolean } | { orderPinned: true };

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

const staysOnRoute = sql`(${orders.mowerId}, ${orders.plannedDate}) is not distinct from (given."mowerId", given."plannedDate")`;

/** Gives jobs their Mower, day and place, except those that have changed meanwhile. Returns the ids written. */
export async function writeAssignments(tx: Tx, assignments: Assignment[], pins?: Pins) {
  if (assignments.length === 0) return [];
  const written = await tx
    .update(orders)
    .set({
      mowerId: sql`given."mowerId"`,
      plannedDate: sql`given."plannedDate"`,
      stopIndex: sql`given."stopIndex"`,
      holdDueAt: sql`least(${orders.holdDueAt}, ${eveningBefore})`,
      orderPinned: sql`${orders.orderPinned} and ${staysOnRoute}`,
      version: nextVersion,
      ...pins,
    })
    .from(unchanged(assignments))
    .where(and(isGiven, mayHaveDay))
    .returning({ id: orders.id });
  return written.map(({ id }) => id);
}

/** Leaves the order of these jobs to planning again, and returns how many an agent had put in order. */
export async function releaseOrder(tx: Tx, seen: Seen[]) {
  const released = await tx
    .update(orders)
    .set({ orderPinned: false, version: nextVersion })
    .from(unchanged(seen))
    .where(and(isGiven, orders.orderPinned))
    .returning({ id: orders.id });
  return released.length;
}

const withoutMower = {
  mowerId: null,
  stopIndex: null,
  mowerPinned: false,
  dayPinned: false,
  orderPinned: false,
  onMyWayAt: null,
  version: nextVersion,
};

/** For a locked job that nobody can come to. */
export async function removeDay(tx: Tx, id: string) {
  await tx
    .update(orders)
    .set({ ...withoutMower, plannedDate: null })
    .where(eq(orders.id, id));
}

async function tell(tx: Tx, deps: Deps, seen: Seen[], kind: OrderNoticeKind, announcedAt: Date | null) {
  if (seen.length === 0) return;
  const told = await tx
    .update(orders)
    .set({ announcedAt, version: nextVersion })
    .from(unchanged(seen.map(({ id, version }) => ({ id, version }))))
    .where(isGiven)
    .returning({ id: orders.id, customerId: orders.customerId });
  await deps.jobs.enqueue(tx, ...told.map((order) => noticeJob(order, kind)));
}

/** Tells customers their day, or that there is none. From then on they are told of any change to it. */
export const announceDays = (tx: Tx, deps: Deps, seen: Seen[], kind: 'dayAnnounced' | 'visitLate') =>
  tell(tx, deps, seen, kind, deps.clock.now());

/** Tells customers that the day they were told went by without a visit. */
export const reportMissedDays = (tx: Tx, deps: Deps, seen: Seen[]) => tell(tx, deps, seen, 'dayMissed', null);

/** Takes a Mower's unstarted jobs away, to be slotted again. Each keeps its day, which is tried first. */
export async function releaseJobs(tx: Tx, deps: Deps, mowerId: string, which?: SQL) {
  const released = await tx
    .update(orders)
    .set(withoutMower)
    .where(
      and(eq(orders.mowerId, mowerId), isUnfinishedJob, inArray(orders.status, unstartedStatuses), which),
    )
    .returning({ id: orders.id, number: orders.number });
  // Where there is not room for all, the first to book keeps her day.
  released.sort((a, b) => a.number - b.number);
  await slotAgain(
    tx,
    deps,
    released.map(({ id }) => id),
  );
  return released.length;
}

/** For a yard whose avoided weekdays have changed. */
export async function slotYardAgain(tx: Tx, deps: Deps, yardId: string) {
  const jobs = await tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.yardId, yardId), isUnfinishedJob))
    .orderBy(orders.number);
  await slotAgain(
    tx,
    deps,
    jobs.map(({ id }) => id),
  );
}

export const slotAgain = (tx: Tx, deps: Deps, orderIds: string[]) =>
  deps.jobs.enqueue(tx, ...orderIds.map((orderId) => ({ name: 'slotOrder' as const, payload: { orderId } })));
