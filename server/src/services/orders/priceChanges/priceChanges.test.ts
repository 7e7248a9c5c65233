import { beforeAll, expect, test } from 'vitest';
import { takeSnapshot } from '../../../../test/rewindDatabase.ts';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
let agent, mower;
beforeAll(async () => void ([agent, mower] = [await t.anAgent(), await t.aMower()]));

const overgrown = { reason: 'overgrown' };
const large = { reason: 'larger_lawn', sizeTier: 'large' };

/** Mowing and edging at $43.30, which overgrown grass makes $64.95 and a Large lawn $86.60. */
async function aReportedJob(report = overgrown, customer?) {
  const her = customer ?? (await t.aCustomer());
  const { id } = await her.book();
  await t.settle();
  const path = `/orders/${id}/price-change`;
  const asked = await ok(mower.post(path, report));
  const accept = (expectedTotalCents = asked.proposedTotalCents) =>
    her.post(`${path}/accept`, { expectedTotalCents });
  return { her, id, path, asked, accept, read: () => ok(agent.get(`/orders/${id}`)) };
}

async function subjectsTo({ email }) {
  await t.settle();
  return (await ok(t.anonymous.get(`/demo/outbox?email=${email}`))).items
    .filter(({ channel }) => channel === 'email')
    .map(({ subject }) => subject);
}

test('a yes takes a new hold, voids the old one, and is what gets charged', async () => {
  const { her, id, asked, accept, read } = await aReportedJob({ ...overgrown, totalCents: 1 });
  expect(asked).toMatchObject({ totalCents: 4330, proposedTotalCents: 6495 });
  expect((await read()).flags).toEqual(['price_change']);
  expect(await subjectsTo(her)).toContain('Is $64.95 OK for your yard?');
  expect((await accept(6000)).body).toMatchObject({ error: { code: 'price_mismatch' }, totalCents: 6495 });

  await Promise.all([accept(), accept()]);
  expect(await ok(accept())).toMatchObject({ totalCents: 6495, proposedTotalCents: null, workMinutes: 60 });
  expect(await t.ledger(id)).toEqual(['sale voided 4330', 'sale authorized 6495']);
  expect(await subjectsTo(mower)).toContain(`Order ${asked.number}: the customer said yes`);
  expect((await mower.post(`/orders/${id}/price-change`, overgrown)).body.error.code).toBe('no_higher_price');

  await t.finish(mower, id, { undone: [{ serviceCode: 'mow', reason: 'Too wet' }] });
  expect(await t.ledger(id)).toEqual(['sale voided 4330', 'sale submitted_for_settlement 1624']);
  expect((await read()).flags).toEqual([]);
});

test.each([
  ['no answer', async () => {}],
  ['a no', ({ her, path }) => ok(her.post(`${path}/decline`, {}))],
  ['a Mower who stops waiting', ({ path }) => ok(mower.post(`${path}/withdraw`, {}))],
])('after %s the job costs what was booked, and a late yes is refused', async (_, answer) => {
  const job = await aReportedJob();
  await answer(job);
  expect(await t.finish(mower, job.id)).toMatchObject({ billedTotalCents: 4330, proposedTotalCents: null });
  expect((await job.accept()).status).toBe(409);
  expect(await t.ledger(job.id)).toEqual(['sale submitted_for_settlement 4330']);
});

test('a declined card leaves the job and its hold as booked', async () => {
  const { id, accept } = await aReportedJob(large);
  await t.standIn.setMode('decline');
  const { status, body } = await accept();
  expect([status, body.error.code]).toEqual([402, 'card_declined']);
  expect(body.order).toMatchObject({
    totalCents: 4330,
    proposedTotalCents: null,
    payBy: null,
    sizeTier: 'small',
  });
  await t.finish(mower, id);
  expect(await t.ledger(id)).toEqual(['sale submitted_for_settlement 4330', 'sale processor_declined 8660']);
});

test('a lost reply is found, and makes one new hold', async () => {
  const { id, accept, read } = await aReportedJob();
  await t.standIn.setMode('lose-reply');
  expect((await accept()).status).toBe(503);
  await t.standIn.setMode('approve');
  await t.advanceHours(0.1);
  expect((await read()).totalCents).toBe(6495);
  expect(await t.ledger(id)).toEqual(['sale voided 4330', 'sale authorized 6495']);
});

test('a hold that is found only after the job was completed as booked is voided', async () => {
  const { id, accept } = await aReportedJob();
  await ok(mower.post(`/orders/${id}/start`, {}));
  await t.standIn.setMode('lose-reply');
  await accept();
  await t.standIn.setMode('approve');
  await ok(mower.post(`/orders/${id}/complete`, {}));
  await t.advanceHours(0.1);
  expect(await t.ledger(id)).toEqual(['sale submitted_for_settlement 4330', 'sale voided 6495']);
});

test('a restore from before the new hold was answered does not charge again', async () => {
  const { id, accept, read } = await aReportedJob();
  await t.standIn.setMode('lose-reply');
  await accept();
  await t.standIn.setMode('approve');
  const restore = await takeSnapshot(t.deps.db);
  await ok(accept());
  await t.finish(mower, id);
  await restore();
  await t.advanceHours(0.1);
  await t.finish(mower, id);
  expect(await t.ledger(id)).toEqual(['sale voided 4330', 'sale submitted_for_settlement 6495']);
  expect(await read()).toMatchObject({ billedTotalCents: 6495, paymentDueCents: 0 });
});

test('a confirmed size cannot be lowered by the customer, and her plan is asked', async () => {
  const her = await t.aCustomer();
  const plan = await ok(her.post('/plans', her.booking({ everyWeeks: 2, serviceByDate: t.day(12) })));
  const { path, read } = await aReportedJob(large, her);
  await ok(her.post(`${path}/decline`, {}));
  expect((await read()).flags).toEqual(['larger_lawn']);
  expect((await ok(agent.post(`${path}/confirm-size`, {}))).flags).toEqual([]);
  await t.settle();

  expect(await ok(her.get(`/plans/${plan.id}`))).toMatchObject({
    totalCents: 4330,
    proposedTotalCents: 8660,
  });
  const lower = (by, headers?) => by.patch(`/yards/${her.yard.id}`, { sizeTier: 'medium' }, headers);
  expect((await lower(her)).body.error.code).toBe('size_confirmed');
  expect((await ok(lower(agent, { 'x-customer-id': her.id }))).confirmedSizeTier).toBe('medium');
});

test('a larger lawn keeps what was agreed for overgrown grass, and a yes changes the yard', async () => {
  const { her, path, accept } = await aReportedJob();
  await ok(accept());
  expect((await mower.post(path, { ...large, sizeTier: 'small' })).status).toBe(409);
  expect((await ok(mower.post(path, large))).proposedTotalCents).toBe(12_990);
  expect((await ok(accept(12_990))).sizeTier).toBe('large');
  expect((await ok(her.get('/yards'))).items[0].sizeTier).toBe('large');
  await ok(agent.patch(`/yards/${her.yard.id}`, { sizeTier: 'large' }, { 'x-customer-id': her.id }));
  expect((await her.patch(`/yards/${her.yard.id}`, { sizeTier: 'small' })).status).toBe(409);
});

test('a job that is left for the office is put off and flagged, and she can still say yes', async () => {
  const { her, path, accept, read } = await aReportedJob();
  expect((await ok(mower.post(`${path}/leave`, {}))).status).toBe('rescheduled');
  expect(await subjectsTo(her)).toContain('Rescheduled: your yard needs more work than was booked');
  expect((await read()).flags).toEqual(['price_change', 'left_for_office']);
  await ok(accept());
  expect((await read()).flags).toEqual([]);
});

test("nobody else can report or answer, and the office's rule sets the price", async () => {
  const { path } = await aReportedJob();
  expect((await (await t.aHomeowner()).post(`${path}/accept`, { expectedTotalCents: 6495 })).status).toBe(
    404,
  );
  await ok(agent.patch('/company/rules', { overgrownPercent: 25 }));
  expect((await ok(mower.post(path, overgrown))).proposedTotalCents).toBe(5413);
  await ok(agent.patch('/company/rules', { overgrownPercent: 0 }));
  expect((await mower.post(path, overgrown)).body.error.code).toBe('no_higher_price');
  await ok(agent.patch('/company/rules', { overgrownPercent: 50 }));
  expect((await (await t.aMower()).post(path, large)).status).toBe(404);
});

const markDone = ({ id, asked }, more) =>
  ok(
    mower.post(`/orders/${id}/work-reports`, {
      rescheduleCount: 0,
      done: {
        at: t.deps.clock.now().toISOString(),
        serviceByDate: asked.serviceByDate,
        plannedDate: asked.plannedDate,
      },
      ...more,
    }),
  );

test.each([
  ['Complete', ({ id }) => t.finish(mower, id, { seenTotalCents: 4330 })],
  ['a mark made with no signal', (job) => markDone(job, { seenTotalCents: 4330 })],
  [
    'a mark that the office accepts',
    async (job) => {
      expect((await markDone(job, { seenTotalCents: 4330, rescheduleCount: 1 })).outcome).toBe('with_office');
      await ok(
        agent.post(`/orders/${job.id}/accept-work`, { reportId: (await job.read()).workReports[0].id }),
      );
    },
  ],
])('%s is billed as booked if the Mower never saw her yes', async (_, finish) => {
  const job = await aReportedJob(large);
  await ok(job.accept());
  await finish(job);
  expect(await t.ledger(job.id)).toEqual(['sale voided 4330', 'sale submitted_for_settlement 4330']);
  expect(await job.read()).toMatchObject({
    ...{ totalCents: 4330, billedTotalCents: 4330, sizeTier: 'small', flags: ['larger_lawn'] },
    priceChanges: [{ status: 'withdrawn' }],
  });
  expect((await ok(job.her.get('/yards'))).items[0].sizeTier).toBe('large');
});

test.each([
  [6495, 6495],
  [12_990, 12_990],
  [1, 12_990],
])('of two rises, a Mower who saw %i bills %i', async (seenTotalCents, billedTotalCents) => {
  const job = await aReportedJob();
  await ok(job.accept());
  await ok(mower.post(job.path, large));
  await ok(job.accept(12_990));
  await markDone(job, { seenTotalCents });
  expect(await job.read()).toMatchObject({ billedTotalCents, paymentDueCents: 0 });
});

test('a mark made with no signal may leave more than four services undone', async () => {
  const job = await aReportedJob();
  const undone = ['mow', 'edge', 'blow', 'weed_eat', 'hedges'].map((serviceCode) => ({ serviceCode }));
  await markDone(job, { undone });
  expect((await job.read()).billedTotalCents).toBe(0);
});
