import { formatDay, formatMoney } from '@lawn/domain/services/formats';
import { eq } from 'drizzle-orm';
import type { Notice } from '../../types/notices.ts';
import { quotes, type QuoteRow } from '../../types/tables/quotes.ts';
import { translatorFor, type Context, type Message } from './message.ts';

export const isTrueOfQuote = (kind: Notice['kind'], status: QuoteRow['status']) =>
  status === (kind === 'quoteWithdrawn' ? 'withdrawn' : 'offered');

/** Null once the quote has moved on. Only the office's own description is quoted. */
export async function wordQuoteNotice(
  { db, recipient }: Context,
  { kind, quoteId }: Extract<Notice, { quoteId: string }>,
): Promise<Message | null> {
  const [quote] = await db.select().from(quotes).where(eq(quotes.id, quoteId));
  if (!quote || !isTrueOfQuote(kind, quote.status)) return null;
  const { language } = recipient;
  const t = translatorFor(recipient);
  const amount = formatMoney(quote.priceCents ?? 0, language);
  const facts = {
    number: quote.number,
    description: quote.description ?? '',
    price: quote.taxable && quote.rateBasisPoints ? t('quoteOffered.plusTax', { amount }) : amount,
    goodThrough: quote.goodThrough ? formatDay(quote.goodThrough, language) : '',
  };
  return {
    subject: t(`${kind}.subject`, facts),
    body: t(`${kind}.body`, facts),
    action: { label: t('open.quote'), path: `/quotes/${quoteId}` },
  };
}
