import { expect, test } from 'vitest';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';

const d = useDispatch();
const { t } = d;

test('an unpaid job keeps its day while any Mower can come, and its customer hears when none can', async () => {
  const [first, second] = [await t.aMower(), await t.aMower()];
  const job = await d.aJob({ by: 15 });
  const day = t.day(15);
  await d.assign(job, first, day);
  await d.advanceTo(t.day(14), 12);
  await t.standIn.setMode('decline');
  await d.advanceTo(t.day(), 20);
  const fallSick = (mower) =>
    ok(d.agent.post(`/mowers/${mower.id}/time-off`, { firstDay: day, lastDay: day }));

  await fallSick(first);
  expect(await d.read(job)).toMatchObject({
    payBy: expect.any(String),
    plannedDate: day,
    mowerId: second.id,
  });
  await fallSick(second);
  expect(await d.read(job)).toMatchObject({ plannedDate: null, mowerId: null });
  expect(await d.mailTo(job.customer, /^Card declined/)).toEqual([
    expect.stringContaining('to keep your visit'),
    "Card declined: we can't come until it's paid",
  ]);
});

test('a notice that lags behind a cancellation promises no date', async () => {
  await t.aMower();
  const job = await d.aJob();
  await ok(job.customer.post(`/orders/${job.id}/reschedule`, { serviceByDate: t.day(9) }));
  await ok(job.customer.post(`/orders/${job.id}/cancel`, {}));
  await t.settle();
  expect(await d.mailTo(job.customer, /New date|cancelled/)).toEqual([`Order ${job.number} is cancelled`]);
});
