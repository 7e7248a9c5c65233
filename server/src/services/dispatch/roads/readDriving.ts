import { decodeLine, encodeLine } from '@lawn/domain/services/lines';
import type { Point } from '@lawn/domain/types/address';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { Driving } from '../planner/driving.ts';
import type { RoadTimes } from '../planner/problem.ts';

export type Leg = [from: Point, to: Point];

const keyOf = ({ lat, lng }: Point) => `${lat} ${lng}`;

/** The legs from a base, through the stops in order, and back. */
export function legsOf(base: Point | null, stops: Point[]) {
  const points = base && stops.length > 0 ? [base, ...stops, base] : stops;
  return points.slice(1).map((to, index): Leg => [points[index]!, to]);
}

/**
 * Numbers the distinct points from 0, and finds the road place of each, if it has one. This is a query of its own:
 * PostgreSQL expects a join on coordinates to give a few rows, and would plan any further join as nested scans.
 */
async function findPlaces(db: Queryable, all: Point[]) {
  const points = [...new Map(all.map((point) => [keyOf(point), point])).values()];
  const positions = new Map(points.map((point, position) => [keyOf(point), position]));
  const column = (name: keyof Point) => sql`${sql.param(points.map((point) => point[name]))}::float8[]`;
  const { rows } = await db.execute<{ id: number | null }>(sql`
    select id from unnest(${column('lat')}, ${column('lng')}) with ordinality as given(lat, lng)
    left join road_places using (lat, lng) order by ordinality`);
  return {
    points,
    positionOf: (point: Point) => positions.get(keyOf(point))!,
    ids: rows.map(({ id }) => id),
  };
}

type KeptLeg = { leg: number; seconds: number; line: string | null };

async function readLegs(db: Queryable, legs: Leg[], { withLines }: { withLines: boolean }) {
  const { points, positionOf, ids } = await findPlaces(db, legs.flat());
  const ends = legs.map(([from, to]) => [positionOf(from), positionOf(to)] as const);
  const column = (end: 0 | 1) => sql`${sql.param(ends.map((leg) => ids[leg[end]]))}::int[]`;
  // The limit makes it a look-up for each leg. For a week's legs, a plain join reads the whole table.
  const { rows } = await db.execute<KeptLeg>(sql`
    select ordinality::int - 1 as leg, seconds, ${withLines ? sql`line` : sql`null`} as line
    from unnest(${column(0)}, ${column(1)}) with ordinality as given(from_id, to_id)
    cross join lateral (
      select * from road_legs where (from_id, to_id) = (given.from_id, given.to_id) limit 1
    ) as kept
    where seconds is not null`);

  const roadTimes = points.map(({ lat, lng }) => ({ lat, lng, to: [] as number[], seconds: [] as number[] }));
  for (const { leg, seconds } of rows) {
    const [from, to] = ends[leg]!;
    roadTimes[from]!.to.push(to);
    roadTimes[from]!.seconds.push(seconds);
  }
  return { rows, roadTimes };
}

/** The kept times of just these legs. */
export const readLegTimes = async (db: Queryable, legs: Leg[]): Promise<RoadTimes> =>
  legs.length === 0 ? [] : (await readLegs(db, legs, { withLines: false })).roadTimes;

/** Driving that is on the roads for these legs, where their times are kept, and is otherwise estimated. */
export const readDriving = async (db: Queryable, legs: Leg[]) => new Driving(await readLegTimes(db, legs));

/** Like `readDriving`, with the line that some of those legs make in turn. */
export async function readDrivingAndLines(db: Queryable, legs: Leg[]) {
  const { rows, roadTimes } = await readLegs(db, legs, { withLines: true });
  const nameOf = (leg: Leg) => leg.map(keyOf).join();
  const lines = new Map(rows.map(({ leg, line }) => [nameOf(legs[leg]!), line]));
  return {
    driving: new Driving(roadTimes),
    /** A leg with no line is straight. Null if none has one. */
    lineAlong(route: Leg[]) {
      const parts = route.map((leg) => lines.get(nameOf(leg)));
      if (!parts.some(Boolean)) return null;
      return encodeLine(parts.flatMap((part, index) => (part ? decodeLine(part) : route[index]!)));
    },
  };
}

/** Requests are answered between batches, which a large company's times in one piece would hold up. */
const placesAtOnce = 500;

async function readTimesFrom(db: Queryable, ids: (number | null)[]) {
  const { rows } = await db.execute<{ id: number; toIds: number[]; seconds: number[] }>(sql`
    select from_id as id, json_agg(to_id) as "toIds", json_agg(seconds) as seconds
    from road_legs where from_id = any(${sql.param(ids)}::int[]) and seconds is not null
    group by from_id`);
  const legsById = new Map<number | null, (typeof rows)[number]>(rows.map((row) => [row.id, row]));
  return ids.map((id) => legsById.get(id) ?? { toIds: [], seconds: [] });
}

/** Every kept time among these places. */
export async function readTimesAmong(db: Queryable, all: Point[]): Promise<RoadTimes> {
  const { points, ids } = await findPlaces(db, all);
  const positionById = new Map(ids.map((id, position) => [id, position]));
  const roadTimes: RoadTimes = [];
  for (let first = 0; first < ids.length; first += placesAtOnce) {
    for (const { toIds, seconds } of await readTimesFrom(db, ids.slice(first, first + placesAtOnce))) {
      const { lat, lng } = points[roadTimes.length]!;
      const to = toIds.map((id) => positionById.get(id) ?? -1);
      const isAmong = (_: number, leg: number) => to[leg] !== -1;
      roadTimes.push({
        lat,
        lng,
        to: new Int32Array(to.filter(isAmong)),
        seconds: new Int32Array(seconds.filter(isAmong)),
      });
    }
  }
  return roadTimes;
}
