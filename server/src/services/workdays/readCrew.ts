import type { Day } from '@lawn/domain/types/fields';
import { and, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { mowers, timeOff } from '../../types/tables/dispatch.ts';
import { prepared } from '../sql/prepared.ts';
import { columnsOf, jsonListOf, jsonOf } from '../sql/sqlJson.ts';

type TimeOff = { id: string; firstDay: Day; lastDay: Day };

export const isActiveMower = and(isNull(users.deactivatedAt), isNull(users.deletedAt));

const selectCrew = (db: Queryable, from: Day | Placeholder, which: SQL | undefined) =>
  db
    .select({
      ...columnsOf(users, 'id', 'name', 'email', 'phone', 'emailConfirmedAt', 'deactivatedAt'),
      ...columnsOf(mowers, 'baseLat', 'baseLng', 'weekdays', 'minutesPerDay', 'payShareBasisPoints'),
      timeOff: jsonListOf(jsonOf<TimeOff>(columnsOf(timeOff, 'id', 'firstDay', 'lastDay')), {
        from: timeOff,
        where: sql`${timeOff.mowerId} = ${mowers.userId} and ${timeOff.lastDay} >= ${from}`,
        orderBy: timeOff.firstDay,
      }),
    })
    .from(mowers)
    .innerJoin(users, eq(users.id, mowers.userId))
    .where(which)
    .orderBy(users.name, users.id);

const withBases = (rows: Awaited<ReturnType<typeof selectCrew>>) =>
  rows.map(({ baseLat: lat, baseLng: lng, ...mower }) => ({
    ...mower,
    base: lat === null || lng === null ? null : { lat, lng },
  }));

/** Mowers by name, each with their time off from a day on. */
export const readCrew = async (db: Queryable, from: Day, which: SQL | undefined) =>
  withBases(await selectCrew(db, from, which));

const selectActiveCrew = prepared('select_active_crew', (db) =>
  selectCrew(db, sql.placeholder('from'), isActiveMower),
);

export const readActiveCrew = async (db: Queryable, from: Day) =>
  withBases(await selectActiveCrew(db, { from }));

export type CrewMember = Awaited<ReturnType<typeof readCrew>>[number];
