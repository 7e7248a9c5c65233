import type { Deps } from '../../types/deps.ts';
import { halfAPin, pinOutsideUs } from './failures.ts';
import { placeAt } from './placeAt.ts';

/** What to store for a pin that someone gave. With no pin, the geocoder is to look for one. */
export async function pinColumns(deps: Deps, { lat, lng }: { lat?: number | null; lng?: number | null }) {
  if (lat == null && lng == null) return { geocodeDueAt: deps.clock.now() };
  if (lat == null || lng == null) throw halfAPin();
  const place = await placeAt(deps, { lat, lng });
  if (!place) throw pinOutsideUs();
  return place;
}
