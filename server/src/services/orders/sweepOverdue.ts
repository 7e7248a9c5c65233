import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { ne } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { tryEachDue } from '../background/dueRows.ts';
import { lockOrder, saveOrder } from './changeOrder.ts';
import { raiseFlag } from './flags.ts';

const flagIfLate = ({ db, clock }: Deps, id: string) =>
  db.transaction(async (tx) => {
    const order = await lockOrder(tx, id);
    const now = clock.now();
    if (!order.overdueAt || order.overdueAt > now) return;
    await saveOrder(tx, order, { overdueAt: null });
    // A job that waits for its customer's card is not the company's to be late with.
    if (jobStatuses.includes(order.status) && !order.payBy) await raiseFlag(tx, id, 'overdue', now);
  });

/** An order that still waits for its hold may yet become a job. */
const isDecided = ne(orders.status, 'pending_payment');

/** Flags jobs whose service-by date has ended. */
export const sweepOverdue = (deps: Deps) =>
  tryEachDue(
    deps,
    {
      table: orders,
      key: orders.id,
      deadline: 'overdueAt',
      thenBy: orders.number,
      where: isDecided,
      batchSize: 200,
    },
    (id) => flagIfLate(deps, id),
  );
