import { sizeTierSchema, type PriceLine, type SetPrice } from '@lawn/domain/types/price';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant, oneOf } from './columns.ts';

export const yards = pgTable(
  'yards',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: userRef().notNull(),
    line1: text().notNull(),
    line2: text(),
    city: text().notNull(),
    region: text().notNull(),
    postalCode: text().notNull(),
    /** Whether the state is the ZIP's. Null until a yard that was stored unchecked has been swept. */
    zipCheck: text().$type<'agrees' | 'differs' | 'overruled'>(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    timeZone: text(),
    sizeTier: text(oneOf(sizeTierSchema)).notNull(),
    /** The size is an import's default, which a Mower has yet to confirm. */
    isSizeGuessed: boolean().notNull().default(false),
    /** The size that the office has confirmed, below which the customer cannot go. */
    confirmedSizeTier: text(oneOf(sizeTierSchema)),
    gateNotes: text().notNull().default(''),
    hasDog: boolean().notNull().default(false),
    avoidWeekdays: integer().array().notNull().default([]),
    ownPrices: jsonb().$type<PriceLine[]>().notNull().default([]),
    setPrices: jsonb().$type<SetPrice[]>().notNull().default([]),
    largerThanSqFt: integer(),
    /** When to look for the pin of a yard that has none. */
    geocodeDueAt: instant(),
    deletedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.ownerId, t.createdAt),
    index('yards_by_house').on(sql`(${t.postalCode} || coalesce(substring(${t.line1} from '[0-9]+'), ''))`),
    index('yards_zip_unchecked')
      .on(t.id)
      .where(sql`${t.zipCheck} is null`),
    index('yards_zip_differs')
      .on(t.id)
      .where(sql`${t.zipCheck} = 'differs' and ${t.deletedAt} is null`),
    index('yards_unplaced')
      .on(t.id)
      .where(sql`${t.lat} is null and ${t.deletedAt} is null`),
    index()
      .on(t.geocodeDueAt)
      .where(sql`${t.geocodeDueAt} is not null`),
  ],
);
export type YardRow = typeof yards.$inferSelect;
