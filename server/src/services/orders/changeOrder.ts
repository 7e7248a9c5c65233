import { nextStatus } from '@lawn/domain/services/orderTransitions';
import type { AuditAction } from '@lawn/domain/types/audit';
import type { OrderAction, StatusEvent } from '@lawn/domain/types/order';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { Job } from '../../types/jobs.ts';
import type { OrderNoticeKind } from '../../types/notices.ts';
import { orders, statusEvents, type OrderRow } from '../../types/tables/orders.ts';
import { audit } from '../audit/audit.ts';
import { maySeeOrder } from '../auth/maySeeOrder.ts';
import { found } from '../http/failures.ts';
import { placeholdersFor, prepared } from '../sql/prepared.ts';
import { preparedWrite } from '../sql/preparedWrite.ts';
import { together } from '../sql/together.ts';
import { notInThisStatus } from './failures.ts';

const orderId = sql.placeholder('id');

const withEvent = (db: Queryable) => {
  const { action, from, byUserId, reason, at, serviceByDate } = statusEvents;
  // The order's own `serviceByDate` is a placeholder in the same statement.
  const { newDate, ...event } = placeholdersFor({
    action,
    from,
    byUserId,
    reason,
    at,
    newDate: serviceByDate,
  });
  const values = {
    ...event,
    serviceByDate: newDate,
    orderId,
    version: sql.placeholder('version'),
    to: sql.placeholder('status'),
  };
  return db.with(db.$with('event').as(db.insert(statusEvents).values(values)));
};

const selectForUpdate = prepared('lock_order', (db) =>
  db.select().from(orders).where(eq(orders.id, orderId)).for('no key update'),
);
const update = preparedWrite('update_order', orders, (db, set) =>
  db.update(orders).set(set).where(eq(orders.id, orderId)),
);
const updateWithEvent = preparedWrite('update_order_with_event', orders, (db, set) =>
  withEvent(db).update(orders).set(set).where(eq(orders.id, orderId)),
);
const insertWithEvent = preparedWrite('insert_order_with_event', orders, (db, values) =>
  withEvent(db).insert(orders).values(values),
);

type EventValues = Pick<StatusEvent, 'action' | 'from' | 'byUserId' | 'reason'> & {
  at: Date;
  newDate: StatusEvent['serviceByDate'];
};

/** Locks an order until the transaction ends. With a caller, someone else's order is not found. */
export async function lockOrder(tx: Tx, id: string, caller?: Caller): Promise<OrderRow> {
  const rows = await selectForUpdate(tx, { id });
  return found(rows.find((order) => !caller || maySeeOrder(caller, order)));
}

type NewOrder = typeof orders.$inferInsert & { id: string };

export async function insertOrder(tx: Tx, order: NewOrder, byUserId: string | null) {
  const event: EventValues = {
    action: 'book',
    from: null,
    byUserId,
    reason: null,
    at: order.createdAt,
    newDate: null,
  };
  await insertWithEvent(tx, { ...order, version: 0 }, event);
}

/** Writes bookkeeping, which is no action of anyone's, to a locked order. */
export async function saveOrder(
  tx: Tx,
  order: OrderRow,
  set: Partial<Omit<OrderRow, 'status'>>,
): Promise<OrderRow> {
  await update(tx, set, { id: order.id });
  return { ...order, ...set };
}

export const noticeJob = (order: Pick<OrderRow, 'id' | 'customerId'>, kind: OrderNoticeKind): Job => ({
  name: 'notify',
  payload: { userId: order.customerId, notice: { kind, orderId: order.id } },
});

export type OrderChange = {
  action: OrderAction;
  by: Caller | 'system';
  set?: Partial<Omit<OrderRow, 'status'>>;
  /** Shown in the order's history. */
  reason?: string | null;
  /** When it happened, where that was before we learned of it. */
  at?: Date;
  /** What to tell the customer. */
  notice?: OrderNoticeKind;
  jobs?: Job[];
  /** Recorded when an agent does it. */
  audit?: { action: AuditAction; details?: Record<string, string | number> };
};

export function assertAllowed(order: OrderRow, action: OrderAction, by: OrderChange['by']) {
  const status = nextStatus(order.status, action, by === 'system' ? by : by.role);
  if (!status) throw notInThisStatus(order.status);
  return status;
}

/**
 * The one way to act on an order: checks the table of transitions, and writes the order, its history and what
 * follows from it together. `order` must come from `lockOrder` in this transaction, or from the last change to it.
 */
export async function changeOrder(
  tx: Tx,
  deps: Deps,
  order: OrderRow,
  change: OrderChange,
): Promise<OrderRow> {
  const { action, by } = change;
  const now = deps.clock.now();
  const { id } = order;
  const set = { ...change.set, status: assertAllowed(order, action, by), version: order.version + 1 };
  const changed = { ...order, ...set };
  const newDate = changed.serviceByDate === order.serviceByDate ? null : changed.serviceByDate;
  const isHistory = changed.status !== order.status || newDate !== null;
  const byUserId = by === 'system' ? null : by.userId;
  const event: EventValues = {
    action,
    from: order.status,
    byUserId,
    reason: change.reason ?? null,
    at: change.at ?? now,
    newDate,
  };

  const jobs = [...(change.jobs ?? [])];
  if (change.notice) jobs.push(noticeJob(order, change.notice));
  // Starting a visit changes nothing for its plan, unless the plan waits for that visit's card.
  const mattersToPlan = isHistory && (change.action !== 'start' || order.payBy !== null);
  if (mattersToPlan && order.planId) jobs.push({ name: 'reviewPlan', payload: { planId: order.planId } });

  await together(
    isHistory ? updateWithEvent(tx, set, { id, ...event }) : update(tx, set, { id }),
    deps.jobs.enqueue(tx, ...jobs),
  );
  if (change.audit && by !== 'system') {
    await audit(tx, by, now, { ...change.audit, subjectId: order.customerId, orderId: id });
  }
  return changed;
}
