import type { TimeZones } from '../../types/places.ts';

const cachedAreas = 64;

/** Left to itself, geo-tz keeps every border that it has read. */
class BoundedCache extends Map<string, unknown> {
  override set(key: string, value: unknown) {
    if (this.size >= cachedAreas) this.clear();
    return super.set(key, value);
  }
}

async function loadFinder() {
  const { find, setCache } = await import('geo-tz');
  setCache({ store: new BoundedCache() });
  return find;
}

let finder: ReturnType<typeof loadFinder> | undefined;

/** Loaded on first use, since most processes never place a yard. */
export const geoTimeZones: TimeZones = {
  async at({ lat, lng }) {
    const find = await (finder ??= loadFinder());
    return find(lat, lng)[0] ?? 'Etc/GMT';
  },
};
