import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { failedCards } from '../cards/failedCards.ts';
import { found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { isAtLimit, tooManyAttempts } from '../rateLimits/attemptLimits.ts';
import { prepared } from '../sql/prepared.ts';
import { lockOrder } from './changeOrder.ts';
import { readOrder } from './orderViews.ts';
import { settleMoney } from './settling/settleMoney.ts';

type Work = (tx: Tx, order: OrderRow) => Promise<unknown>;

const selectUnresolvedSince = prepared('select_money_unresolved_since', (db) =>
  db
    .select({ since: orders.moneyUnresolvedSince })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId'))),
);

/** Does `work` once on the caller's locked order, then whatever the processor is owed, and returns the order. */
export async function actOnOrder(deps: Deps, caller: Caller, orderId: string, work: Work) {
  const isMoneyOwed = await deps.db.transaction(async (tx) => {
    if (!(await isRepeat(tx, caller))) await work(tx, await lockOrder(tx, orderId, caller));
    const [order] = await selectUnresolvedSince(tx, { orderId });
    return Boolean(order?.since);
  });
  if (isMoneyOwed) await settleMoney(deps, orderId);
  return readOrder(deps.db, caller, orderId);
}

/** Does `work` once with the customer locked as well, so that the card or the yard cannot go meanwhile. */
export const actWithCard = (deps: Deps, caller: Caller, orderId: string, work: Work) =>
  deps.db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) return;
    const [order] = await tx
      .select({ customerId: orders.customerId })
      .from(orders)
      .where(eq(orders.id, orderId));
    const { customerId } = found(order);
    await lockCustomer(tx, customerId);
    const locked = await lockOrder(tx, orderId, caller);
    if (await isAtLimit(tx, deps.clock.now(), failedCards, customerId)) throw tooManyAttempts(failedCards);
    await work(tx, locked);
  });
