import { once } from 'node:events';
import { createServer } from 'node:http';
import { stateNames } from '@lawn/domain/types/address';
import moment from 'moment-timezone';
import { describe, expect, it, onTestFinished } from 'vitest';
import { censusGeocoder } from './censusGeocoder.ts';
import { geoTimeZones } from './geoTimeZones.ts';
import { standInGeocoder } from './standInGeocoder.ts';

const address = {
  line1: '418 A & B Lane #2',
  line2: null,
  city: 'Austin',
  region: 'TX',
  postalCode: '78704',
};

async function censusThat(answer, timeoutMs = 5000) {
  const asked = [];
  const server = createServer((request, response) => {
    asked.push(new URL(request.url, 'http://127.0.0.1'));
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return {
    asked,
    geocoder: censusGeocoder({ baseUrl: `http://127.0.0.1:${server.address().port}`, timeoutMs }),
  };
}

const matches = (addressMatches) => (response) =>
  response.end(JSON.stringify({ result: { input: {}, addressMatches } }));

describe('the Census geocoder', () => {
  it('sends the address intact and reads x as the longitude', async () => {
    const { asked, geocoder } = await censusThat(matches([{ coordinates: { x: -97.76, y: 30.24 } }]));
    expect(await geocoder.locate(address)).toEqual({ lat: 30.24, lng: -97.76 });
    expect(asked[0].pathname).toBe('/geocoder/locations/address');
    expect(Object.fromEntries(asked[0].searchParams)).toEqual({
      street: '418 A & B Lane #2',
      city: 'Austin',
      state: 'TX',
      zip: '78704',
      benchmark: 'Public_AR_Current',
      format: 'json',
    });
  });

  it.each([
    ['has no match', matches([])],
    ['is refused', (response) => response.writeHead(400).end('{"errors":["Bad street"],"status":"400"}')],
  ])('finds nothing for an address that %s', async (_, answer) => {
    const { geocoder } = await censusThat(answer);
    expect(await geocoder.locate(address)).toBeNull();
  });

  it.each([
    ['an outage', (response) => response.writeHead(503).end(), /503/],
    ['a page in place of JSON', (response) => response.end('<html>Request rejected</html>'), /JSON/],
    ['silence', () => {}, /timeout/, 50],
  ])('throws on %s, so that it is asked again', async (_, answer, message, timeoutMs) => {
    const { geocoder } = await censusThat(answer, timeoutMs);
    await expect(geocoder.locate(address)).rejects.toThrow(message);
  });
});

describe('the stand-in', () => {
  it('puts an address of every state in a US time zone', async () => {
    for (const region of Object.keys(stateNames)) {
      const pin = await standInGeocoder.locate({ ...address, region });
      expect(moment.tz.zonesForCountry('US'), region).toContain(await geoTimeZones.at(pin));
    }
  });

  it('does not find an address with no house number', async () => {
    expect(await standInGeocoder.locate({ ...address, line1: 'The old mill' })).toBeNull();
  });
});

it.each([
  [35.109183, -114.598155, 'America/Phoenix'],
  [45.184, -67.2767, 'America/New_York'],
  [21.3069, -157.8583, 'Pacific/Honolulu'],
])('a pin at %f, %f is in %s', async (lat, lng, zone) => {
  expect(await geoTimeZones.at({ lat, lng })).toBe(zone);
});
