import { eq } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import type { Transaction } from '../../types/processor.ts';
import { databaseLife } from '../../types/tables/databaseLife.ts';
import { orders } from '../../types/tables/orders.ts';
import { recoverOrder } from '../orders/settling/recoverOrder.ts';
import { attemptIdOf, orderIdOf, readMoney } from '../payments/money.ts';

async function standingOf({ db }: Deps, orderId: string) {
  const [order] = await db
    .select({ knownIn: orders.moneyKnownIn, life: databaseLife })
    .from(orders)
    .where(eq(orders.id, orderId));
  return order && order.knownIn !== order.life ? 'unsearched' : 'knownOrGone';
}

/**
 * Puts right what a restore left different: the order takes up what it lacks, and a hold of ours that no order
 * can use is voided. A charge is never undone. False means that the processor stopped answering.
 */
export async function mendDifference(deps: Deps, transaction: Transaction) {
  const [orderId, attemptId] = [orderIdOf(transaction), attemptIdOf(transaction)];
  if (!orderId || !attemptId) return true;
  if ((await standingOf(deps, orderId)) === 'unsearched' && !(await recoverOrder(deps, orderId)))
    return false;
  if (transaction.status !== 'authorized' || (await standingOf(deps, orderId)) === 'unsearched') return true;

  // A sale is recorded before it is sent, so one that is on its way has a pending row.
  const { payments } = await readMoney(deps.db, orderId);
  const isOurs = payments.some(
    ({ id, status, processorTxnId }) =>
      processorTxnId === transaction.id || (id === attemptId && status === 'pending'),
  );
  if (isOurs) return true;
  deps.log.warn({ transactionId: transaction.id, orderId }, 'Voiding a hold that belongs to no payment');
  return (await deps.processor.void(transaction.id)).outcome !== 'unknown';
}
