import type { Point } from '@lawn/domain/types/address';
import moment from 'moment-timezone';
import type { Deps } from '../../types/deps.ts';

const usZones = new Set(moment.tz.zonesForCountry('US'));

/** A pin with its time zone, or null outside the US. Zones follow the borders, so they tell that too. */
export async function placeAt({ timeZones }: Deps, { lat, lng }: Point) {
  const timeZone = await timeZones.at({ lat, lng });
  return usZones.has(timeZone) ? { lat, lng, timeZone, geocodeDueAt: null } : null;
}
