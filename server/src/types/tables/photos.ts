import { photoKindSchema } from '@lawn/domain/types/order';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, oneOf } from './columns.ts';
import { orderRef } from './orders.ts';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: orderRef().notNull(),
    kind: text(oneOf(photoKindSchema)).notNull(),
    jpeg: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.orderId, t.createdAt)],
);
