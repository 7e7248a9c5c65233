import polyline from 'google-polyline';
import type { Point } from '../types/address.ts';

/** As an encoded polyline, which is a tenth the size of the points in JSON. */
export const encodeLine = (points: Point[]) => polyline.encode(points.map(({ lat, lng }) => [lat, lng]));

export const decodeLine = (line: string): Point[] =>
  polyline.decode(line).map(([lat, lng]) => ({ lat, lng }));
