import { and, eq, isNotNull, ne, or } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import { quotes } from '../../types/tables/quotes.ts';

/** The quotes that a homeowner or an agent sees. A Mower's suggestion reaches the customer only once it is priced. */
export function maySeeQuote({ role, userId, customerId }: Caller) {
  const hers = eq(quotes.customerId, customerId);
  if (role === 'agent') return customerId === userId ? undefined : hers;
  return and(hers, or(ne(quotes.source, 'mower'), isNotNull(quotes.priceCents)));
}
