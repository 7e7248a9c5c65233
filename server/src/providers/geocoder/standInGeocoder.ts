import { createHash } from 'node:crypto';
import { capitalOf } from '@lawn/domain/services/stateCapitals';
import type { Geocoder } from '../../types/places.ts';

const spreadDegrees = 0.06;

/**
 * Makes up a pin near the state's capital, the same one each time. Like the real geocoder, it does not find an
 * address that has no house number.
 */
export const standInGeocoder: Geocoder = {
  async locate({ line1, postalCode, region }) {
    const capital = capitalOf(region);
    if (!capital || !/^\d/.test(line1)) return null;
    const hash = createHash('sha256').update(`${line1} ${postalCode}`.toLowerCase()).digest();
    const near = (degrees: number, byte: number) =>
      Number((degrees + (hash.readUInt16BE(byte) / 0xffff - 0.5) * spreadDegrees).toFixed(6));
    return { lat: near(capital.lat, 0), lng: near(capital.lng, 2) };
  },
};
