import type { Replan } from '@lawn/domain/types/dispatch';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { day, instant } from './columns.ts';

export const defaultPayShareBasisPoints = 7000;

/** Every Mower has a row. */
export const mowers = pgTable('mowers', {
  userId: userRef().primaryKey(),
  baseLat: doublePrecision(),
  baseLng: doublePrecision(),
  weekdays: integer().array().notNull().default([1, 2, 3, 4, 5, 6]),
  minutesPerDay: integer().notNull().default(480),
  payShareBasisPoints: integer().notNull().default(defaultPayShareBasisPoints),
});

export const timeOff = pgTable(
  'time_off',
  {
    id: uuid().primaryKey().defaultRandom(),
    mowerId: userRef().notNull(),
    firstDay: day().notNull(),
    lastDay: day().notNull(),
  },
  (t) => [index().on(t.lastDay)],
);

/** Days that the office has called off for rain. Nothing is planned on them. */
export const rainedOutDays = pgTable('rained_out_days', { day: day().primaryKey() });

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

/** The squares of the map whose forecast somebody wants. */
export const forecastCells = pgTable('forecast_cells', {
  cell: text().primaryKey(),
  /** Near a yard in the square, since its centre may lie at sea or abroad. */
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  wantedUntil: instant().notNull(),
  dueAt: instant().notNull(),
});

/** One row at most, made when dispatch first runs. */
export const dispatchState = pgTable(
  'dispatch_state',
  {
    only: boolean().primaryKey().default(true),
    /** The last day, in the company's zone, whose evening replan was asked for. */
    lastEvening: day(),
    /** When risks, announcements and jobs left over are next looked for. */
    reviewDueAt: instant(),
    replanDueAt: instant(),
    /** Names the replan that is running. Only that one may save its plan. */
    replanId: uuid(),
    replanLeasedUntil: instant(),
    progressPercent: integer().notNull().default(0),
    lastReplan: jsonb().$type<Replan['last']>(),
  },
  (t) => [check('dispatch_state_is_one_row', sql`${t.only}`)],
);
