import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { day } from './columns.ts';

/** Every Mower has a row. */
export const mowers = pgTable('mowers', {
  userId: userRef().primaryKey(),
  baseLat: doublePrecision(),
  baseLng: doublePrecision(),
  weekdays: integer().array().notNull().default([1, 2, 3, 4, 5, 6]),
  minutesPerDay: integer().notNull().default(480),
  payShareBasisPoints: integer().notNull().default(7000),
});

export const forecasts = pgTable(
  'forecasts',
  {
    /** A square of the map, as `forecastCell` names it. */
    cell: text().notNull(),
    day: day().notNull(),
    rainChance: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.cell, t.day] })],
);
