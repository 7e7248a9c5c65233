import { eq } from 'drizzle-orm';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { Transaction } from '../../../types/processor.ts';
import { paymentMethods } from '../../../types/tables/cards.ts';
import type { OrderRow } from '../../../types/tables/orders.ts';
import { nextTryAt } from '../../background/backoff.ts';
import { adopt } from '../../payments/adopt.ts';
import { readDatabaseLife } from '../../payments/databaseLife.ts';
import { readMoney } from '../../payments/money.ts';
import { stepsOwed } from '../../payments/steps.ts';
import { lockOrder, noticeJob, saveOrder } from '../changeOrder.ts';
import { raiseFlag } from '../flags.ts';
import { followStanding } from './followMoney.ts';
import { billOf } from './moneyTurn.ts';

async function adoptInto(tx: Tx, deps: Deps, order: OrderRow, transactions: Transaction[]) {
  const now = deps.clock.now();
  const money = await readMoney(tx, order.id);
  const bill = billOf(order);
  const cards = await tx.select().from(paymentMethods).where(eq(paymentMethods.userId, order.customerId));
  const steps = stepsOwed(bill, money, now);
  const found = await adopt(
    { tx, now, money, bill, billedCents: order.billedTotalCents, steps, cards },
    transactions,
  );

  if (found.has('lostAction')) await raiseFlag(tx, order.id, 'money_recovered', now);
  if (found.has('failedRefund')) await raiseFlag(tx, order.id, 'refund_failed', now);
  if (found.has('capture')) await deps.jobs.enqueue(tx, noticeJob(order, 'receipt'));
}

async function tryLater(tx: Tx, deps: Deps, order: OrderRow) {
  const now = deps.clock.now();
  const { paymentDueCents, holdDueAt, payBy } = order;
  const since = order.moneyUnresolvedSince ?? now;
  const deadlines = {
    moneyUnresolvedSince: since,
    moneyDueAt: nextTryAt(now, since),
    moneyLeasedUntil: null,
  };
  await followStanding(tx, deps, order, await readMoney(tx, order.id), {
    paymentDueCents,
    holdDueAt,
    payBy,
    ...deadlines,
  });
}

/**
 * Searches the processor for all that it has of an order whose rows may have come out of a backup, and adopts it.
 * Until that is done `firstTurn` leases no call about the order, so nothing moves meanwhile.
 */
export async function recoverOrder(deps: Deps, orderId: string) {
  const searchedIn = await readDatabaseLife(deps.db);
  const lookup = await deps.processor.searchOrder(orderId);
  await deps.db.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const now = deps.clock.now();
    const life = await readDatabaseLife(tx);
    const isLeased = order.moneyLeasedUntil !== null && order.moneyLeasedUntil > now;
    if (order.moneyKnownIn === life || isLeased) return;
    if (lookup.outcome === 'unknown' || searchedIn !== life) return tryLater(tx, deps, order);
    await adoptInto(tx, deps, order, lookup.transactions);
    await saveOrder(tx, order, { moneyKnownIn: life, moneyDueAt: now, moneyLeasedUntil: null });
  });
  return lookup.outcome === 'found';
}
