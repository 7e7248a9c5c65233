import { anyoneCanCome } from '@lawn/domain/services/workdays';
import type { Day } from '@lawn/domain/types/fields';
import type { ServiceCode } from '@lawn/domain/types/price';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { rainedOutDays } from '../../types/tables/dispatch.ts';
import { yards } from '../../types/tables/yards.ts';
import { prepared } from '../sql/prepared.ts';
import { canDoAll } from './ableMowers.ts';
import { isActiveMower, readCrew } from './readCrew.ts';

const selectRainOuts = prepared('select_rain_outs_from', (db) =>
  db
    .select()
    .from(rainedOutDays)
    .where(gte(rainedOutDays.day, sql.placeholder('from'))),
);

export async function readRainOuts(db: Queryable, from: Day) {
  const rows = await selectRainOuts(db, { from });
  return rows.map(({ day }) => day);
}

/** Who could come to a yard for these services, and which days are closed there, from a day on. */
export async function readWorkdays(db: Queryable, yardId: string, from: Day, services: ServiceCode[] = []) {
  const crew = await readCrew(db, from, and(isActiveMower, canDoAll(services)));
  const [yard] = await db
    .select({ avoidWeekdays: yards.avoidWeekdays })
    .from(yards)
    .where(eq(yards.id, yardId));
  const closures = { ...yard, rainedOut: await readRainOuts(db, from) };
  return { crew, closures, isWorked: (day: Day) => anyoneCanCome(crew, day, closures) };
}
