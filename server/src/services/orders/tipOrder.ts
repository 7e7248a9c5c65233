import { isInTipPeriod, tipOf } from '@lawn/domain/services/paymentRules';
import type { Tip } from '@lawn/domain/types/orderRequests';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { addSale, changePayment, hasUnansweredAttempt, readMoney } from '../payments/money.ts';
import { actWithCard } from './actOnOrder.ts';
import { findUsableCard } from './booking.ts';
import { assertAllowed, changeOrder } from './changeOrder.ts';
import { alreadyTipped, nobodyToTip, paymentInProgress, redoIsFree, tooLateToTip } from './failures.ts';
import { answerForSale } from './payOrder.ts';
import { moneyOwed } from './settling/moneyTurn.ts';
import { settleMoney } from './settling/settleMoney.ts';

async function startTip(
  tx: Tx,
  deps: Deps,
  order: OrderRow,
  by: Caller,
  { amountCents, paymentMethodId }: Tip,
) {
  const now = deps.clock.now();
  assertAllowed(order, 'tip', by);
  if (!order.completedAt || !isInTipPeriod(order.completedAt, now)) throw tooLateToTip();
  if (order.redoOfId) throw redoIsFree();
  if (!order.mowerId) throw nobodyToTip();
  const { id: methodId } = await findUsableCard(tx, order, paymentMethodId, now);

  const money = await readMoney(tx, order.id);
  const earlier = tipOf(money.payments);
  if (earlier && earlier.status !== 'pending') throw alreadyTipped();
  if (earlier?.amountCents === amountCents) await changePayment(tx, earlier, { methodId });
  else if (hasUnansweredAttempt(money)) throw paymentInProgress();
  else await addSale(tx, money, { orderId: order.id, kind: 'tip', methodId, amountCents, source: null }, now);
  await changeOrder(tx, deps, order, { action: 'tip', by, set: moneyOwed(order, now) });
}

export async function tipOrder(deps: Deps, caller: Caller, orderId: string, tip: Tip) {
  await actWithCard(deps, caller, orderId, (tx, order) => startTip(tx, deps, order, caller, tip));
  await settleMoney(deps, orderId, 'payingCustomer');
  return answerForSale(deps, caller, orderId, 'tip');
}
