import { decodeLine } from '@lawn/domain/services/lines';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { osrmRoads } from './osrmRoads.ts';
import { startOsrmStandIn } from './startOsrmStandIn.ts';
import { straightRoads } from '../../../test/straightRoads.ts';

const home = { lat: 30, lng: -97 };
const north = { lat: 30.01, lng: -97 };
const island = { lat: 30.02, lng: -97 };
const ocean = { lat: 20, lng: -97 };

const standIn = await startOsrmStandIn({
  nearestRoad: (point) => ({ point, metres: point.lat === ocean.lat ? 1_100_000 : 12 }),
  drive(from, to) {
    if (from.lat === island.lat || to.lat === island.lat) return null;
    return { ...straightRoads.drive(from, to), seconds: to.lat > from.lat ? 100.4 : 250 };
  },
});
const roads = osrmRoads({ url: `${standIn.url}/` });
beforeEach(() => standIn.setFault(null));
afterAll(() => standIn.stop());

test('times are given each way, and never for a place that is off the map or cut off', async () => {
  expect(await roads.timesAround(home, [north, island, ocean])).toEqual([
    { there: 100, back: 250 },
    { there: null, back: null },
    null,
  ]);
  expect(await roads.timesAround(ocean, [home])).toBeNull();
  expect(await roads.timesAround(ocean, [])).toBeNull();
  expect(await roads.timesAround(home, [])).toEqual([]);
});

test('a drive has its line, unless there is no way or an end is off the map', async () => {
  const drive = await roads.drive(north, home);
  expect([drive.seconds, decodeLine(drive.line)]).toEqual([250, [north, home]]);
  expect(await roads.drive(home, island)).toBeNull();
  expect(await roads.drive(home, ocean)).toBeNull();
});

test('a reply of OSRM 5.27 is read, to a request with longitude first', async () => {
  const waypoints = [{ distance: 17.583464499, name: 'Findley Avenue', location: [-83.008598, 40.015331] }];
  const routes = [{ geometry: 'ynfsFvrsyNrAU', legs: [], weight: 585.6, duration: 585.6, distance: 8354.7 }];
  using fetched = vi
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ code: 'Ok', routes, waypoints }));
  const drive = await roads.drive({ lat: 40.0153, lng: -83.0088 }, home);
  expect(fetched.mock.calls[0][0]).toContain('/route/v1/driving/-83.008800,40.015300;');
  expect(drive.seconds).toBe(586);
  expect(decodeLine(drive.line)[0]).toEqual({ lat: 40.01533, lng: -83.0086 });
});

test.each([
  ['refuse', 'OSRM answered 400 TooBig'],
  ['fail', 'OSRM answered 502'],
  ['cut', 'fetch failed'],
  ['hang', 'timeout'],
])('a server that is made to %s throws', async (fault, message) => {
  standIn.setFault(fault);
  const client = fault === 'hang' ? osrmRoads({ url: standIn.url, timeoutMs: 50 }) : roads;
  await expect(client.timesAround(home, [north])).rejects.toThrow(message);
  await expect(client.drive(home, north)).rejects.toThrow(message);
});
