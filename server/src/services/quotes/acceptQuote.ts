import type { AcceptQuote } from '@lawn/domain/types/quote';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { QuoteRow } from '../../types/tables/quotes.ts';
import { audit } from '../audit/audit.ts';
import { replaceBadDefault } from '../cards/savedCards.ts';
import { leadDaysFor } from '../company/companyRules.ts';
import { isRepeat, pointKeyAt, recordIdOf } from '../http/idempotency.ts';
import { datesFor, readBookingFacts } from '../orders/booking.ts';
import { lockOrder, saveOrder } from '../orders/changeOrder.ts';
import { placeOrder, type Placed } from '../orders/confirmOrder.ts';
import { answerForSale, startPaying } from '../orders/payOrder.ts';
import { settleMoney } from '../orders/settling/settleMoney.ts';
import { quoteIs } from './failures.ts';
import { lockQuote, saveQuote } from './lockQuote.ts';
import { lineOf } from './quoteViews.ts';

/** A quote makes one order. Accepting it again after a decline or a lost reply pays for that one. */
async function payAgain(tx: Tx, deps: Deps, caller: Caller, orderId: string, input: AcceptQuote) {
  const order = await lockOrder(tx, orderId);
  if (order.status !== 'payment_failed' && order.status !== 'pending_payment') throw quoteIs('accepted');
  const dates = datesFor(input.serviceByDate, order, deps.clock.now(), await leadDaysFor(tx, caller));
  await startPaying(tx, deps, await saveOrder(tx, order, dates), caller, input);
  await pointKeyAt(tx, caller, orderId);
  return { orderId };
}

async function book(tx: Tx, deps: Deps, caller: Caller, quote: QuoteRow, input: AcceptQuote) {
  const now = deps.clock.now();
  const { customerId, yardId, minutes, lapsesAt } = quote;
  const line = lineOf(quote);
  if (quote.status !== 'offered') throw quoteIs(quote.status);
  if (!line || !minutes || !lapsesAt || lapsesAt <= now) throw quoteIs('lapsed');

  const facts = await readBookingFacts(tx, { customerId, yardId, cardId: input.paymentMethodId });
  const placed = await placeOrder(tx, deps, facts, {
    ...input,
    id: caller.requestKey.id,
    byUserId: caller.userId,
    services: [line.serviceCode],
    work: { lines: [line], workMinutes: minutes },
    quoteId: quote.id,
    leadDays: await leadDaysFor(tx, caller),
  });
  const { orderId } = placed;
  await replaceBadDefault(tx, customerId, input.paymentMethodId, now);
  await saveQuote(tx, quote, {
    status: 'accepted',
    orderId,
    rateBasisPoints: facts.rateBasisPoints,
    dueAt: null,
  });
  const details = { totalCents: input.expectedTotalCents };
  await audit(tx, caller, now, { action: 'order_booked', subjectId: customerId, orderId, details });
  return placed;
}

export async function acceptQuote(deps: Deps, caller: Caller, id: string, input: AcceptQuote) {
  const { orderId, lease } = await deps.db.transaction(async (tx): Promise<Placed> => {
    if (await isRepeat(tx, caller)) return { orderId: await recordIdOf(tx, caller) };
    const quote = await lockQuote(tx, id, caller);
    return quote.orderId
      ? payAgain(tx, deps, caller, quote.orderId, input)
      : book(tx, deps, caller, quote, input);
  });
  await settleMoney(deps, orderId, 'payingCustomer', lease);
  return answerForSale(deps, caller, orderId, 'service');
}
