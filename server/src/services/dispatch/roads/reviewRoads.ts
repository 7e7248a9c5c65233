import { addDays } from '@lawn/domain/services/days';
import { lte, sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { roadPlaces, roadReview } from '../../../types/tables/roads.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { drivingOrder, stopsOn } from '../board/stopsOn.ts';
import { companyDay } from '../companyDay.ts';

const reviewEveryMs = 60_000;
const dayMs = 86_400_000;
/** A place with no job or plan for this long is forgotten, with its times. */
const daysKept = 120;

/** For a change to the routes, so that their lines need not wait for the next review. */
export async function reviewRoadsSoon(db: Queryable, { roads, clock }: Deps) {
  if (roads) await db.update(roadReview).set({ dueAt: clock.now() });
}

/** Notes the bases, and the yards with a job or a plan, and returns the new ones. */
async function wantPlaces(db: Queryable, now: Date) {
  const at = sql`${now.toISOString()}::timestamptz`;
  const { rows } = await db.execute<{ isBase: boolean }>(sql`
    with wanted as (
      select distinct on (lat, lng) * from (
        select base_lat as lat, base_lng as lng, user_id as owner_id, true as is_base
        from mowers join users on users.id = user_id where deactivated_at is null
        union all
        select lat, lng, owner_id, false from yards where id in (
          select yard_id from orders where ${isUnfinishedJob}
          union all
          select yard_id from plans where status = 'active')
      ) as places where lat is not null order by lat, lng, is_base desc
    ), seen as (
      update road_places as known set wanted_at = ${at}, is_base = wanted.is_base from wanted
      where (known.lat, known.lng) = (wanted.lat, wanted.lng)
        and (known.wanted_at < ${at} - interval '1 day' or known.is_base <> wanted.is_base)
    )
    insert into road_places (lat, lng, owner_id, is_base, wanted_at, due_at)
    select lat, lng, owner_id, is_base, ${at}, ${at} from wanted
    where not exists (select from road_places as known where (known.lat, known.lng) = (wanted.lat, wanted.lng))
    order by is_base desc
    on conflict do nothing
    returning is_base as "isBase"`);
  return rows;
}

/** Notes each leg of today's and the coming routes that has no line yet, and returns how many. */
async function wantLines(db: Queryable, now: Date) {
  const office = await companyDay(db, now);
  const { today } = office;
  const isTodays = stopsOn(today, office);
  const { rows } = await db.execute(sql`
    with stops as (
      select place.id, base.id as base_id, lag(place.id) over route as last_id, lead(place.id) over route as next_id
      from orders
      join yards on yards.id = orders.yard_id
      join road_places as place on (place.lat, place.lng) = (yards.lat, yards.lng)
      join mowers on mowers.user_id = orders.mower_id
      left join road_places as base on (base.lat, base.lng) = (mowers.base_lat, mowers.base_lng)
      where ${isTodays} or (${isUnfinishedJob} and orders.planned_date >= ${addDays(today, 1)})
      window route as (
        partition by orders.mower_id, case when ${isTodays} then null else orders.planned_date end
        order by ${sql.join(drivingOrder, sql`, `)})
    ), legs as (
      select coalesce(last_id, base_id) as from_id, id as to_id from stops
      union
      select id, base_id from stops where next_id is null
    )
    insert into road_legs (from_id, to_id, line_due_at, fetched_at)
    select from_id, to_id, ${now.toISOString()}::timestamptz, ${now.toISOString()}::timestamptz from legs
    where from_id <> to_id and not exists (
      select from road_legs as kept where (kept.from_id, kept.to_id) = (legs.from_id, legs.to_id)
        and (kept.line is not null or kept.line_due_at is not null))
    on conflict (from_id, to_id) do update set line_due_at = excluded.line_due_at
    returning 1`);
  return rows.length;
}

/** Every minute: finds the places and legs that are to be fetched. */
export async function reviewRoads({ db, clock, roads }: Deps) {
  if (!roads) return 0;
  const now = clock.now();
  const set = { dueAt: new Date(now.getTime() + reviewEveryMs) };
  const claimed = await db
    .insert(roadReview)
    .values(set)
    .onConflictDoUpdate({ target: roadReview.only, set, setWhere: lte(roadReview.dueAt, now) })
    .returning();
  if (claimed.length === 0) return 0;

  const added = await wantPlaces(db, now);
  await db.delete(roadPlaces).where(lte(roadPlaces.wantedAt, new Date(now.getTime() - daysKept * dayMs)));
  // Each yard fetches its own times to the nearest bases.
  if (added.some(({ isBase }) => isBase)) await db.update(roadPlaces).set({ dueAt: now });
  return added.length + (await wantLines(db, now));
}
