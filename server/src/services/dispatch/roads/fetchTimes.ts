import { and, eq, gt, isNull, lt, ne, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { RoundTrip } from '../../../types/roads.ts';
import { roadLegs, roadPlaces } from '../../../types/tables/roads.ts';
import { claimDue } from '../../background/dueRows.ts';

type Place = typeof roadPlaces.$inferSelect;
type Trip = RoundTrip & { other: Place };

const dayMs = 86_400_000;
const retryAfterMs = 5 * 60_000;
const nearYardCount = 40;
const nearBaseCount = 10;
/** A place's neighbours change as customers come and go. */
const refreshDays = 14;
/** So that a wider map, once loaded, is soon used. */
const problemRefreshDays = 1;
/** A leg that has not been fetched again in this time is no longer between neighbours. */
const daysLegIsKept = 90;

function nearest(db: Queryable, place: Place, now: Date, of: { isBase: boolean; count: number }) {
  const eastScale = Math.cos((place.lat * Math.PI) / 180);
  return db
    .select()
    .from(roadPlaces)
    .where(
      and(
        ne(roadPlaces.id, place.id),
        eq(roadPlaces.isBase, of.isBase),
        gt(roadPlaces.wantedAt, new Date(now.getTime() - refreshDays * dayMs)),
        or(isNull(roadPlaces.problem), ne(roadPlaces.problem, 'off_map')),
      ),
    )
    .orderBy(
      sql`(${roadPlaces.lat} - ${place.lat}) ^ 2 + ((${roadPlaces.lng} - ${place.lng}) * ${eastScale}) ^ 2`,
    )
    .limit(of.count);
}

/** Yards on one island reach each other, and a cut-off base must not put the blame on every yard. */
function isCutOff(place: Place, trips: Trip[]) {
  const open = trips.filter(({ there, back }) => there !== null && back !== null);
  if (place.isBase) return trips.length > 1 && open.length === 0;
  const isGoodBase = ({ other }: Trip) => other.isBase && other.problem === null;
  return trips.some(isGoodBase) ? !open.some(isGoodBase) : open.length < trips.length / 2;
}

async function saveTimes({ db, clock }: Deps, place: Place, trips: Trip[] | null) {
  const now = clock.now();
  const cutOff = trips && isCutOff(place, trips) ? 'cut_off' : null;
  const problem = trips ? cutOff : 'off_map';
  const legs = (trips ?? []).flatMap(({ other, there, back }) => [
    { from_id: place.id, to_id: other.id, seconds: there },
    { from_id: other.id, to_id: place.id, seconds: back },
  ]);
  // The joins pass over a place that was erased meanwhile. A line is fetched again once its time has changed.
  await db.execute(sql`
    insert into road_legs (from_id, to_id, seconds, fetched_at)
    select from_id, to_id, seconds, ${now.toISOString()}::timestamptz
    from json_to_recordset(${JSON.stringify(legs)}::text::json) as given(from_id int, to_id int, seconds int)
    join road_places as origin on origin.id = from_id join road_places as destination on destination.id = to_id
    order by from_id, to_id
    on conflict (from_id, to_id) do update set seconds = excluded.seconds, fetched_at = excluded.fetched_at,
      line = case when road_legs.seconds is not distinct from excluded.seconds then road_legs.line end`);
  const longAgo = new Date(now.getTime() - daysLegIsKept * dayMs);
  await db.delete(roadLegs).where(and(eq(roadLegs.fromId, place.id), lt(roadLegs.fetchedAt, longAgo)));
  const dueAt = new Date(now.getTime() + (problem ? problemRefreshDays : refreshDays) * dayMs);
  await db.update(roadPlaces).set({ problem, dueAt }).where(eq(roadPlaces.id, place.id));
}

/** Fetches the times between each due place and its near neighbours and bases. In an outage the kept times stand. */
export async function fetchTimes(deps: Deps) {
  const { db, roads } = deps;
  if (!roads) return 0;
  const due = { table: roadPlaces, key: roadPlaces.id, deadline: 'dueAt', batchSize: 20 } as const;
  const claimed = await claimDue(deps, { ...due, thenBy: roadPlaces.id }, retryAfterMs);
  for (const place of claimed.sort((a, b) => Number(b.isBase) - Number(a.isBase))) {
    const now = deps.clock.now();
    const others = [
      ...(await nearest(db, place, now, { isBase: true, count: nearBaseCount })),
      ...(await nearest(db, place, now, { isBase: false, count: nearYardCount })),
    ];
    const times = await roads
      .timesAround(place, others)
      .catch((err: unknown) => deps.log.warn({ err }, 'No road times could be fetched'));
    if (times === undefined) return 0;
    const trips = times?.flatMap((trip, index) => (trip ? { ...trip, other: others[index]! } : []));
    await saveTimes(deps, place, trips ?? null);
  }
  return claimed.length;
}
