import { decodeLine } from '@lawn/domain/services/lines';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';
import { osrmRoads } from '../../../providers/osrm/osrmRoads.ts';
import { startOsrmStandIn } from '../../../providers/osrm/startOsrmStandIn.ts';
import { roadLegs, roadPlaces } from '../../../types/tables/roads.ts';
import { fetchTimes } from './fetchTimes.ts';

const d = useDispatch();
const { t } = d;

const base = { lat: 30.25, lng: -97.75 };
const [east, north] = [
  { lat: 30.25, lng: -97.74 },
  { lat: 30.26, lng: -97.75 },
];
const farOut = { lat: 30.3, lng: -97.7 };
const island = { lat: 30.24, lng: -97.76 };
const corner = { lat: 30.255, lng: -97.745 };

/** A one-way ring from the base to east to north: 4 minutes a leg with it, and 20 against it or off it. */
const ring = [base, east, north];
const placeOnRing = ({ lat, lng }) => ring.findIndex((each) => each.lat === lat && each.lng === lng);
const osrm = await startOsrmStandIn({
  nearestRoad: (point) => ({ point, metres: point.lat === farOut.lat ? 4000 : 10 }),
  drive(from, to) {
    if (from.lat === island.lat || to.lat === island.lat) return null;
    const isWithRing = placeOnRing(from) >= 0 && (placeOnRing(from) + 1) % 3 === placeOnRing(to);
    return { seconds: isWithRing ? 240 : 1200, metres: 1000, line: [from, corner, to] };
  },
});
afterAll(() => osrm.stop());
beforeEach(async () => {
  osrm.setFault(null);
  t.deps.roads = osrmRoads({ url: osrm.url });
  await t.deps.db.delete(roadPlaces);
});

async function aRoute(yards, day = t.day(2)) {
  const mower = await t.aMower({ base });
  const jobs = [];
  for (const yard of yards) jobs.push(await d.aJob({ yard }));
  for (const job of jobs) await d.assign(job, mower, day);
  await t.settle();
  const read = async () =>
    (await ok(d.agent.get(`/board?day=${day}`))).routes.find(({ mowerId }) => mowerId === mower.id);
  const order = (stops) =>
    d.agent.put(`/mowers/${mower.id}/stop-order/${day}`, { orderIds: stops.map(({ id }) => id) });
  return { mower, jobs, day, read, order };
}

const idsOf = (route) => route.stops.map(({ orderId }) => orderId);

test("slotting, the board and a Mower's route follow a one-way street, and outlast an outage", async () => {
  const { mower, jobs, day, read } = await aRoute([north, east]);
  const route = await read();
  expect(idsOf(route)).toEqual([jobs[1].id, jobs[0].id]);
  expect(route.driveMinutes).toBe(12);
  expect(decodeLine(route.line)).toEqual([base, corner, east, east, corner, north, north, corner, base]);
  expect(await ok(mower.get(`/route?day=${day}`))).toMatchObject({ driveMinutes: 12, line: route.line });

  osrm.setFault('fail');
  await t.deps.db.update(roadPlaces).set({ dueAt: t.deps.clock.now() });
  await d.replan();
  expect(await read()).toEqual(route);
});

test("move options count a route's work and its driving in order, without the job that moves", async () => {
  const { mower, jobs, day, read, order } = await aRoute([north, east]);
  const { availableMinutes, workMinutes } = await read();
  async function freeMinutesFor({ id }) {
    const { days, mowers } = await ok(d.agent.get(`/orders/${id}/move-options`));
    return mowers.find((each) => each.id === mower.id).freeMinutes[
      days.findIndex((each) => each.day === day)
    ];
  }
  expect(await freeMinutesFor(jobs[0])).toBe(availableMinutes - workMinutes / 2 - 24);
  const other = await d.assign(await d.aJob({ yard: corner }), mower, t.day(1));
  expect(await freeMinutesFor(other)).toBe(availableMinutes - workMinutes - 12);
  await ok(order(jobs));
  expect(await freeMinutesFor(other)).toBe(availableMinutes - workMinutes - 60);
});

test("a replan keeps an agent's order of stops, until it is left to planning again", async () => {
  const { mower, jobs, day, read, order } = await aRoute([north, east]);
  expect((await order([jobs[0]])).body.error.code).toBe('route_changed');
  expect((await order([jobs[0], jobs[0]])).body.error.code).toBe('route_changed');
  await ok(order(jobs));
  await d.replan();
  const kept = await read();
  expect([idsOf(kept), kept.driveMinutes]).toEqual([[jobs[0].id, jobs[1].id], 60]);

  await ok(d.agent.delete(`/mowers/${mower.id}/stop-order/${day}`));
  await t.settle();
  expect(await read()).toMatchObject({ driveMinutes: 12, stops: [{ orderPinned: false }, {}] });

  await ok(order(jobs));
  await d.assign(jobs[0], mower, t.day(1));
  const moved = (await ok(d.agent.get(`/board?day=${t.day(1)}`))).routes.flatMap(({ stops }) => stops);
  expect(moved).toMatchObject([{ orderId: jobs[0].id, orderPinned: false }]);
});

test('on the day she learns the stops ahead and then the minutes, and reports count the drive as driven', async () => {
  const { mower, jobs, order } = await aRoute([north, east], t.day());
  await ok(order(jobs));
  const [first, second] = jobs;
  const arrival = (job) => ok(job.customer.get(`/orders/${job.id}/arrival`));
  expect(await arrival(second)).toEqual({ stopsAhead: 1, minutesAway: null });
  expect((await first.customer.get(`/orders/${second.id}/arrival`)).status).toBe(404);

  await t.finish(mower, first.id);
  await t.settle();
  expect(await arrival(second)).toEqual({ stopsAhead: 0, minutesAway: null });
  expect(decodeLine((await ok(mower.get('/route'))).line)).toEqual([east, corner, base]);

  await ok(mower.post(`/orders/${second.id}/on-my-way`, {}));
  await t.settle();
  const sent = await ok(t.anonymous.get(`/demo/outbox?email=${second.customer.email}`));
  expect(sent.items[0].text).toContain('Morgan is about 20 minutes away.');
  await t.advanceHours(0.1);
  expect((await arrival(second)).minutesAway).toBe(15);

  await t.finish(mower, second.id);
  const report = await ok(d.agent.get(`/reports?from=${t.day()}&to=${t.day()}`));
  expect(report.totals.driveSeconds).toBe(3600);
});

test('a yard off the map, or cut off, gets the estimate and is shown until its pin moves', async () => {
  const { jobs, read } = await aRoute([farOut, island, east]);
  const { count, places } = await ok(d.agent.get('/office/off-road'));
  expect(count).toBe(2);
  expect(Object.fromEntries(places.map(({ yardId, problem }) => [yardId, problem]))).toEqual({
    [jobs[0].yardId]: 'off_map',
    [jobs[1].yardId]: 'cut_off',
  });
  // Three legs are estimated, and the fourth is on the ring. Any answer from the nearest road would be 20 minutes.
  expect((await read()).driveMinutes).toBe(41);

  await ok(d.agent.post(`/orders/${jobs[0].id}/cancel`, {}));
  await ok(jobs[0].customer.patch(`/yards/${jobs[0].yardId}`, north));
  expect((await ok(d.agent.get('/office/off-road'))).places).toMatchObject([{ problem: 'cut_off' }]);
});

test('while OSRM is down jobs are planned by the estimate, and its times come once it is back', async () => {
  osrm.setFault('cut');
  const { read } = await aRoute([east]);
  expect(await read()).toMatchObject({ driveMinutes: 7, line: null });
  osrm.setFault(null);
  await t.advanceHours(0.1);
  expect(await read()).toMatchObject({ driveMinutes: 24, line: expect.any(String) });
});

test("a deleted account's times go, also those of a pin that it had moved", async () => {
  const { jobs } = await aRoute([east, north]);
  const [{ customer, id, yardId }] = jobs;
  await ok(customer.post(`/orders/${id}/cancel`, {}));
  await ok(customer.patch(`/yards/${yardId}`, corner));
  const again = await customer.book();
  await t.settle();
  expect(await t.deps.db.$count(roadPlaces)).toBe(4);
  await ok(customer.post(`/orders/${again.id}/cancel`, {}));
  await t.settle();
  await ok(customer.delete('/me'));
  const left = await t.deps.db.select().from(roadPlaces).orderBy(roadPlaces.lat);
  expect(left).toMatchObject([base, north]);
  expect(await t.deps.db.$count(roadLegs)).toBe(2);
});

test('only the times to near neighbours are kept', async () => {
  const { db, clock } = t.deps;
  const now = clock.now();
  const place = { lng: -97, ownerId: d.agent.id, isBase: false, wantedAt: now, dueAt: now };
  await db
    .insert(roadPlaces)
    .values(Array.from({ length: 120 }, (_, n) => ({ ...place, lat: 31 + n / 1000 })));
  while ((await fetchTimes(t.deps)) > 0);
  const legCount = await db.$count(roadLegs);
  expect(legCount).toBeGreaterThanOrEqual(120 * 40);
  expect(legCount).toBeLessThan(120 * 50);
});
