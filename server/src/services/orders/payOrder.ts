import { awaitsPayment } from '@lawn/domain/services/paymentRules';
import type { Payment } from '@lawn/domain/types/payment';
import type { PayOrder } from '@lawn/domain/types/orderRequests';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { replaceBadDefault } from '../cards/savedCards.ts';
import { leadDaysFor } from '../company/companyRules.ts';
import { addSale, hasUnansweredAttempt, readMoney } from '../payments/money.ts';
import { isCovered } from '../payments/steps.ts';
import { actWithCard } from './actOnOrder.ts';
import {
  checkNothingIsDue,
  checkTotal,
  datesFor,
  findUsableCard,
  readBookingFacts,
  termsFor,
  termsOfWork,
} from './booking.ts';
import { assertAllowed, changeOrder } from './changeOrder.ts';
import { readDeclined } from './declinedAtYard.ts';
import { dropDeclinedTwins } from './declinedTwins.ts';
import {
  cardDeclined,
  nothingDue,
  paymentInProgress,
  paymentNotMade,
  processorUnavailable,
} from './failures.ts';
import { readOrder } from './orderViews.ts';
import { moneyOwed } from './settling/moneyTurn.ts';
import { settleMoney } from './settling/settleMoney.ts';

/** The order, where its latest sale of that kind went through. Otherwise the failure, with the order beside it. */
export async function answerForSale(
  deps: Deps,
  caller: Caller,
  orderId: string,
  kind: Payment['kind'],
  beside = {},
) {
  const order = await readOrder(deps.db, caller, orderId);
  const sale = order.payments.findLast((payment) => payment.kind === kind);
  if (sale?.status === 'pending') throw processorUnavailable({ order, ...beside });
  if (sale?.problem === 'declined') throw cardDeclined({ order, ...beside });
  if (sale?.status === 'failed' || order.status === 'payment_failed')
    throw paymentNotMade({ order, ...beside });
  return order;
}

/**
 * After a decline nothing was promised, so the date and the price are checked as for a new booking.
 * A plan's visit keeps its agreed total through a rise, and quoted work keeps its price.
 */
async function rebook(tx: Tx, order: OrderRow, by: Caller, now: Date) {
  const facts = await readBookingFacts(tx, {
    customerId: order.customerId,
    yardId: order.yardId,
    cardId: null,
  });
  checkNothingIsDue(facts);
  return {
    ...datesFor(order.serviceByDate, order, now, await leadDaysFor(tx, by)),
    ...(order.quoteId
      ? termsOfWork(facts, order)
      : termsFor(facts, order.services, order.planId ? order : undefined)),
  };
}

/** Records a pending sale for a locked order on that card. An earlier sale that is still unanswered is reused. */
export async function startPaying(tx: Tx, deps: Deps, order: OrderRow, by: Caller, payment: PayOrder) {
  const now = deps.clock.now();
  assertAllowed(order, 'pay', by);
  if (!awaitsPayment(order)) throw nothingDue();
  const card = await findUsableCard(tx, order, payment.paymentMethodId, now);
  const newTerms = order.status === 'payment_failed' ? await rebook(tx, order, by, now) : undefined;
  const amountCents = order.status === 'completed' ? order.paymentDueCents : (newTerms ?? order).totalCents;
  checkTotal(payment.expectedTotalCents, amountCents);
  if (order.status === 'payment_failed' && !order.quoteId) {
    await dropDeclinedTwins(tx, deps, await readDeclined(tx, order.yardId), {
      services: order.services,
      paying: order,
    });
  }
  await replaceBadDefault(tx, order.customerId, card.id, now);

  const money = await readMoney(tx, order.id);
  // After a restore, an order that reads as unpaid may turn out to have been held or charged.
  const isPending = money.payments.some(({ kind, status }) => kind === 'service' && status === 'pending');
  if (!isPending && !isCovered(money)) {
    if (hasUnansweredAttempt(money)) throw paymentInProgress();
    await addSale(
      tx,
      money,
      { orderId: order.id, kind: 'service', methodId: card.id, amountCents, source: null },
      now,
    );
  }
  await changeOrder(tx, deps, order, {
    action: 'pay',
    by,
    set: { ...newTerms, paymentMethodId: card.id, ...moneyOwed(order, now) },
    audit: { action: 'order_paid', details: { amountCents } },
  });
}

export async function payOrder(deps: Deps, caller: Caller, orderId: string, input: PayOrder) {
  await actWithCard(deps, caller, orderId, (tx, order) => startPaying(tx, deps, order, caller, input));
  await settleMoney(deps, orderId, 'payingCustomer');
  return answerForSale(deps, caller, orderId, 'service');
}
