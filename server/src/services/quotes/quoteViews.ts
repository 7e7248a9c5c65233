import { totalsOf } from '@lawn/domain/services/pricing';
import type { Page } from '@lawn/domain/types/fields';
import { quotedCode } from '@lawn/domain/types/price';
import type { Quote, QuoteQuery } from '@lawn/domain/types/quote';
import { and, asc, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { photos } from '../../types/tables/photos.ts';
import { quotes, type QuoteRow } from '../../types/tables/quotes.ts';
import { yards } from '../../types/tables/yards.ts';
import { maySeeQuote } from '../auth/maySeeQuote.ts';
import { yardRate } from '../catalog/yardRate.ts';
import { found } from '../http/failures.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { jsonListOf } from '../sql/sqlJson.ts';

/** The one line of the order that a quote would make. Null until it is priced. */
export function lineOf({ description, priceCents, taxable, serviceCode }: QuoteRow) {
  if (description === null || priceCents === null || taxable === null) return null;
  const name = { en: description, es: description };
  return { serviceCode: serviceCode ?? quotedCode, name, priceCents, taxable };
}

async function selectQuotes(
  db: Queryable,
  caller: Caller,
  which: SQL | undefined,
  order: SQL,
  limit: number,
) {
  const rows = await db
    .select({
      quote: quotes,
      customerName: users.name,
      street: yards.line1,
      sizeTier: yards.sizeTier,
      timeZone: yards.timeZone,
      presentRate: yardRate,
      photoIds: jsonListOf(sql<string>`${photos.id}`, {
        from: photos,
        where: eq(photos.quoteId, quotes.id),
        orderBy: photos.createdAt,
      }),
    })
    .from(quotes)
    .innerJoin(yards, eq(yards.id, quotes.yardId))
    .innerJoin(users, eq(users.id, quotes.customerId))
    .where(and(maySeeQuote(caller), which))
    .orderBy(order)
    .limit(limit);
  return rows.map(({ quote, presentRate, ...joined }): Quote => {
    const line = lineOf(quote);
    const rate = (quote.status === 'offered' ? presentRate : null) ?? quote.rateBasisPoints ?? 0;
    const totals = line && totalsOf([line], rate);
    return {
      ...quote,
      ...joined,
      request: quote.source === 'mower' && caller.role !== 'agent' ? null : quote.request,
      taxCents: totals?.taxCents ?? null,
      totalCents: totals?.totalCents ?? null,
      createdAt: quote.createdAt.toISOString(),
    };
  });
}

export const readQuote = async (db: Queryable, caller: Caller, id: string) =>
  found((await selectQuotes(db, caller, eq(quotes.id, id), asc(quotes.number), 1))[0]);

/** A list of those that wait on somebody has the longest waiting first. Any other is newest first. */
export async function listQuotes(db: Queryable, caller: Caller, query: QuoteQuery): Promise<Page<Quote>> {
  const { status } = query;
  const [direction, beyond] = status === 'requested' || status === 'offered' ? [asc, gt] : [desc, lt];
  const after = readCursor(query, z.int32());
  const which = and(
    status && eq(quotes.status, status),
    after === undefined ? undefined : beyond(quotes.number, after),
  );
  const rows = await selectQuotes(db, caller, which, direction(quotes.number), query.limit + 1);
  return toPage(rows, query, ({ number }) => number);
}

export const countQuotes = async (db: Queryable) => ({
  requested: await db.$count(quotes, eq(quotes.status, 'requested')),
  offered: await db.$count(quotes, eq(quotes.status, 'offered')),
});
