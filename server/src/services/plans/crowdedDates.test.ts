import { expect, it } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { usePlans } from '../../../test/usePlans.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const { aPlan, datesOf, days } = usePlans(t);

async function move({ customer, plan }, offset: number) {
  await ok(customer.post(`/orders/${plan.visits[0].orderId}/reschedule`, { serviceByDate: t.day(offset) }));
  await t.settle();
}

it('brings a date back when the visit that was moved next to it is moved away again', async () => {
  const made = await aPlan();
  await move(made, 9);
  expect(datesOf(await made.read())).toEqual(days(9, 17, 24, 31));
  await move(made, 4);
  expect(datesOf(await made.read())).toEqual(days(4, 10, 17, 24));
});

it('says why a visit was cancelled to make way, and books it again if there is room', async () => {
  const made = await aPlan();
  await move(made, 17);
  await t.advanceHours(5 * 24);
  await move(made, 4);
  expect((await made.orders()).map(({ status }) => status)).toEqual(['scheduled', 'cancelled']);
  expect(await sentTo(t, made.customer.email, 'email')).toContainEqual(
    expect.objectContaining({
      subject: expect.stringContaining('is cancelled'),
      text: expect.stringContaining('Another visit of your plan now falls within three days'),
    }),
  );
  await move(made, 12);
  expect((await made.orders()).at(-1)).toMatchObject({ status: 'scheduled', serviceByDate: t.day(5) });
});

it.each([
  ['cancels it', (made) => made.customer.post(`/orders/${made.plan.visits[0].orderId}/cancel`, {}), 17],
  ['pauses and resumes', (made) => made.act('pause').then(() => made.act('resume')), 10],
])('fills the date that a visit was moved to, or not, as she %s', async (_how, act, next) => {
  const made = await aPlan();
  await move(made, 10);
  await t.advanceHours(3 * 24);
  await ok(act(made));
  await t.settle();
  expect((await made.read()).visits[0].serviceByDate).toBe(t.day(next - 3));
});

it('keeps a visit that she brings forward to just after the last', async () => {
  const { customer, orders, plan } = await aPlan();
  await t.advanceHours(4 * 24);
  await t.finish(await t.anAgent(), plan.visits[0].orderId);
  await t.advanceHours(24);
  await ok(customer.post(`/orders/${(await orders())[1].id}/reschedule`, { serviceByDate: t.day(2) }));
  await t.settle();
  expect((await orders())[1]).toMatchObject({ status: 'scheduled', serviceByDate: t.day(2) });
});
