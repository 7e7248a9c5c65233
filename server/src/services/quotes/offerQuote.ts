import { addDays, dayAt, instantOf, laterDay } from '@lawn/domain/services/days';
import type { NewQuote, Offer } from '@lawn/domain/types/quote';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import type { QuoteRow } from '../../types/tables/quotes.ts';
import { yards } from '../../types/tables/yards.ts';
import { audit } from '../audit/audit.ts';
import { readCompanyRules } from '../company/companyRules.ts';
import { found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { endOfDay, readBookingFacts, timeZoneOf } from '../orders/booking.ts';
import { notServed, serviceUnavailable } from '../orders/failures.ts';
import { quoteIs } from './failures.ts';
import { lockQuote, quoteNotice, saveQuote } from './lockQuote.ts';
import { readQuote } from './quoteViews.ts';
import { insertQuote } from './requestQuote.ts';

const reminderDaysLeft = 3;
const reminderHour = 9;

async function deadlinesFrom(tx: Tx, now: Date, timeZone: string) {
  const today = dayAt(now, timeZone);
  const goodThrough = addDays(today, (await readCompanyRules(tx)).quoteDays);
  const remindOn = laterDay(addDays(goodThrough, -reminderDaysLeft), addDays(today, 1));
  return {
    goodThrough,
    lapsesAt: endOfDay(goodThrough, timeZone),
    dueAt: instantOf(remindOn, timeZone, reminderHour),
  };
}

async function makeOffer(tx: Tx, deps: Deps, by: Caller, quote: QuoteRow, offer: Offer) {
  const now = deps.clock.now();
  const { customerId, yardId } = quote;
  const { description, priceCents, minutes, serviceCode = null } = offer;
  const facts = await readBookingFacts(tx, { customerId, yardId, cardId: null });
  const { rateBasisPoints } = facts;
  if (rateBasisPoints === null) throw notServed();
  const service = facts.catalog.services.find(({ code, retired }) => code === serviceCode && !retired);
  if (serviceCode && !service) throw serviceUnavailable();
  await saveQuote(tx, quote, {
    ...(await deadlinesFrom(tx, now, timeZoneOf(facts))),
    status: 'offered',
    description,
    priceCents,
    minutes,
    serviceCode,
    taxable: offer.taxable ?? service?.taxable ?? true,
    rateBasisPoints,
    orderId: null,
  });
  await deps.jobs.enqueue(tx, quoteNotice(quote, 'quoteOffered'));
  await audit(tx, by, now, {
    action: 'quote_offered',
    subjectId: customerId,
    details: { amountCents: priceCents },
  });
}

export const createQuote = (deps: Deps, caller: Caller, { yardId, ...offer }: NewQuote) =>
  deps.db.transaction(async (tx) => {
    if (!(await isRepeat(tx, caller))) {
      const [yard] = await tx.select({ customerId: yards.ownerId }).from(yards).where(eq(yards.id, yardId));
      const quote = await insertQuote(tx, deps, caller, {
        ...found(yard),
        yardId,
        source: 'office',
        request: null,
      });
      await makeOffer(tx, deps, caller, quote, offer);
    }
    return readQuote(tx, caller, caller.requestKey.id);
  });

async function hasLiveOrder(tx: Tx, { orderId }: QuoteRow) {
  const [order] = orderId
    ? await tx.select({ status: orders.status }).from(orders).where(eq(orders.id, orderId))
    : [];
  return order !== undefined && order.status !== 'cancelled';
}

/** Prices a request, or replaces an earlier offer. An accepted one is offered again only if its order was cancelled. */
export const offerQuote = (deps: Deps, caller: Caller, id: string, offer: Offer) =>
  deps.db.transaction(async (tx) => {
    if (!(await isRepeat(tx, caller))) {
      const quote = await lockQuote(tx, id, caller);
      if (await hasLiveOrder(tx, quote)) throw quoteIs('accepted');
      await makeOffer(tx, deps, caller, quote, offer);
    }
    return readQuote(tx, caller, id);
  });
