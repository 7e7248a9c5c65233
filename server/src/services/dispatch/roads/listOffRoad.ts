import type { OffRoad } from '@lawn/domain/types/roads';
import { sql } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';

const mostListed = 100;

/** The bases and yards whose driving is estimated although there is a road map. A pin that was moved leaves at once. */
export async function listOffRoad({ db, roads }: Deps): Promise<OffRoad> {
  if (!roads) return { usesRoads: false, count: 0, places: [] };
  const { rows } = await db.execute<OffRoad['places'][number] & { count: number }>(sql`
    select places.*, users.name, count(*) over ()::int as count from (
      select problem, yards.owner_id as "userId", yards.id as "yardId", line1
      from road_places join yards using (lat, lng) where problem is not null and deleted_at is null
      union all
      select problem, user_id, null, null
      from road_places join mowers on (base_lat, base_lng) = (lat, lng) where problem is not null
    ) as places
    join users on users.id = "userId" and users.deactivated_at is null
    order by line1 nulls first, name limit ${mostListed}`);
  return { usesRoads: true, count: rows[0]?.count ?? 0, places: rows };
}
