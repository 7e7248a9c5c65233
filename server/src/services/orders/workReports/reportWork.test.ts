import { eq, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { aPhoto } from '../../../../test/demoJourney.ts';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';
import { migrationsFolder } from '../../../providers/database/migrationsFolder.ts';
import { orders } from '../../../types/tables/orders.ts';
import { formerMowers, workReports } from '../../../types/tables/workReports.ts';

const d = useDispatch();
const { t } = d;
let mower;
beforeEach(async () => {
  mower = await t.aMower();
});

const edging = { undone: [{ serviceCode: 'edge', reason: 'Car on the drive' }] };
const now = () => t.deps.clock.now().toISOString();
const minutesSince = (at) => Math.round((Date.parse(now()) - new Date(at).getTime()) / 60_000);
const post = (by, job, action, body = {}) => ok(by.post(`/orders/${job.id}/${action}`, body));
const report = (job, body, headers?) =>
  mower.post(`/orders/${job.id}/work-reports`, { rescheduleCount: job.rescheduleCount, ...body }, headers);
const doneAt = ({ serviceByDate, plannedDate }, at) => ({ done: { at, serviceByDate, plannedDate } });
const upload = async (job, by = mower) =>
  (await by.post(`/orders/${job.id}/photos?kind=after`, await aPhoto(), { 'content-type': 'image/jpeg' }))
    .status;
const earningsOn = async (day) => (await ok(mower.get(`/earnings/${day}`))).entries;
const rowOf = async (job) => (await t.deps.db.select().from(orders).where(eq(orders.id, job.id)))[0];

describe('after the office completed the job', () => {
  it.each(['work-reports', 'complete'])(
    'takes a late untick and note by %s, and flags the refund',
    async (path) => {
      const job = await d.aJob();
      await t.finish(d.agent, job.id, { note: 'By phone' });
      const late = { ...edging, note: 'Watered the roses', gateClosed: true, rescheduleCount: 0 };
      await post(mower, job, path, late);
      await post(mower, job, path, late);

      expect(await d.read(job)).toMatchObject({
        completionNote: 'By phone\nWatered the roses',
        gateClosed: true,
        undoneLater: ['edge'],
        flags: ['late_untick'],
        impliedRefundCents: 1082,
        workReports: [{ outcome: 'added', ...edging }],
      });
      expect(await earningsOn(t.day())).toMatchObject([{ services: ['mow'], amountCents: 2100 }]);
      expect((await ok(mower.get('/route'))).finished).toMatchObject([{ services: ['mow'] }]);
      expect(await t.deps.db.select().from(workReports).where(eq(workReports.orderId, job.id))).toMatchObject(
        [{ payChangeCents: -700 }],
      );
      expect((await ok(job.customer.get(`/orders/${job.id}`))).workReports).toEqual([]);

      const refund = (amountCents) => post(d.agent, job, 'refunds', { amountCents, reason: 'No edging' });
      expect(await refund(82)).toMatchObject({ flags: ['late_untick'], impliedRefundCents: 1000 });
      expect(await refund(1000)).toMatchObject({ flags: [], impliedRefundCents: 0 });
    },
  );

  it('counts the time at which it was really done', async () => {
    const job = await d.aJob();
    await t.advanceHours(1);
    const at = now();
    await t.advanceHours(20);
    const { completedAt } = await t.finish(d.agent, job.id);
    await ok(report(job, doneAt(job, at)));

    expect(await rowOf(job)).toMatchObject({
      completedAt: new Date(at),
      completionLearnedAt: new Date(completedAt),
    });
  });

  it('refunds nothing for what the office had unticked too, or for the ticks of an earlier visit', async () => {
    const [agreed, delayed] = [await d.aJob(), await d.aJob()];
    await t.finish(d.agent, agreed.id, edging);
    await post(d.agent, delayed, 'weather-delay');
    await t.finish(d.agent, delayed.id);
    for (const job of [agreed, delayed]) {
      await ok(report(job, edging));
      expect(await d.read(job)).toMatchObject({ flags: [], impliedRefundCents: 0 });
    }
    expect((await earningsOn(t.day())).map(({ services }) => services).sort()).toEqual([
      ['mow'],
      ['mow', 'edge'],
    ]);
  });
});

describe('once the job has passed on', () => {
  it("takes its former Mower's note and photos, and shows them nothing", async () => {
    const job = await d.aJob();
    await post(mower, job, 'start');
    await post(d.agent, job, 'weather-delay');
    const [next, stranger] = [await t.aMower(), await t.aMower()];
    await d.assign(job, next);

    expect(await ok(report(job, { note: 'Front is cut' }))).toEqual({ outcome: 'added' });
    expect(await upload(job)).toBe(201);
    const seen = await ok(job.customer.get(`/orders/${job.id}`));
    expect(seen.events.at(-1)).toMatchObject({ action: 'note', reason: 'Front is cut', to: 'rescheduled' });
    expect(seen.photos).toHaveLength(1);

    expect((await mower.get(`/orders/${job.id}`)).status).toBe(404);
    expect(await upload(job, stranger)).toBe(404);
    expect((await stranger.post(`/orders/${job.id}/work-reports`, { rescheduleCount: 0 })).status).toBe(404);
  });

  it('knows the former Mower of a job that passed on under 1.0.0', async () => {
    const job = await d.aJob();
    await post(mower, job, 'weather-delay', { note: 'Too wet' });
    await d.assign(job, await t.aMower());
    await t.deps.db.delete(formerMowers);
    expect(await upload(job)).toBe(404);

    const statements = readMigrationFiles({ migrationsFolder }).flatMap((migration) => migration.sql);
    await t.deps.db.execute(
      sql.raw(statements.find((text) => /former_mowers[^;]+FROM status_events/.test(text))),
    );
    expect(await upload(job)).toBe(201);
  });

  it('does not repeat the note of a delay whose reply was lost', async () => {
    const job = await d.aJob();
    await post(mower, job, 'weather-delay', { note: 'Too wet' });
    await ok(report(job, { note: 'Too wet' }));
    expect((await d.read(job)).events.filter(({ reason }) => reason)).toHaveLength(1);
  });

  it('erases what was reported with the account, and takes no more', async () => {
    const job = await d.aJob();
    await post(job.customer, job, 'cancel');
    await ok(report(job, { ...edging, note: 'Key under the mat' }));
    await t.settle();
    await ok(job.customer.delete('/me'));

    expect((await report(job, { note: 'Key under the mat' })).status).toBe(404);
    expect(JSON.stringify(await d.read(job))).not.toMatch(/under the mat|on the drive/);
  });
});

describe('a stop marked done with no signal', () => {
  it('is charged once, and counts on its own day for pay and punctuality', async () => {
    const job = await d.aJob();
    const dueDay = job.serviceByDate;
    await d.advanceTo(dueDay, 14);
    const marked = { ...doneAt(await d.read(job), now()), ...edging };
    await t.advanceHours(20);
    const key = { 'idempotency-key': randomUUID() };
    const replies = [await ok(report(job, marked, key)), await ok(report(job, marked, key))];
    expect(replies).toEqual([{ outcome: 'completed' }, { outcome: 'completed' }]);

    expect(await d.read(job)).toMatchObject({ status: 'completed', completedAt: marked.done.at, flags: [] });
    expect(minutesSince((await rowOf(job)).completionLearnedAt)).toBe(0);
    expect(await t.ledger(job.id)).toEqual(['sale submitted_for_settlement 3248']);
    expect(await earningsOn(dueDay)).toMatchObject([{ day: dueDay, amountCents: 2100, services: ['mow'] }]);
    const { mowers } = await ok(d.agent.get(`/reports?from=${dueDay}&to=${dueDay}`));
    expect(mowers.find(({ mowerId }) => mowerId === mower.id)).toMatchObject({ jobs: 1, onTimeJobs: 1 });
    expect(await d.mailTo(job.customer, /start/i)).toEqual([]);
  });

  it.each([
    ['in the future', 1, 5],
    ['before the booking', 1, -3],
    ['over three days old', 75, -73],
  ])('counts from its arrival when its time is %s', async (_, hoursLater, hoursFromThen) => {
    const job = await d.aJob({ by: 9 });
    await t.advanceHours(hoursLater);
    await ok(report(job, doneAt(job, new Date(Date.parse(now()) + hoursFromThen * 3_600_000).toISOString())));
    expect(minutesSince((await d.read(job)).completedAt)).toBe(0);
  });

  it('counts though the card was declined meanwhile, which the phone never heard', async () => {
    const job = await d.aJob();
    const payBy = new Date(Date.parse(now()) + 3_600_000);
    await t.deps.db.update(orders).set({ payBy }).where(eq(orders.id, job.id));
    expect(await ok(report(job, doneAt(job, now())))).toEqual({ outcome: 'completed' });
    await t.advanceHours(2);
    expect(await d.read(job)).toMatchObject({
      status: 'completed',
      mowerId: mower.id,
      payBy: null,
      flags: [],
    });
  });

  it('goes to the office, with its photos, if it was cancelled meanwhile', async () => {
    const job = await d.aJob();
    await post(job.customer, job, 'cancel');
    expect(await ok(report(job, doneAt(job, now())))).toEqual({ outcome: 'with_office' });
    expect(await upload(job)).toBe(201);

    const {
      workReports: [kept],
      ...order
    } = await d.read(job);
    expect(order).toMatchObject({ status: 'cancelled', flags: ['work_reported'] });
    expect((await d.agent.post(`/orders/${job.id}/accept-work`, { reportId: kept.id })).status).toBe(409);
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330']);
  });

  it.each([
    ['delayed', (job) => post(d.agent, job, 'weather-delay')],
    ['given a new date', (job) => post(job.customer, job, 'reschedule', { serviceByDate: t.day(9) })],
    ['moved to another day', (job) => d.assign(job, mower, t.day())],
    ['given to another Mower', async (job) => d.assign(job, await t.aMower())],
  ])('goes to the office if it was %s, and an agent can count it', async (_, move) => {
    const job = await d.aJob();
    const marked = { ...doneAt(job, now()), ...edging };
    await move(job);
    await t.advanceHours(2);
    expect(await ok(report(job, marked))).toEqual({ outcome: 'with_office' });
    const {
      workReports: [kept],
      flags,
    } = await d.read(job);
    expect(flags).toContain('work_reported');
    expect(await t.ledger(job.id)).not.toContainEqual(expect.stringMatching(/settle/));

    expect(await post(d.agent, job, 'accept-work', { reportId: kept.id })).toMatchObject({
      status: 'completed',
      mowerId: mower.id,
      completedAt: marked.done.at,
      billedTotalCents: 3248,
      flags: [],
    });
    expect(await earningsOn(t.day())).toMatchObject([{ amountCents: 2100 }]);
  });
});
