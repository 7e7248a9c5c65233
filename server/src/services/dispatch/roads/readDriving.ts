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

/** Numbers the distinct points from 0, and gives those that are road places as a table. */
function numberPoints(all: Point[]) {
  const points = [...new Map(all.map((point) => [keyOf(point), point])).values()];
  const positions = new Map(points.map((point, position) => [keyOf(point), position]));
  const column = (name: keyof Point) => sql`${sql.param(points.map((point) => point[name]))}::float8[]`;
  return {
    points,
    positionOf: (point: Point) => positions.get(keyOf(point))!,
    places: sql`select id, ordinality::int - 1 as position
      from unnest(${column('lat')}, ${column('lng')}) with ordinality as given(lat, lng)
      join road_places using (lat, lng)`,
  };
}

type KeptLeg = { leg: number; seconds: number; line: string | null };

async function readLegs(db: Queryable, legs: Leg[], { withLines }: { withLines: boolean }) {
  const { points, positionOf, places } = numberPoints(legs.flat());
  const ends = legs.map(([from, to]) => [positionOf(from), positionOf(to)] as const);
  const column = (end: 0 | 1) => sql`${sql.param(ends.map((leg) => leg[end]))}::int[]`;
  const { rows } = await db.execute<KeptLeg>(sql`
    with places as (${places})
    select ordinality::int - 1 as leg, kept.seconds, ${withLines ? sql`kept.line` : sql`null`} as line
    from unnest(${column(0)}, ${column(1)}) with ordinality as given(origin, destination)
    join places as origins on origins.position = given.origin
    join places as destinations on destinations.position = given.destination
    join road_legs as kept on kept.from_id = origins.id and kept.to_id = destinations.id
    where kept.seconds is not null`);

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

/** Every kept time among these places. */
export async function readTimesAmong(db: Queryable, all: Point[]): Promise<RoadTimes> {
  const { points, places } = numberPoints(all);
  const { rows } = await db.execute<{ origin: number; to: number[]; seconds: number[] }>(sql`
    with places as (${places})
    select origins.position as origin, json_agg(destinations.position) as "to", json_agg(seconds) as seconds
    from places as origins
    join road_legs on from_id = origins.id and seconds is not null
    join places as destinations on destinations.id = to_id
    group by origins.position`);
  const legsByOrigin = new Map(rows.map((row) => [row.origin, row]));
  return points.map(({ lat, lng }, position) => {
    const { to = [], seconds = [] } = legsByOrigin.get(position) ?? {};
    return { lat, lng, to: Int32Array.from(to), seconds: Int32Array.from(seconds) };
  });
}
