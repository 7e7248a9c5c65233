import { adjoiningPeriod } from '@lawn/domain/services/payPeriods';
import { expect, test } from 'vitest';
import { centsIn, readCsv } from '../../../../test/readCsv.ts';
import { reportDispute } from '../../../../test/reportDispute.ts';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';
import { minutesWorked } from './minutesWorked.ts';

const t = useTestServer({ replans: false });

test('a paid statement never changes, and what is learned later goes on the next, once', async () => {
  const [owner, mower, pat] = [await t.anAgent(), await t.aMower(), await t.aCustomer()];
  const first = { from: '2027-05-03', to: '2027-05-09' };
  const second = adjoiningPeriod(first, 1);
  const read = async (dates) =>
    (await ok(owner.get(`/pay-statements?${new URLSearchParams(dates)}`))).statements;
  const pay = (dates, expectedTotalCents, headers?) =>
    owner.post('/pay-statements', { ...dates, mowerId: mower.id, expectedTotalCents }, headers);
  async function aJob() {
    const { id } = await pat.book({ serviceByDate: t.day(10) });
    return ok(owner.post(`/orders/${id}/assign`, { mowerId: mower.id }));
  }

  const [timed, byOffice, unsent] = [await aJob(), await aJob(), await aJob()];
  await ok(mower.post(`/orders/${timed.id}/start`, {}));
  await t.advanceHours(0.5);
  await ok(mower.post(`/orders/${timed.id}/complete`, {}));
  await t.finish(owner, byOffice.id);
  await t.settle();
  await ok(pat.post(`/orders/${timed.id}/tip`, { amountCents: 600, paymentMethodId: pat.card.id }));
  await t.advanceHours(24 * 6);
  await ok(mower.post(`/orders/${unsent.id}/start`, {}));
  await t.advanceHours(1);
  const doneAt = t.deps.clock.now().toISOString();
  expect((await pay(first, 6200)).body.error.code).toBe('period_not_over');

  await t.advanceHours(24);
  const figures = { jobs: 2, minutesWorked: 30 + 40, payCents: 5600, tipCents: 600, totalCents: 6200 };
  expect((await ok(owner.get('/pay-statements'))).statements).toMatchObject([
    { ...first, ...figures, paidAt: null },
  ]);
  expect((await pay(first, 6100)).body.error.code).toBe('statement_changed');
  const replies = await Promise.all(
    ['one', 'one', 'other'].map((key) => pay(first, 6200, { 'idempotency-key': key })),
  );
  expect(replies[0].status).toBe(replies[1].status);
  expect([replies[0].status, replies[2].status].sort()).toEqual([201, 409]);
  const paid = await read(first);
  expect(paid).toMatchObject([{ ...figures, paidAt: expect.any(String) }]);

  const report = (job, body) =>
    ok(mower.post(`/orders/${job.id}/work-reports`, { rescheduleCount: 0, ...body }));
  const { serviceByDate, plannedDate } = await ok(mower.get(`/orders/${unsent.id}`));
  await report(unsent, { done: { at: doneAt, serviceByDate, plannedDate } });
  await report(byOffice, { undone: [{ serviceCode: 'edge', reason: 'Wet' }] });
  await reportDispute(
    t,
    'lost',
    (await t.standIn.ledger(timed.id)).find(({ amountCents }) => amountCents === 600),
  );
  await ok(owner.patch(`/mowers/${mower.id}`, { payShareBasisPoints: 5000 }));
  expect(await read(first)).toEqual(paid);
  expect(await read(second)).toMatchObject([
    {
      jobs: 1,
      minutesWorked: 60,
      payCents: 0,
      tipCents: -600,
      carriedOverCents: 2800 - 700,
      totalCents: 1500,
    },
  ]);

  await t.advanceHours(24 * 7);
  const overlapping = { from: first.from, to: second.to };
  expect(await ok(pay(overlapping, 1500))).toMatchObject(second);
  expect(await read(adjoiningPeriod(second, 1))).toEqual([]);

  const lines = await readCsv(owner.get(`/pay-statements/csv?${new URLSearchParams(overlapping)}`));
  expect(lines.map((line) => `${line.Date} ${line.Type} ${line.Amount}`)).toEqual([
    '2027-05-03 Job 28.00',
    '2027-05-03 Tip 6.00',
    '2027-05-03 Job 28.00',
    '2027-05-03 Pay change -7.00',
    '2027-05-09 Job 28.00',
    '2027-05-10 Tip returned -6.00',
  ]);
  const { totals } = await ok(owner.get(`/reports?${new URLSearchParams(overlapping)}`));
  expect(centsIn(lines, 'Amount')).toBe(totals.payCents + totals.netTipCents);
  expect((await owner.get('/pay-statements?from=2027-01-01&to=2027-03-01')).status).toBe(400);
}, 120_000);

test('hours count the drive between jobs, but no break, overlap or forgotten tap', () => {
  const at = (time: string) => new Date(`2027-05-03T${time}Z`);
  const jobs = [
    ['08:00', '08:30'],
    ['08:45', '09:15'],
    ['09:00', '09:40'],
    ['12:00', '12:20'],
    ['12:30', '21:00'],
    ['21:05', '21:05'],
  ].map(([start, end]) => ({ startedAt: at(start), completedAt: at(end), bookedMinutes: 35 }));
  expect(minutesWorked(jobs)).toEqual([30, 45, 25, 20, 35, 35]);
});

test.each([
  ['2027-02-01 2027-02-28', '2027-03-01 2027-03-31'],
  ['2027-02-01 2027-02-15', '2027-02-16 2027-02-28'],
  ['2027-12-16 2027-12-31', '2028-01-01 2028-01-15'],
  ['2027-05-03 2027-05-16', '2027-05-17 2027-05-30'],
])('%s is followed by %s', (...periods) => {
  const [one, next] = periods.map((period) => period.split(' ')).map(([from, to]) => ({ from, to }));
  expect([adjoiningPeriod(one, 1), adjoiningPeriod(next, -1)]).toEqual([next, one]);
});
