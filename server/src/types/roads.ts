import type { Point } from '@lawn/domain/types/address';

/** Seconds each way between a place and another. Null where there is no way through. */
export type RoundTrip = { there: number | null; back: number | null };

/** A drive along the streets. `line` is an encoded polyline, of precision 5. */
type Drive = { seconds: number; line: string };

/** Each call throws when the routing engine refuses it or cannot be reached. */
export type Roads = {
  /** For at most 99 others. Null if the place is off the map, and an entry is null if that other place is. */
  timesAround(place: Point, others: Point[]): Promise<(RoundTrip | null)[] | null>;
  /** Null if there is no way through, or either end is off the map. */
  drive(from: Point, to: Point): Promise<Drive | null>;
};

/** The streets that the OSRM stand-in drives along. */
export type RoadNetwork = {
  drive(from: Point, to: Point): { seconds: number; metres: number; line: Point[] } | null;
  nearestRoad(point: Point): { point: Point; metres: number };
};
