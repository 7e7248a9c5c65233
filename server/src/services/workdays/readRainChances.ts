import { forecastCell } from '@lawn/domain/services/forecastCell';
import type { RainChances } from '@lawn/domain/services/serviceWindow';
import type { Point } from '@lawn/domain/types/address';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { forecasts } from '../../types/tables/dispatch.ts';
import { prepared } from '../sql/prepared.ts';

const selectForecasts = prepared('select_forecasts_of_cells', (db) =>
  db
    .select()
    .from(forecasts)
    .where(sql`${forecasts.cell} = any(${sql.placeholder('cells')})`),
);

/** What is cached for these places, by square of the map. */
export async function readRainChances(db: Queryable, places: Point[]) {
  const cells = [...new Set(places.map(forecastCell))];
  const byCell = new Map<string, RainChances>();
  for (const { cell, day, rainChance } of await selectForecasts(db, { cells })) {
    byCell.set(cell, { ...byCell.get(cell), [day]: rainChance });
  }
  return byCell;
}

/** Each day's highest chance over the places. */
export async function rainChancesAt(db: Queryable, ...places: Point[]) {
  const highest: RainChances = {};
  for (const chances of (await readRainChances(db, places)).values()) {
    for (const [day, chance] of Object.entries(chances)) highest[day] = Math.max(highest[day] ?? 0, chance);
  }
  return highest;
}
