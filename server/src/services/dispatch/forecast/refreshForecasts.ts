import { addDays, dayAt } from '@lawn/domain/services/days';
import { forecastCell } from '@lawn/domain/services/forecastCell';
import { isWet, type RainChances } from '@lawn/domain/services/serviceWindow';
import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';
import { forecastCells, forecasts } from '../../../types/tables/dispatch.ts';
import { orders } from '../../../types/tables/orders.ts';
import { claimDue } from '../../background/dueRows.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { requestReplan } from '../replan/requestReplan.ts';
import { readJobs } from '../schedule/readJobs.ts';

const refreshEveryMs = 2 * 3_600_000;
const retryAfterMs = 10 * 60_000;

type Cell = typeof forecastCells.$inferSelect;

/** While the service is down, the last forecast stands. */
export async function refreshForecasts(deps: Deps) {
  const { db } = deps;
  const now = deps.clock.now();
  const due = { table: forecastCells, key: forecastCells.cell, deadline: 'dueAt', batchSize: 10 } as const;
  const claimed = await claimDue(deps, due, retryAfterMs);
  if (claimed.length === 0) return 0;

  await db.delete(forecasts).where(lt(forecasts.day, addDays(dayAt(now, 'UTC'), -1)));
  await db.delete(forecastCells).where(lt(forecastCells.wantedUntil, now));
  for (const cell of claimed.filter(({ wantedUntil }) => wantedUntil >= now)) {
    const chances = await deps.weather
      .rainChances(cell)
      .catch((err: unknown) => deps.log.warn({ err, cell: cell.cell }, 'No forecast could be fetched'));
    if (chances) await saveForecast(deps, cell, chances);
  }
  return claimed.length;
}

async function saveForecast(deps: Deps, { cell }: Cell, chances: RainChances) {
  const dueAt = new Date(deps.clock.now().getTime() + refreshEveryMs);
  const rows = Object.entries(chances).map(([day, rainChance]) => ({ cell, day, rainChance }));
  if (rows.length === 0) return;
  const wetBefore = await deps.db.transaction(async (tx) => {
    const before = await tx.select().from(forecasts).where(eq(forecasts.cell, cell));
    await tx
      .insert(forecasts)
      .values(rows)
      .onConflictDoUpdate({
        target: [forecasts.cell, forecasts.day],
        set: { rainChance: sql`excluded.rain_chance` },
      });
    await tx.update(forecastCells).set({ dueAt }).where(eq(forecastCells.cell, cell));
    return before.filter(({ rainChance }) => isWet(rainChance)).map(({ day }) => day);
  });

  const turnedWet = Object.keys(chances).filter((day) => isWet(chances[day]) && !wetBefore.includes(day));
  if (turnedWet.length === 0) return;
  // Should this be cut short, the evening's replan still moves them.
  const planned = await readJobs(
    deps.db,
    and(inArray(orders.plannedDate, turnedWet), isUnfinishedJob, isNull(orders.announcedAt)),
  );
  if (planned.some((job) => forecastCell(job) === cell))
    await deps.db.transaction((tx) => requestReplan(tx, deps));
}
