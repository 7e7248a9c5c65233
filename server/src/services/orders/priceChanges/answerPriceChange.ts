import type { Caller } from '../../../types/caller.ts';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { OrderRow } from '../../../types/tables/orders.ts';
import { addSale, hasUnansweredAttempt, readMoney } from '../../payments/money.ts';
import { actWithCard } from '../actOnOrder.ts';
import { checkTotal, findUsableCard } from '../booking.ts';
import { assertAllowed, changeOrder } from '../changeOrder.ts';
import { awaitsCard, paymentInProgress, processorUnavailable } from '../failures.ts';
import { clearFlags } from '../flags.ts';
import { readOrder } from '../orderViews.ts';
import { moneyOwed } from '../settling/moneyTurn.ts';
import { settleMoney } from '../settling/settleMoney.ts';
import { answeredAlready, newTotalNotHeld, noPriceChange } from './failures.ts';
import { lastChangeOf, tellMower, withLastChange } from './lastChange.ts';

/** Records the new hold. A yes that is said again takes up the first one's hold. */
async function startHolding(tx: Tx, deps: Deps, order: OrderRow, by: Caller, expectedTotalCents: number) {
  const now = deps.clock.now();
  assertAllowed(order, 'change_price', by);
  const change = lastChangeOf(order);
  if (!change || !['asked', 'holding', 'agreed'].includes(change.status)) throw noPriceChange();
  checkTotal(expectedTotalCents, change.toCents);
  if (change.status === 'agreed') return;

  let { holdId } = change;
  if (change.status === 'asked') {
    if (order.payBy) throw awaitsCard();
    const card = await findUsableCard(tx, order, order.paymentMethodId, now);
    const money = await readMoney(tx, order.id);
    if (hasUnansweredAttempt(money)) throw paymentInProgress();
    const sale = { orderId: order.id, methodId: card.id, amountCents: change.toCents, source: null };
    holdId = (await addSale(tx, money, { ...sale, kind: 'price_change' }, now)).id;
  }
  const isFromOffice = change.isFromOffice || by.role === 'agent';
  await changeOrder(tx, deps, order, {
    action: 'change_price',
    by,
    set: { ...withLastChange(order, { status: 'holding', holdId, isFromOffice }), ...moneyOwed(order, now) },
    audit: { action: 'price_change_accepted', details: { totalCents: change.toCents } },
  });
}

export async function acceptPriceChange(
  deps: Deps,
  caller: Caller,
  orderId: string,
  expectedTotalCents: number,
) {
  await actWithCard(deps, caller, orderId, (tx, order) =>
    startHolding(tx, deps, order, caller, expectedTotalCents),
  );
  await settleMoney(deps, orderId, 'payingCustomer');
  const order = await readOrder(deps.db, caller, orderId);
  const status = order.priceChanges.findLast(({ toCents }) => toCents === expectedTotalCents)?.status;
  if (status === 'agreed') return order;
  if (status === 'holding') throw processorUnavailable({ order });
  throw newTotalNotHeld(status === 'card_declined' ? 'card_declined' : 'payment_not_made', { order });
}

/** Ends the question with the job as booked: the customer said no, or the Mower stopped waiting. */
export async function closePriceChange(
  tx: Tx,
  deps: Deps,
  order: OrderRow,
  by: Caller,
  status: 'declined' | 'withdrawn',
) {
  assertAllowed(order, 'change_price', by);
  const before = lastChangeOf(order)?.status;
  if (before === status) return;
  if (before === 'holding' || before === 'agreed') throw answeredAlready();
  if (before !== 'asked') throw noPriceChange();
  await changeOrder(tx, deps, order, {
    action: 'change_price',
    by,
    set: withLastChange(order, { status }),
    jobs: by.role === 'mower' ? [] : tellMower(order),
    audit: { action: 'price_change_closed' },
  });
  await clearFlags(tx, order.id, ['price_change']);
}
