import { and, eq, inArray } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { quotes } from '../../types/tables/quotes.ts';
import { audit } from '../audit/audit.ts';
import { tryEachDue } from '../background/dueRows.ts';
import { isRepeat } from '../http/idempotency.ts';
import { quoteIs } from './failures.ts';
import { lockQuote, quoteNotice, saveQuote } from './lockQuote.ts';
import { readQuote } from './quoteViews.ts';

export const closeQuote = (deps: Deps, caller: Caller, id: string, status: 'declined' | 'withdrawn') =>
  deps.db.transaction(async (tx) => {
    const isDone = await isRepeat(tx, caller);
    const quote = await lockQuote(tx, id, caller);
    if (isDone || quote.status === status) return readQuote(tx, caller, id);
    if (quote.status !== 'requested' && quote.status !== 'offered') throw quoteIs(quote.status);
    await saveQuote(tx, quote, { status, dueAt: null });
    const sheKnowsOfIt = quote.status === 'offered' || quote.source === 'customer';
    if (status === 'withdrawn' && sheKnowsOfIt)
      await deps.jobs.enqueue(tx, quoteNotice(quote, 'quoteWithdrawn'));
    await audit(tx, caller, deps.clock.now(), { action: 'quote_closed', subjectId: quote.customerId });
    return readQuote(tx, caller, id);
  });

/** A price for one place does not hold for another. The customer must be locked. */
export async function withdrawQuotesAtYard(tx: Tx, customerId: string, yardId: string) {
  const atYard = and(eq(quotes.customerId, customerId), eq(quotes.yardId, yardId));
  await tx
    .update(quotes)
    .set({ status: 'withdrawn', dueAt: null })
    .where(and(atYard, inArray(quotes.status, ['requested', 'offered'])));
}

async function remindOrLapse(tx: Tx, deps: Deps, id: string) {
  const quote = await lockQuote(tx, id);
  const now = deps.clock.now();
  const { dueAt, lapsesAt } = quote;
  if (!dueAt || dueAt > now) return;
  if (!lapsesAt || lapsesAt <= now) return saveQuote(tx, quote, { status: 'lapsed', dueAt: null });
  await saveQuote(tx, quote, { dueAt: lapsesAt });
  await deps.jobs.enqueue(tx, quoteNotice(quote, 'quoteReminder'));
}

export const sweepQuotes = (deps: Deps) =>
  tryEachDue(
    deps,
    { table: quotes, key: quotes.id, deadline: 'dueAt', thenBy: quotes.number, batchSize: 50 },
    (id) => deps.db.transaction((tx) => remindOrLapse(tx, deps, id)),
  );
