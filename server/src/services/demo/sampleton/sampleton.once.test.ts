import sharp from 'sharp';
import { expect, test } from 'vitest';
import { standInGeocoder } from '../../../providers/geocoder/standInGeocoder.ts';
import { demoMowerBase } from '../accounts.ts';
import { findHouse, geocoderOfSampleton, houseNear } from './addresses.ts';
import { buildingsAt } from './buildings.ts';
import { countyCells, districtAt, midstream } from './districts.ts';
import { drawTile } from './drawTile.ts';
import { driveInSampleton, nearestRoadInSampleton } from './driving.ts';
import { metresBetween, pointOf, spotOf, spotOnGrid } from './plane.ts';

const geocoder = geocoderOfSampleton(standInGeocoder);
const inTown = { city: 'Sampleton', region: 'TX', postalCode: '78700' };
const houseAt = (column, row) => houseNear(pointOf(spotOnGrid(column, row)));

test('no two streets share a name, and no two houses an address', () => {
  const names = countyCells.flatMap(({ column, row }) =>
    districtAt(column, row).streets.map(({ name }) => name),
  );
  expect(names.length).toBeGreaterThan(800);
  expect(new Set(names).size).toBe(names.length);
  const addresses = countyCells
    .filter(({ column, row }) => Math.abs(column) < 4 && Math.abs(row) < 4)
    .flatMap(({ column, row }) => buildingsAt(column, row).houses.map((it) => `${it.number} ${it.street}`));
  expect(new Set(addresses).size).toBe(addresses.length);
});

test('the geocoder finds a house however its address is typed, and puts any other address on a house', async () => {
  const { line1, ...pin } = findHouse('12 Bluestem Court');
  expect(line1).toBe('12 Bluestem Court');
  expect(await geocoder.locate({ ...inTown, line1: '12  bluestem ct.' })).toEqual(pin);
  expect(await geocoder.locate({ ...inTown, line1: '1745 Heron Rd' })).toEqual(demoMowerBase);
  expect(await geocoder.locate({ ...inTown, line1: 'Bluestem Court' })).toBeNull();

  const inOregon = await geocoder.locate({
    line1: '9 Oak St',
    city: 'Salem',
    region: 'OR',
    postalCode: '97301',
  });
  expect(inOregon.lat).toBeCloseTo(44.94, 1);
  expect(houseNear(inOregon)).toMatchObject(inOregon);
});

test('every street can be driven to, from junction to junction', () => {
  for (const { column, row } of countyCells) {
    const end = districtAt(column, row).streets.at(column)?.line.at(-1);
    if (!end) continue;
    const { line, metres } = driveInSampleton(demoMowerBase, pointOf(end));
    expect(line.at(-1)).toEqual(pointOf(end));
    expect(metres / (line.length - 1)).toBeLessThan(70);
  }
});

test.each([
  [-4.5, -2],
  [-0.9, -2],
  [0.9, 2],
  [4.5, 2],
])('from column %d, the far bank is reached by the bridge at column %d', (column, bridgeColumn) => {
  const [south, north] = [houseAt(column, 1.3), houseAt(column, -1.2)];
  const { line, metres } = driveInSampleton(south, north);
  const bridge = spotOnGrid(bridgeColumn, midstream(bridgeColumn));
  expect(Math.min(...line.map((point) => metresBetween(spotOf(point), bridge)))).toBeLessThan(40);
  expect(metres).toBeGreaterThan(1.2 * metresBetween(spotOf(south), spotOf(north)));
});

test('beyond the county, a drive goes straight', () => {
  const far = { lat: 31, lng: -97.74 };
  expect(driveInSampleton(demoMowerBase, far).line).toEqual([demoMowerBase, far]);
  expect(nearestRoadInSampleton(far).metres).toBe(0);
});

test.each([
  ['Sampleton', demoMowerBase],
  ['a field in Nebraska', { lat: 41.5, lng: -101.2 }],
])('%s has a picture from far and near, light and dark', async (_place, { lat, lng }) => {
  for (const zoom of [4, 11, 12, 13, 15, 16, 17, 18]) {
    const column = Math.floor((lng / 360 + 0.5) * 2 ** zoom);
    const row = Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** zoom);
    const theme = zoom % 2 ? 'dark' : 'light';
    const { channels } = await sharp(Buffer.from(drawTile(theme, zoom, column, row))).stats();
    expect(channels[1].stdev, `zoom ${zoom}`).toBeGreaterThan(0.5);
    expect(channels[1].mean < 128).toBe(theme === 'dark');
  }
});
