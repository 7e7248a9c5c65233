import type { Point } from '@lawn/domain/types/address';
import type { RoadTimes } from './problem.ts';

const earthRadiusKm = 6371;
const roadKmPerStraightKm = 1.3;
const speedKmh = 40;
const minutesPerRadian = (earthRadiusKm * roadKmPerStraightKm * 60) / speedKmh;

/** Leaving one side street and finding the next takes about this long, however short the leg. */
export const startAndStopMinutes = 1.5;
/** Allowed each way for a Mower whose base is not known. */
const unknownBaseMinutes = 15;

/** Minutes of driving from one place to another, by their positions in a list. */
export type Measure = (from: number, to: number) => number;

/** Driving estimated from the straight line. Null is a base that is not known. */
export function estimateAmong(places: (Point | null)[], addedMinutes: number): Measure {
  // As points on a sphere, a distance takes one square root and one arcsine.
  const xyz = new Float64Array(places.length * 3).fill(NaN);
  places.forEach((place, index) => {
    if (!place) return;
    const lat = (place.lat * Math.PI) / 180;
    const lng = (place.lng * Math.PI) / 180;
    xyz.set([Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)], index * 3);
  });

  return (from, to) => {
    const x = xyz[from * 3]! - xyz[to * 3]!;
    const y = xyz[from * 3 + 1]! - xyz[to * 3 + 1]!;
    const z = xyz[from * 3 + 2]! - xyz[to * 3 + 2]!;
    const halfChord = Math.sqrt(x * x + y * y + z * z) / 2;
    if (Number.isNaN(halfChord)) return from === to ? 0 : unknownBaseMinutes;
    return halfChord === 0 ? 0 : addedMinutes + 2 * Math.asin(Math.min(1, halfChord)) * minutesPerRadian;
  };
}

const keyOf = ({ lat, lng }: Point) => `${lat} ${lng}`;

/** Driving as the server counts it: a leg's time on the roads where that is known, and otherwise the estimate. */
export class Driving {
  private readonly roadTimes: RoadTimes;
  private readonly rowByPlace: Map<string, number>;
  private readonly minutesByRow: (Map<number, number> | undefined)[];

  constructor(roadTimes: RoadTimes = []) {
    this.roadTimes = roadTimes;
    this.rowByPlace = new Map(roadTimes.map((place, row) => [keyOf(place), row]));
    this.minutesByRow = Array.from({ length: roadTimes.length });
  }

  among(places: (Point | null)[]): Measure {
    const estimate = estimateAmong(places, startAndStopMinutes);
    if (this.roadTimes.length === 0) return estimate;
    const rows = Int32Array.from(places, (place) => (place && this.rowByPlace.get(keyOf(place))) ?? -1);
    return (from, to) => {
      const fromRow = rows[from]!;
      const toRow = rows[to]!;
      if (fromRow < 0 || toRow < 0 || fromRow === toRow) return estimate(from, to);
      return this.minutesFrom(fromRow).get(toRow) ?? estimate(from, to);
    };
  }

  /** The minutes to each stop in turn, and lastly back to the base. */
  legMinutes(base: Point | null, stops: Point[]) {
    return legsOfRound(this.among([base, ...stops]), stops.length);
  }

  /** From the base, through the stops in order, and back. */
  routeMinutes(base: Point | null, stops: Point[]) {
    return this.legMinutes(base, stops).reduce((sum, minutes) => sum + minutes, 0);
  }

  private minutesFrom(row: number) {
    let minutes = this.minutesByRow[row];
    if (!minutes) {
      const { to, seconds } = this.roadTimes[row]!;
      minutes = this.minutesByRow[row] = new Map();
      for (let leg = 0; leg < to.length; leg++) minutes.set(to[leg]!, seconds[leg]! / 60);
    }
    return minutes;
  }
}

/** The legs from place 0, through the places 1 to `stopCount`, and back. */
export const legsOfRound = (measure: Measure, stopCount: number) =>
  Array.from({ length: stopCount + 1 }, (_, from) => measure(from, from === stopCount ? 0 : from + 1));
