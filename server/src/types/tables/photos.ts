import { photoKindSchema } from '@lawn/domain/types/order';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, oneOf } from './columns.ts';
import { orderRef } from './orders.ts';
import { quotes } from './quotes.ts';
import { tickets } from './support.ts';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: orderRef(),
    ticketId: uuid().references(() => tickets.id),
    quoteId: uuid().references(() => quotes.id),
    /** Only an order's photo has one. */
    kind: text(oneOf(photoKindSchema)),
    jpeg: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.orderId, t.createdAt),
    index()
      .on(t.ticketId, t.createdAt)
      .where(sql`${t.ticketId} is not null`),
    index()
      .on(t.quoteId, t.createdAt)
      .where(sql`${t.quoteId} is not null`),
    check('photo_of_one_thing', sql`num_nonnulls(${t.orderId}, ${t.ticketId}, ${t.quoteId}) = 1`),
  ],
);
