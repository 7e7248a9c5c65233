import type { Season } from '@lawn/domain/types/season';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { season } from '../../types/tables/seasons.ts';
import { audit } from '../audit/audit.ts';
import { prepared } from '../sql/prepared.ts';
import { columnsOf } from '../sql/sqlJson.ts';

const selectSeason = prepared('select_season', (db) =>
  db.select(columnsOf(season, 'opensOn', 'closesOn', 'wakeWeeks')).from(season),
);

/** Null where the company works all year. */
export const readSeason = async (db: Queryable): Promise<Season | null> =>
  (await selectSeason(db))[0] ?? null;

export const setSeason = ({ db, clock, jobs }: Deps, caller: Caller, dates: Season | null) =>
  db.transaction(async (tx) => {
    if (dates) await tx.insert(season).values(dates).onConflictDoUpdate({ target: season.only, set: dates });
    else await tx.delete(season);
    await audit(tx, caller, clock.now(), {
      action: dates ? 'season_set' : 'season_removed',
      details: { ...dates },
    });
    await jobs.enqueue(tx, { name: 'seasonChanged', payload: {} });
    return { season: dates };
  });
