import type { Point } from '@lawn/domain/types/address';

/** A centre, and the degrees of latitude and longitude that must show around it. */
export type MapView = Point & { latSpan: number; lngSpan: number };

const wholeCountry: MapView = { lat: 38.5, lng: -96.5, latSpan: 25, lngSpan: 58 };
const fewHouses = 0.0015;
const town = 0.06;

const around = (point: Point, span: number): MapView => ({
  lat: point.lat,
  lng: point.lng,
  latSpan: span,
  lngSpan: span,
});

/** The view that holds all the points, with no margin. */
export function viewOf(points: Point[], near?: Point | null): MapView {
  if (points.length === 0) return near ? around(near, town) : wholeCountry;
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latSpan: Math.max(north - south, fewHouses),
    lngSpan: Math.max(east - west, fewHouses),
  };
}
