import { z } from 'zod';
import type { Geocoder } from '../../types/places.ts';

const replySchema = z.object({
  result: z.object({
    addressMatches: z.array(z.object({ coordinates: z.object({ x: z.number(), y: z.number() }) })),
  }),
});

/** The US Census Bureau's geocoder, which needs no key. The time-out ends before the app's own does. */
export function censusGeocoder({
  baseUrl = 'https://geocoding.geo.census.gov',
  timeoutMs = 7000,
}: { baseUrl?: string; timeoutMs?: number } = {}): Geocoder {
  return {
    async locate({ line1, city, region, postalCode }) {
      const query = new URLSearchParams({
        street: line1,
        city,
        state: region,
        zip: postalCode,
        benchmark: 'Public_AR_Current',
        format: 'json',
      });
      const response = await fetch(`${baseUrl}/geocoder/locations/address?${query}`, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = await response.text();
      // It refuses an address that it cannot read, and asking again would not help.
      if (response.status === 400) return null;
      if (!response.ok) throw new Error(`The Census geocoder answered ${response.status}`);
      const [match] = replySchema.parse(JSON.parse(body)).result.addressMatches;
      return match ? { lat: match.coordinates.y, lng: match.coordinates.x } : null;
    },
  };
}
