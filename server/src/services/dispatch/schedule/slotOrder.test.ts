import { weekdayOf } from '@lawn/domain/services/days';
import { expect, test } from 'vitest';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';

const d = useDispatch();
const { t } = d;
const north = { lat: 30.45, lng: -97.75 };
const dallas = { lat: 32.78, lng: -96.8 };

test('a new order goes to the nearer Mower, and its neighbour joins it on the same day', async () => {
  await t.aMower();
  const northern = await t.aMower({ base: north }, { name: 'Noor Haddad' });
  const first = await d.aJob({ yard: { lat: 30.48, lng: -97.7 }, by: 4 });
  expect(first).toMatchObject({ mowerId: northern.id, mowerFirstName: 'Noor', flags: [] });
  expect(first.plannedDate >= t.day(1) && first.plannedDate <= t.day(4)).toBe(true);
  const second = await d.aJob({ yard: { lat: 30.481, lng: -97.7 }, by: 5 });
  expect(second).toMatchObject({ mowerId: northern.id, plannedDate: first.plannedDate });
});

test("the day keeps to the Mower's weekdays, the yard's, and the last week before the date", async () => {
  await t.aMower({ weekdays: [2, 4] });
  const job = await d.aJob({ yard: { avoidWeekdays: [4] }, by: 18 });
  expect(job.plannedDate).toBe(t.day(15));
  expect(weekdayOf(job.plannedDate)).toBe(2);
});

test('a Mower with no base still gets work', async () => {
  const mower = await t.aMower({ base: null });
  expect(await d.aJob({ yard: dallas })).toMatchObject({ mowerId: mower.id, flags: [] });
});

test('orders slotted at the same moment do not overfill a day', async () => {
  await t.aMower({ minutesPerDay: 100 });
  const jobs = await Promise.all([1, 2, 3, 4].map(() => d.aJob({ by: 2 })));
  const days = (await Promise.all(jobs.map(d.read))).map((job) => job.plannedDate);
  expect(days.sort()).toEqual([t.day(1), t.day(1), t.day(2), t.day(2)]);
});

test('a job that fits nowhere is flagged with the nearest Mower, until someone has room', async () => {
  await t.aMower();
  const nearest = await t.aMower({ base: north });
  const job = await d.aJob({ yard: dallas });
  expect(job).toMatchObject({ mowerId: nearest.id, flags: ['no_fit'] });
  expect(job.plannedDate >= t.day(1) && job.plannedDate <= t.day(3)).toBe(true);

  const local = await ok(d.agent.post('/mowers', { name: 'Dee', email: 'dee@example.com', base: dallas }));
  expect(await d.read(job)).toMatchObject({ mowerId: local.id, flags: [] });
});

test('with no Mower a job is flagged, and assigned when there is one', async () => {
  const job = await d.aJob();
  expect(job).toMatchObject({ mowerId: null, plannedDate: null, flags: ['no_mower'] });
  expect((await ok(d.agent.get('/board'))).unassigned).toMatchObject([{ orderId: job.id }]);
  const mower = await t.aMower();
  expect(await d.read(job)).toMatchObject({ mowerId: mower.id, flags: [] });
});

test("the demo's Mower gets every new order, and keeps it through a replan and a delay", async () => {
  await t.aMower();
  const sole = await t.aMower({ base: north });
  t.deps.takesNewOrders = ({ email }) => email === sole.email;
  const job = await d.aJob();
  await d.replan();
  await ok(sole.post(`/orders/${job.id}/weather-delay`, {}));
  expect(await d.read(job)).toMatchObject({ mowerId: sole.id, status: 'rescheduled' });
});

test('a delayed job is planned as soon as possible after the day it had', async () => {
  const mower = await t.aMower();
  await d.assign(await d.aJob({ by: 5 }), mower, t.day(4));
  const job = await d.assign(await d.aJob({ by: 5 }), mower, t.day(1));
  await ok(mower.post(`/orders/${job.id}/weather-delay`, {}));
  expect((await d.read(job)).plannedDate).toBe(t.day(2));
});

test('an agent moves a job to a Mower and a day, which a replan leaves alone', async () => {
  await t.aMower();
  const far = await t.aMower({ base: north, weekdays: [1, 2, 3] });
  const job = await d.aJob({ by: 4 });
  const options = await ok(d.agent.get(`/orders/${job.id}/move-options`));
  expect(options.days.map(({ day }) => day)).toEqual([0, 1, 2, 3, 4].map(t.day));
  expect(options.mowers.find(({ id }) => id === far.id).freeMinutes).toEqual([480, 480, 480, null, null]);

  const moved = await d.assign(job, far);
  expect(moved.mowerId).toBe(far.id);
  expect([t.day(1), t.day(2)]).toContain(moved.plannedDate);
  await d.assign(job, far, t.day(4));
  await d.replan();
  expect(await d.read(job)).toMatchObject({ mowerId: far.id, plannedDate: t.day(4), flags: [] });
});

test('an assignment that cannot be is refused, and changes nothing', async () => {
  const mower = await t.aMower();
  const gone = await t.aMower({ base: north });
  await ok(d.agent.post(`/mowers/${gone.id}/deactivate`, {}));
  await ok(d.agent.post(`/mowers/${mower.id}/time-off`, { firstDay: t.day(1), lastDay: t.day(1) }));
  const job = await d.aJob();
  const tryTo = async (body, by = d.agent) => {
    const reply = await by.post(`/orders/${job.id}/assign`, body);
    return `${reply.status} ${reply.body.error.code}`;
  };
  expect(await tryTo({ mowerId: gone.id })).toBe('409 mower_deactivated');
  expect(await tryTo({ mowerId: d.agent.id })).toBe('404 not_found');
  expect(await tryTo({ mowerId: mower.id, plannedDate: t.day(1) })).toBe('409 mower_is_away');
  expect(await tryTo({ mowerId: mower.id, plannedDate: t.day(4) })).toBe('400 date_outside_window');
  expect(await tryTo({ mowerId: mower.id, plannedDate: t.day(-1) })).toBe('400 date_outside_window');
  expect(await tryTo({ mowerId: mower.id }, mower)).toBe('403 wrong_role');
  expect(await d.read(job)).toMatchObject({ mowerId: mower.id, plannedDate: job.plannedDate });
  await t.finish(mower, job.id);
  expect(await tryTo({ mowerId: mower.id })).toBe('409 not_allowed_now');
});

test('the customer is told once on the evening before, and at once if that day then changes', async () => {
  const mower = await t.aMower({ weekdays: [2, 3] });
  const job = await d.aJob({ yard: { avoidWeekdays: [3] } });
  await d.advanceTo(t.day(), 17);
  expect(await d.mailTo(job.customer, /coming/)).toEqual([]);
  await d.advanceTo(t.day(), 19);
  await d.advanceTo(t.day(), 21);
  expect(await d.mailTo(job.customer, /coming/)).toEqual([expect.stringContaining('Tuesday')]);

  await t.aMower({ base: { lat: job.yard.lat, lng: job.yard.lng } });
  await d.replan();
  expect(await d.read(job)).toMatchObject({ mowerId: mower.id, plannedDate: t.day(1) });

  await d.assign(job, mower, t.day(2));
  await t.settle();
  expect((await d.mailTo(job.customer, /coming/)).at(-1)).toContain('Wednesday');
});

test('a job that missed its day is at risk before it is late, and stays on the route', async () => {
  const mower = await t.aMower();
  const job = await d.assign(await d.aJob(), mower, t.day(1));
  await d.advanceTo(t.day(2), 8);
  expect((await d.read(job)).flags).toEqual(['at_risk']);
  expect((await ok(mower.get('/route'))).stops).toMatchObject([{ id: job.id }]);
  await d.advanceTo(t.day(2), 8);
  expect((await d.read(job)).flags).toEqual(['overdue']);
});
