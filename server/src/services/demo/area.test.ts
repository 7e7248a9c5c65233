import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { runSweeps } from '../background/runWork.ts';

const t = useTestServer();
const demo = t.anonymous;

test("the processor's mode is stored, and decides a booking", async () => {
  const customer = await t.aCustomer();
  await ok(demo.post('/demo/processor', { mode: 'decline' }));
  expect((await ok(demo.get('/demo'))).processorMode).toBe('decline');

  const { status, body } = await customer.post('/orders/confirm', customer.booking());
  expect(status).toBe(402);
  expect(await ok(demo.get(`/demo/ledger?orderId=${body.order.id}`))).toEqual({
    items: [{ id: expect.any(String), type: 'sale', status: 'processor_declined', amountCents: 4330 }],
    nextCursor: null,
  });
});

test('the outbox holds what was asked for a moment ago, newest first', async () => {
  await t.aMower();
  const customer = await t.aCustomer();
  const read = async () =>
    (await ok(demo.get(`/demo/outbox?email=${customer.email.toUpperCase()}`))).items.filter(
      ({ channel }) => channel === 'email',
    );
  const order = await customer.book();
  const [booked] = await read();
  await ok(customer.post(`/orders/${order.id}/cancel`, {}));

  expect(booked).toMatchObject({ text: expect.stringContaining('$43.30') });
  expect(await read()).toEqual([
    expect.objectContaining({ subject: expect.stringMatching(/cancel/i) }),
    booked,
  ]);
  expect((await ok(demo.get('/demo/outbox?email=nobody@example.com'))).items).toEqual([]);
});

test("the outbox holds the news of a plan's higher price at once, and is paged", async () => {
  const customer = await t.aCustomer();
  await ok(customer.post('/plans', customer.booking({ everyWeeks: 1 })));
  await ok(customer.patch(`/yards/${customer.yard.id}`, { sizeTier: 'medium' }));

  expect(await ok(demo.get(`/demo/outbox?email=${customer.email}&limit=1`))).toMatchObject({
    items: [{ subject: 'Your plan needs your yes to a new price' }],
    nextCursor: expect.any(String),
  });
});

test('moving the clock waits for what a sweep in the background has claimed', async () => {
  let isDone = false;
  void runSweeps(t.deps, [{ sweeps: [() => sleep(500).then(() => Number((isDone = true)))] }]);
  await ok(demo.post('/demo/clock', { advanceHours: 0 }));
  expect(isDone).toBe(true);
});

test('moving the clock answers once what fell due has run', async () => {
  const agent = await t.anAgent();
  const order = await (await t.aCustomer()).book();
  const before = await ok(demo.get('/demo/clock'));

  const after = await ok(demo.post('/demo/clock', { advanceHours: 8 * 24 }));

  expect(Math.round((Date.parse(after.now) - Date.parse(before.now)) / 3_600_000)).toBe(8 * 24);
  expect((await ok(agent.get(`/orders/${order.id}`))).flags).toContain('overdue');
  expect(await t.ledger(order.id)).toEqual(['sale authorization_expired 4330']);
});

test.each([
  ['/demo/clock', { advanceHours: -1 }, 'advanceHours'],
  ['/demo/clock', { advanceHours: 1e9 }, 'advanceHours'],
  ['/demo/processor', { mode: 'maybe' }, 'mode'],
])('%s refuses %o and names the field', async (path, body, field) => {
  const reply = await demo.post(path, body);
  expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, [field]]);
});
