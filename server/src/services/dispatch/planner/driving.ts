import type { Point } from '@lawn/domain/types/address';

const earthRadiusKm = 6371;
const roadKmPerStraightKm = 1.3;
const speedKmh = 40;
const minutesPerRadian = (earthRadiusKm * roadKmPerStraightKm * 60) / speedKmh;

/** Allowed each way for a Mower whose base is not known. */
const unknownBaseMinutes = 15;

/** Minutes of driving between any two of the places, by their index. Null is a base that is not known. */
export function drivingAmong(places: (Point | null)[]) {
  // As points on a sphere, a distance takes one square root and one arcsine.
  const xyz = new Float64Array(places.length * 3).fill(NaN);
  places.forEach((place, index) => {
    if (!place) return;
    const lat = (place.lat * Math.PI) / 180;
    const lng = (place.lng * Math.PI) / 180;
    xyz.set([Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)], index * 3);
  });

  return (from: number, to: number) => {
    const x = xyz[from * 3]! - xyz[to * 3]!;
    const y = xyz[from * 3 + 1]! - xyz[to * 3 + 1]!;
    const z = xyz[from * 3 + 2]! - xyz[to * 3 + 2]!;
    const halfChord = Math.sqrt(x * x + y * y + z * z) / 2;
    if (Number.isNaN(halfChord)) return from === to ? 0 : unknownBaseMinutes;
    return 2 * Math.asin(Math.min(1, halfChord)) * minutesPerRadian;
  };
}

/** From the base, through the stops in order, and back. */
export function routeDriveMinutes(base: Point | null, stops: Point[]) {
  const places = [base, ...stops];
  const between = drivingAmong(places);
  return places.reduce((minutes, _, index) => minutes + between(index, (index + 1) % places.length), 0);
}
