import type { PageQuery } from '@lawn/domain/types/fields';
import type { ClearFlags, OfficeCounts } from '@lawn/domain/types/office';
import type { Flag } from '@lawn/domain/types/order';
import { and, count, countDistinct, eq, gt, isNull, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orderFlags, orders } from '../../types/tables/orders.ts';
import { audit } from '../audit/audit.ts';
import { isRepeat } from '../http/idempotency.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { dismissFlags } from '../orders/flags.ts';
import { orderListColumns } from './orderListColumns.ts';

const isUp = isNull(orderFlags.dismissedAt);
const queue = alias(orderFlags, 'queue');

/** Each flagged order once, the longest waiting first: since its first flag, or since the one asked for. */
export async function listFlaggedOrders(db: Queryable, query: PageQuery & { flag?: Flag }) {
  const after = readCursor(query, z.int());
  const own = db
    .select({
      first: min(orderFlags.sequence).as('first'),
      flags: sql<Flag[]>`json_agg(${orderFlags.flag} order by ${orderFlags.sequence})`.as('flags'),
    })
    .from(orderFlags)
    .where(and(eq(orderFlags.orderId, queue.orderId), isUp))
    .as('own');
  const rows = await db
    .select({ ...orderListColumns, sequence: queue.sequence, flags: own.flags, flaggedAt: queue.raisedAt })
    .from(queue)
    .innerJoinLateral(own, query.flag ? eq(queue.flag, query.flag) : eq(own.first, queue.sequence))
    .innerJoin(orders, eq(orders.id, queue.orderId))
    .where(and(isNull(queue.dismissedAt), gt(queue.sequence, after ?? 0)))
    .orderBy(queue.sequence)
    .limit(query.limit + 1);
  const items = rows.map((row) => ({ ...row, flaggedAt: row.flaggedAt.toISOString() }));
  return toPage(items, query, (order) => order.sequence);
}

export async function countFlags(
  db: Queryable,
): Promise<Pick<OfficeCounts, 'flaggedOrders' | 'ordersByFlag'>> {
  const [all] = await db
    .select({ orders: countDistinct(orderFlags.orderId) })
    .from(orderFlags)
    .where(isUp);
  const each = await db
    .select({ flag: orderFlags.flag, orders: count() })
    .from(orderFlags)
    .where(isUp)
    .groupBy(orderFlags.flag);
  return {
    flaggedOrders: all?.orders ?? 0,
    ordersByFlag: Object.fromEntries(each.map(({ flag, orders }) => [flag, orders])),
  };
}

/** A flag that is already gone is passed over: its cause may have ended while the agent looked at the list. */
export const clearFlags = ({ db, clock }: Deps, caller: Caller, input: ClearFlags) =>
  db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) return;
    const now = clock.now();
    // One order of locking, so that two agents who clear overlapping lists cannot deadlock.
    for (const { id, flags } of input.orders.toSorted((a, b) => a.id.localeCompare(b.id))) {
      if ((await dismissFlags(tx, id, flags, now)) === 0) continue;
      const [order] = await tx
        .select({ customerId: orders.customerId })
        .from(orders)
        .where(eq(orders.id, id));
      const details = { flags: flags.join() };
      await audit(tx, caller, now, {
        action: 'flags_cleared',
        orderId: id,
        subjectId: order?.customerId,
        details,
      });
    }
  });
