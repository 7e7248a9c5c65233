import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';

const d = useDispatch();
const { t } = d;

test("a Mower's route is in driving order, and a finished stop loses its address", async () => {
  const mower = await t.aMower({ base: { lat: 30.2, lng: -97.75 } });
  const stranger = await t.aMower({ base: { lat: 31, lng: -97.75 } });
  const corners = [
    { lat: 30.2, lng: -97.7, gateNotes: 'Code 4411' },
    { lat: 30.25, lng: -97.75, gateNotes: 'Code 4411' },
    { lat: 30.25, lng: -97.7, gateNotes: 'Code 4411' },
  ];
  const jobs = [];
  for (const yard of corners) jobs.push(await d.assign(await d.aJob({ yard }), mower, t.day(1)));
  expect(await ok(mower.get('/route'))).toMatchObject({ day: t.day(), nextDay: t.day(1), stops: [] });

  await d.advanceTo(t.day(1), 8);
  const route = await ok(mower.get('/route'));
  expect(route).toMatchObject({ driveMinutes: 46, workMinutes: 120, nextDay: null });
  expect(route.stops[1].id).toBe(jobs[2].id);
  expect((await ok(stranger.get('/route'))).stops).toEqual([]);

  await t.finish(mower, route.stops[0].id);
  const later = await ok(mower.get('/route'));
  expect(later).toMatchObject({
    driveMinutes: 46,
    stops: route.stops.slice(1),
    finished: [{ address: null }],
  });
  expect(JSON.stringify(later.finished)).not.toMatch(/4411|Alder/);

  const board = await ok(d.agent.get('/board'));
  expect(board.week[0]).toMatchObject({ day: t.day(), jobCount: 3 });
  const early = await d.assign(await d.aJob(), stranger, t.day(2));
  await ok(stranger.post(`/orders/${early.id}/start`, {}));
  const { week } = await ok(d.agent.get(`/board?day=${t.day(1)}`));
  expect(week.slice(0, 3).map(({ jobCount }) => jobCount)).toEqual([4, 0, 0]);
  expect(board.routes.find(({ mowerId }) => mowerId === mower.id)).toMatchObject({
    availableMinutes: 480,
    driveMinutes: 46,
    stops: [{ status: 'completed' }, { status: 'scheduled' }, { status: 'scheduled' }],
  });
});

test('raining out a day does what its preview said, and tells each customer once', async () => {
  const mower = await t.aMower();
  const day = t.day(1);
  const first = await d.aJob({ by: 2 });
  const second = await first.customer.book();
  const spared = await d.assign(await d.aJob(), mower, t.day(3));
  for (const job of [first, second]) await d.assign(job, mower, day);

  const preview = await ok(d.agent.get(`/rain-outs/${day}`));
  expect(preview).toMatchObject({
    customerCount: 1,
    jobs: [{ newServiceByDate: t.day(3) }, { newServiceByDate: t.day(4) }],
  });
  expect((await d.read(first)).status).toBe('scheduled');

  const key = { 'idempotency-key': randomUUID() };
  expect(await ok(d.agent.post(`/rain-outs/${day}`, { note: 'Storms' }, key))).toEqual(preview);
  await ok(d.agent.post(`/rain-outs/${day}`, { note: 'Storms' }, key));
  const delayed = { status: 'rescheduled', rescheduleCount: 1, weatherNote: 'Storms', plannedDate: t.day(2) };
  expect(await d.read(first)).toMatchObject({ ...delayed, serviceByDate: t.day(3) });
  expect(await d.read(second)).toMatchObject({ ...delayed, serviceByDate: t.day(4) });
  expect((await d.read(spared)).status).toBe('scheduled');
  expect(await d.mailTo(first.customer, /weather/i)).toHaveLength(1);
  expect((await ok(d.agent.get(`/board?day=${day}`))).rainedOut).toBe(true);
  const board = await ok(d.agent.get('/board'));
  const options = await ok(d.agent.get(`/orders/${first.id}/move-options`));
  expect(board.rainedOut).toBe(false);
  for (const days of [board.week, options.days])
    expect(days.filter(({ rainedOut }) => rainedOut)).toMatchObject([{ day }]);

  await ok(d.agent.delete(`/rain-outs/${day}`));
  expect((await d.read(first)).plannedDate).toBe(day);
  expect((await d.agent.post(`/rain-outs/${t.day(-1)}`, {})).status).toBe(400);
  await ok(d.agent.post(`/orders/${second.id}/cancel`, {}));
});

test("only agents reach the office's dispatch routes, and only Mowers have a route", async () => {
  const id = randomUUID();
  const officeRoutes = [
    ['get', '/board'],
    ['get', '/replan'],
    ['post', '/replan'],
    ['get', `/orders/${id}/move-options`],
    ['post', `/orders/${id}/assign`],
    ...['get', 'post', 'delete'].map((method) => [method, `/rain-outs/${t.day()}`]),
    ['get', '/mowers'],
    ['post', '/mowers'],
    ['get', `/mowers/${id}`],
    ['patch', `/mowers/${id}`],
    ...['invite', 'deactivate', 'reactivate', 'time-off'].map((action) => [
      'post',
      `/mowers/${id}/${action}`,
    ]),
    ['delete', `/mowers/${id}/time-off/${id}`],
  ];
  const [mower, homeowner] = [await t.aMower(), await t.aHomeowner()];
  for (const [method, path] of officeRoutes) {
    const replies = await Promise.all([t.anonymous, mower, homeowner].map((caller) => caller[method](path)));
    expect(
      replies.map(({ status }) => status),
      path,
    ).toEqual([401, 403, 403]);
  }
  expect((await homeowner.get('/route')).status).toBe(403);
  expect((await mower.get('/route?day=tomorrow')).status).toBe(400);
});
