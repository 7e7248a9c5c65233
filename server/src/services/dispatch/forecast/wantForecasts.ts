import { forecastCell } from '@lawn/domain/services/forecastCell';
import type { Point } from '@lawn/domain/types/address';
import { lt } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { forecastCells } from '../../../types/tables/dispatch.ts';

const dayMs = 86_400_000;

/** Has these places' forecasts fetched in the background for the next month. */
export async function wantForecasts(db: Queryable, places: Point[], now: Date) {
  if (places.length === 0) return;
  const wantedUntil = new Date(now.getTime() + 32 * dayMs);
  const cells = [...new Map(places.map((place) => [forecastCell(place), place]))]
    .sort(([a], [b]) => a.localeCompare(b))
    // Rounded to about a kilometre, so that neither the table nor the weather service learns of a home.
    .map(([cell, { lat, lng }]) => ({ cell, lat: rounded(lat), lng: rounded(lng), wantedUntil, dueAt: now }));
  await db
    .insert(forecastCells)
    .values(cells)
    .onConflictDoUpdate({
      target: forecastCells.cell,
      set: { wantedUntil },
      setWhere: lt(forecastCells.wantedUntil, new Date(wantedUntil.getTime() - dayMs)),
    });
}

const rounded = (degrees: number) => Number(degrees.toFixed(2));
