import type { RequestQuote } from '@lawn/domain/types/quote';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { quotes, type QuoteRow } from '../../types/tables/quotes.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { maySeeOrder } from '../auth/maySeeOrder.ts';
import { found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { readBookingFacts } from '../orders/booking.ts';
import { notServed } from '../orders/failures.ts';
import { noteAttempt, tooManyAttempts, type AttemptLimit } from '../rateLimits/attemptLimits.ts';
import { readQuote } from './quoteViews.ts';

const newRequests: AttemptLimit = {
  name: 'quote-request',
  most: 20,
  minutes: 24 * 60,
  wording: { en: 'You can ask for 20 quotes a day', es: 'Puedes pedir 20 cotizaciones al día' },
};

type Request = Pick<QuoteRow, 'customerId' | 'yardId' | 'source' | 'request'>;

/** Adds a quote with no price, under the id of the caller's request. */
export async function insertQuote(tx: Tx, { clock }: Deps, caller: Caller, request: Request) {
  const now = clock.now();
  await lockCustomer(tx, request.customerId);
  const { rateBasisPoints } = await readBookingFacts(tx, { ...request, cardId: null });
  if (rateBasisPoints === null) throw notServed();
  if (caller.role !== 'agent' && !(await noteAttempt(tx, now, newRequests, caller.userId)))
    throw tooManyAttempts(newRequests);
  const values = { ...request, id: caller.requestKey.id, status: 'requested', createdAt: now } as const;
  return found((await tx.insert(quotes).values(values).returning())[0]);
}

export const requestQuote = (deps: Deps, caller: Caller, input: RequestQuote) =>
  deps.db.transaction(async (tx) => {
    const { customerId, requestKey } = caller;
    if (!(await isRepeat(tx, caller)))
      await insertQuote(tx, deps, caller, { ...input, customerId, source: 'customer' });
    return readQuote(tx, caller, requestKey.id);
  });

export const suggestWork = (deps: Deps, caller: Caller, orderId: string, request: string) =>
  deps.db.transaction(async (tx) => {
    if (!(await isRepeat(tx, caller))) {
      const rows = await tx.select().from(orders).where(eq(orders.id, orderId));
      const { customerId, yardId } = found(rows.find((order) => maySeeOrder(caller, order)));
      await insertQuote(tx, deps, caller, { customerId, yardId, request, source: 'mower' });
    }
    return { id: caller.requestKey.id };
  });
