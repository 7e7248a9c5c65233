import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';
import { auditEntries } from '../../../types/tables/http.ts';

const d = useDispatch();
const { t } = d;
const north = { lat: 30.35, lng: -97.75 };

test('a Mower is invited once, and changed one field at a time', async () => {
  const invitation = { name: ' José O’Neil ', email: 'Jose@Example.com', base: north };
  const key = { 'idempotency-key': 'invite José' };
  const mower = await ok(d.agent.post('/mowers', invitation, key));
  expect(mower).toMatchObject({
    name: 'José O’Neil',
    email: 'jose@example.com',
    status: 'invited',
    minutesPerDay: 480,
  });
  expect(await ok(d.agent.post('/mowers', invitation, key))).toEqual(mower);
  expect((await d.agent.post('/mowers', invitation)).status).toBe(409);
  await t.settle();
  expect(await d.mailTo(mower, /./)).toHaveLength(1);

  const path = `/mowers/${mower.id}`;
  expect(await ok(d.agent.patch(path, { payShareBasisPoints: 6500 }))).toEqual({
    ...mower,
    payShareBasisPoints: 6500,
  });
  const refused = await d.agent.patch(path, { weekdays: [], minutesPerDay: 2000 });
  expect(refused.body.error.fields).toEqual({
    weekdays: 'Pick at least one day',
    minutesPerDay: 'Enter 1 to 16 hours',
  });
  const entries = await t.deps.db.select().from(auditEntries).where(eq(auditEntries.subjectId, mower.id));
  expect(entries.map(({ action }) => action)).toEqual(['mower_invited', 'mower_changed']);
});

test("a sick Mower's jobs keep their promised day where someone has room, and the rest are told a new one", async () => {
  const sick = await t.aMower();
  const jobs = [await d.aJob(), await d.aJob(), await d.aJob()];
  for (const job of jobs) await d.assign(job, sick, t.day(1));
  await d.advanceTo(t.day(1), 7);
  const cover = await t.aMower({ base: north, minutesPerDay: 100 });
  await ok(sick.post(`/orders/${jobs[0].id}/start`, {}));

  await ok(d.agent.post(`/mowers/${sick.id}/time-off`, { firstDay: t.day(), lastDay: t.day(2) }));
  expect(await d.read(jobs[0])).toMatchObject({ mowerId: sick.id, status: 'in_progress' });
  const outcomes = [];
  for (const job of jobs.slice(1)) {
    const { mowerId, plannedDate, flags } = await d.read(job);
    expect({ mowerId, flags }).toEqual({ mowerId: cover.id, flags: [] });
    outcomes.push({
      isToday: plannedDate === t.day(),
      notices: (await d.mailTo(job.customer, /coming/)).length,
    });
  }
  expect(outcomes).toContainEqual({ isToday: true, notices: 1 });
  expect(outcomes).toContainEqual({ isToday: false, notices: 2 });
});

test('time off can be taken back, and must make sense', async () => {
  const near = await t.aMower();
  const far = await t.aMower({ base: north });
  const path = `/mowers/${near.id}/time-off`;
  const { timeOff } = await ok(d.agent.post(path, { firstDay: t.day(1), lastDay: t.day(5) }));
  const job = await d.aJob();
  expect(job.mowerId).toBe(far.id);
  await ok(d.agent.delete(`${path}/${timeOff[0].id}`));
  expect((await d.read(job)).mowerId).toBe(near.id);

  expect((await d.agent.post(path, { firstDay: t.day(2), lastDay: t.day(1) })).status).toBe(400);
  expect((await d.agent.post(path, { firstDay: t.day(-3), lastDay: t.day(-1) })).status).toBe(400);
  expect((await d.agent.delete(`${path}/${timeOff[0].id}`)).status).toBe(404);
});

test('a weekday that a Mower drops is cleared of jobs', async () => {
  const mower = await t.aMower();
  const job = await d.assign(await d.aJob(), mower, t.day(1));
  await ok(d.agent.patch(`/mowers/${mower.id}`, { weekdays: [3] }));
  expect(await d.read(job)).toMatchObject({ mowerId: mower.id, plannedDate: t.day(2) });
});

test('deactivation signs a Mower out and hands on their jobs, but leaves a started one to the office', async () => {
  const leaver = await t.aMower();
  const [started, waiting] = [await d.aJob(), await d.aJob()];
  const stayer = await t.aMower({ base: north });
  await ok(leaver.post(`/orders/${started.id}/start`, {}));

  expect((await ok(d.agent.post(`/mowers/${leaver.id}/deactivate`, {}))).status).toBe('deactivated');
  expect((await leaver.get('/route')).status).toBe(401);
  expect(await d.read(waiting)).toMatchObject({ mowerId: stayer.id, flags: [] });
  expect(await d.read(started)).toMatchObject({ mowerId: leaver.id, flags: ['no_mower'] });
  expect(await d.assign(started, stayer)).toMatchObject({
    mowerId: stayer.id,
    status: 'in_progress',
    flags: [],
  });

  await ok(d.agent.post(`/mowers/${leaver.id}/reactivate`, {}));
  expect((await leaver.get('/route')).status).toBe(401);
});
