import { expect, it } from 'vitest';
import { usePlans } from '../../../test/usePlans.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const { aPlan, datesOf, days } = usePlans(t);

async function aPlanMovedTo(offset: number) {
  const made = await aPlan();
  await ok(
    made.customer.post(`/orders/${made.plan.visits[0].orderId}/reschedule`, { serviceByDate: t.day(offset) }),
  );
  await t.settle();
  return made;
}

it.each(['named', 'unnamed'])(
  'skips the soonest visit, %s, and not one that was moved past it',
  async (how) => {
    const { act, read, orders } = await aPlanMovedTo(24);
    expect(datesOf(await read())).toEqual(days(10, 17, 24, 31));
    const plan = await ok(act('skip', how === 'named' ? { serviceByDate: t.day(10) } : {}));
    expect(datesOf(plan)).toEqual(days(17, 24, 31, 38));
    expect(plan.skippedDates).toEqual(days(10));
    expect(await orders()).toMatchObject([{ status: 'scheduled' }]);
  },
);

it('books nothing in the place of a moved visit that is skipped', async () => {
  const { act } = await aPlanMovedTo(18);
  expect(datesOf(await ok(act('skip', { serviceByDate: t.day(18) })))).toEqual(days(10, 24, 31, 38));
});

it('skips nothing once the named visit has moved, started or been done', async () => {
  const { act, read, plan } = await aPlanMovedTo(4);
  const refusal = async (offset) => (await act('skip', { serviceByDate: t.day(offset) })).body.error.code;
  const agent = await t.anAgent();
  expect(await refusal(3)).toBe('visit_changed');
  await ok(agent.post(`/orders/${plan.visits[0].orderId}/start`, {}));
  expect(await refusal(4)).toBe('visit_started');
  await ok(agent.post(`/orders/${plan.visits[0].orderId}/complete`, {}));
  expect(await refusal(4)).toBe('visit_started');
  expect(datesOf(await read())).toEqual(days(10, 17, 24, 31));
});

it('remembers a skip through a second tap, a pause, a new rhythm and its own date', async () => {
  const { act, customer, path, orders } = await aPlan();
  const expected = days(3, 10, 24);
  await ok(act('skip', { serviceByDate: t.day(17) }));
  expect(datesOf(await ok(act('skip', { serviceByDate: t.day(17) })))).toEqual(days(3, 10, 24, 31));
  await ok(act('pause'));
  expect(datesOf(await ok(act('resume')))).toEqual(days(3, 10, 24, 31));
  expect(datesOf(await ok(customer.patch(path, { everyWeeks: 2 })))).toEqual(days(3, 31, 45, 59));
  await ok(customer.patch(path, { everyWeeks: 1 }));

  for (const wait of [5, 7, 7]) await t.advanceHours(wait * 24);
  const booked = (await orders()).filter((order) => order.status !== 'cancelled');
  expect(booked.map((order) => order.serviceByDate)).toEqual(expected);
});

it('does not bring back a visit whose order was cancelled by itself', async () => {
  const { act, customer, orders } = await aPlan();
  await t.advanceHours(5 * 24);
  await ok(customer.post(`/orders/${(await orders())[1].id}/cancel`, {}));
  await ok(act('pause'));
  expect(datesOf(await ok(act('resume')))).toEqual(days(12, 19, 26, 33));
});
