import type { Point } from '../types/address.ts';

/** Yards within a tenth of a degree, about seven miles, share one forecast. */
export const forecastCell = ({ lat, lng }: Point) => `${lat.toFixed(1)},${lng.toFixed(1)}`;
