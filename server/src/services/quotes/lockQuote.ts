import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Job } from '../../types/jobs.ts';
import type { QuoteNoticeKind } from '../../types/notices.ts';
import { quotes, type QuoteRow } from '../../types/tables/quotes.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { maySeeQuote } from '../auth/maySeeQuote.ts';
import { found } from '../http/failures.ts';

/** Locks the quote's customer, and reads the quote as it then is. With a caller, someone else's is not found. */
export async function lockQuote(tx: Tx, id: string, caller?: Caller) {
  const which = and(eq(quotes.id, id), caller && maySeeQuote(caller));
  const read = async () => found((await tx.select().from(quotes).where(which))[0]);
  await lockCustomer(tx, (await read()).customerId);
  return read();
}

export async function saveQuote(tx: Tx, { id }: QuoteRow, set: Partial<QuoteRow>) {
  await tx.update(quotes).set(set).where(eq(quotes.id, id));
}

export const quoteNotice = ({ id, customerId }: QuoteRow, kind: QuoteNoticeKind): Job => ({
  name: 'notify',
  payload: { userId: customerId, notice: { kind, quoteId: id } },
});
